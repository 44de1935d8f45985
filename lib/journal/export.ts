import { ALL_DATES, type DateRange } from '@/lib/kakeibo/calendar';
import { BATCH_SIZE, yieldToEventLoop } from '@/lib/kakeibo/csv/batches';
import { createEntryFormatter, formatCsvHeader } from '@/lib/kakeibo/csv/exportFormat';
import type { EntryInput } from '@/lib/kakeibo/entry';
import type { EntryCursor, FileLocation, JournalServices, Repository } from '@/lib/ports';

import { getToday, type Journal } from './journal';

const CSV_MIME_TYPE = 'text/csv';
// Android's share sheet lists only the apps that accept the type, and few declare SQLite's.
export const DATABASE_MIME_TYPE = 'application/octet-stream';

/** Reads oldest first in non-empty batches, because mapping every row at once blocks the UI. */
export async function forEachEntryBatch(
  repository: Repository,
  range: DateRange,
  processBatch: (entries: EntryInput[]) => void,
): Promise<void> {
  let cursor: EntryCursor | undefined;
  do {
    if (cursor) await yieldToEventLoop();
    const { entries, nextCursor } = await repository.listEntries(range, BATCH_SIZE, cursor);
    if (entries.length > 0) processBatch(entries);
    cursor = nextCursor;
  } while (cursor);
}

async function readCsvText(repository: Repository): Promise<string> {
  const tags = await repository.listTags();
  const formatEntries = createEntryFormatter(tags, await repository.getSettings());
  const chunks = [formatCsvHeader()];
  await forEachEntryBatch(repository, ALL_DATES, (entries) => chunks.push(formatEntries(entries)));
  return chunks.join('');
}

export async function exportCsv(journal: Journal): Promise<void> {
  const file: FileLocation = {
    directory: 'exports',
    name: `misoka-entries-${getToday(journal)}.csv`,
  };
  // Written inside the database queue, so an erase that follows it also deletes the file.
  await journal.database.runRead(async (repository) =>
    journal.files.writeText(file, await readCsvText(repository)),
  );
  await journal.sharer.shareFile(file, CSV_MIME_TYPE);
}

export async function exportDatabase(journal: Journal): Promise<void> {
  const file: FileLocation = {
    directory: 'exports',
    name: `misoka-journal-${getToday(journal)}.db`,
  };
  await journal.database.writeCopy(file);
  await journal.sharer.shareFile(file, DATABASE_MIME_TYPE);
}

/** Call at launch: the receiving app may still be reading a file when the share sheet closes. */
export async function clearCachedFiles({ files }: Pick<JournalServices, 'files'>): Promise<void> {
  await files.clearDirectory('exports');
  await files.clearDirectory('imports');
}
