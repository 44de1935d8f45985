// Use cases for a journal that `openJournal` rejected. The journal file must be closed.
import type { FileLocation, JournalServices } from '@/lib/ports';

import { DATABASE_MIME_TYPE } from './export';
import { getToday } from './journal';
import { discardRestorePreview, readRestoreSource, type RestorePreview } from './restore';
import { generateQuarantineLocation, listSnapshots } from './snapshots';

/**
 * Moves the journal file to quarantine and replaces it with the previewed file; the caller then
 * opens the journal again. Discards `preview` on success and on failure.
 */
export async function recoverJournal(
  services: JournalServices,
  preview: RestorePreview,
): Promise<void> {
  try {
    const source = await readRestoreSource(services, preview.location);
    const snapshots = await listSnapshots(services);
    await services.storage.replaceJournalFile(source, {
      quarantineLocation: generateQuarantineLocation(services),
      // The journal's own revision may be unreadable.
      previousRevision: Math.max(0, ...snapshots.map((snapshot) => snapshot.revision)),
    });
  } finally {
    await discardRestorePreview(services, preview);
  }
}

/** Shares a byte-for-byte copy of the journal file, for repair with other tools. */
export async function shareDamagedJournal(services: JournalServices): Promise<void> {
  const location: FileLocation = {
    directory: 'exports',
    name: `misoka-damaged-${getToday(services)}.db`,
  };
  await services.storage.copyJournalFile(location);
  await services.sharer.shareFile(location, DATABASE_MIME_TYPE);
}
