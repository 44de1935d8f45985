import { ALL_DATES, type DateRange } from '@/lib/kakeibo/calendar';
import { BATCH_SIZE, yieldToEventLoop } from '@/lib/kakeibo/csv/batches';
import { formatEntriesCsv } from '@/lib/kakeibo/csv/exportFormat';
import type { Entry } from '@/lib/kakeibo/entry';
import type { FileLocation, JournalServices, Repository } from '@/lib/ports';

import { getToday, type Journal } from './journal';

const CSV_MIME_TYPE = 'text/csv';
// Android's share sheet lists only the apps that accept the type, and few declare SQLite's.
export const DATABASE_MIME_TYPE = 'application/octet-stream';

/** Lists entries oldest first. Reads by page, because mapping every row at once blocks the UI. */
export async function listEntriesInBatches(
  repository: Repository,
  range: DateRange,
): Promise<Entry[]> {
  let page = await repository.searchEntries(range, BATCH_SIZE);
  const entries = [...page];
  while (page.length === BATCH_SIZE) {
    await yieldToEventLoop();
    page = await repository.searchEntries({ from: range.from }, BATCH_SIZE, page.at(-1));
    entries.push(...page);
  }
  return entries.reverse();
}

export async function exportCsv(journal: Journal): Promise<void> {
  const { settings, tags, entries } = await journal.database.runRead(async (repository) => ({
    settings: await repository.getSettings(),
    tags: await repository.listTags(),
    entries: await listEntriesInBatches(repository, ALL_DATES),
  }));
  const file: FileLocation = {
    directory: 'exports',
    name: `misoka-entries-${getToday(journal)}.csv`,
  };
  await journal.files.writeText(file, await formatEntriesCsv(entries, tags, settings));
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
