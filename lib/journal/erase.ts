import type { AppDirectory } from '@/lib/ports';

import type { Journal } from './journal';
import { runWithSnapshotLock } from './snapshots';

const ERASED_DIRECTORIES: AppDirectory[] = ['snapshots', 'quarantine', 'exports', 'imports'];

/** Returns the journal to its first-launch state and deletes every copy that the app holds. */
export function eraseEverything(journal: Journal): Promise<void> {
  return runWithSnapshotLock(async () => {
    // The journal is erased last, so an interrupted erase never looks complete while copies remain.
    for (const directory of ERASED_DIRECTORIES) await journal.files.clearDirectory(directory);
    try {
      await journal.database.eraseContent();
    } finally {
      // The checkpoint can fail after the erase has committed.
      journal.announceChange();
    }
    // An export that was ahead in the database queue has written its file by now.
    await journal.files.clearDirectory('exports');
    await journal.notifications.cancelReminder();
  });
}
