// Use cases for a journal that `openJournal` rejected. The journal file must be closed.
import type { FileLocation, JournalServices } from '@/lib/ports';

import { DATABASE_MIME_TYPE } from './export';
import { createJournal, getToday } from './journal';
import { isRecoveryInterrupted } from './open';
import { discardRestorePreview, readRestoreSource, type RestorePreview } from './restore';
import { generateQuarantineLocation, listSnapshots } from './snapshots';

const EMPTY_JOURNAL_LOCATION: FileLocation = { directory: 'imports', name: 'empty-journal.db' };

/** Returns the file that an interrupted recovery moved, or null if the journal was not moved. */
async function findQuarantinedJournal(services: JournalServices): Promise<FileLocation | null> {
  const fileNames = await services.files.listFileNames('quarantine');
  // The directory also holds WAL files.
  const name = fileNames
    .filter((fileName) => fileName.endsWith('.db'))
    .sort()
    .at(-1);
  if (!name) return null;

  try {
    const skipMigration = () => Promise.resolve();
    const database = await services.storage.openDatabase(skipMigration);
    const journal = createJournal(services, database);
    const isInterrupted = await isRecoveryInterrupted(journal).finally(() => database.close());
    return isInterrupted ? { directory: 'quarantine', name } : null;
  } catch {
    // An unreadable journal is itself the damaged file.
    return null;
  }
}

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
    const isQuarantined = (await findQuarantinedJournal(services)) !== null;
    await services.storage.replaceJournalFile(source, {
      // In quarantine, the empty journal would be taken for the latest damaged file.
      quarantineLocation: isQuarantined
        ? EMPTY_JOURNAL_LOCATION
        : generateQuarantineLocation(services),
      // The journal's own revision may be unreadable.
      previousRevision: Math.max(0, ...snapshots.map((snapshot) => snapshot.revision)),
    });
  } finally {
    await discardRestorePreview(services, preview);
  }
}

async function copyJournalToExports(services: JournalServices): Promise<FileLocation> {
  const location: FileLocation = {
    directory: 'exports',
    name: `misoka-damaged-${getToday(services)}.db`,
  };
  await services.storage.copyJournalFile(location);
  return location;
}

/** Shares the damaged file byte for byte, for repair with other tools. */
export async function shareDamagedJournal(services: JournalServices): Promise<void> {
  const location =
    (await findQuarantinedJournal(services)) ?? (await copyJournalToExports(services));
  await services.sharer.shareFile(location, DATABASE_MIME_TYPE);
}
