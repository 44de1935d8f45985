// The read-only stages of a CSV import. docs/csv.md lists every stage in order.
import { ALL_DATES, getMonthOf, type DateRange } from '@/lib/kakeibo/calendar';
import { analyzeTable, type CsvAnalysis } from '@/lib/kakeibo/csv/analysis';
import type { FileCategory } from '@/lib/kakeibo/csv/categories';
import type { ColumnMapping } from '@/lib/kakeibo/csv/columns';
import { buildPreview, type ImportPreview } from '@/lib/kakeibo/csv/preview';
import {
  MAX_CSV_BYTE_COUNT,
  readCsvTable,
  type CsvTable,
  type TableResult,
} from '@/lib/kakeibo/csv/table';
import type { ParsedFile } from '@/lib/kakeibo/csv/values';
import type { EntryInput } from '@/lib/kakeibo/entry';
import type { Repository } from '@/lib/ports';

import { forEachEntryBatch } from './export';
import { getToday, type Journal } from './journal';
import { getSettings } from './settings';

export type PickedCsv = TableResult & { fileName: string };

/** Resolves to null when the user cancels the picker. */
export async function pickCsvFile({ filePicker, files }: Journal): Promise<PickedCsv | null> {
  const pickedFile = await filePicker.pickFile();
  if (!pickedFile) return null;

  const { location, byteCount, displayName: fileName } = pickedFile;
  try {
    if (byteCount > MAX_CSV_BYTE_COUNT) {
      return {
        fileName,
        ok: false,
        problem: { code: 'fileTooLarge', byteCount, maxByteCount: MAX_CSV_BYTE_COUNT },
      };
    }
    return { fileName, ...(await readCsvTable(await files.readBytes(location))) };
  } finally {
    await files.deleteFile(location);
  }
}

export async function analyzeImport(
  journal: Journal,
  table: CsvTable,
  mapping: ColumnMapping = table.proposedMapping,
): Promise<CsvAnalysis> {
  const denomination = await getSettings(journal);
  return analyzeTable(table, mapping, { denomination, today: getToday(journal) });
}

/** With no rows the range is inverted, and matches nothing. */
function getFileDateRange({ rows }: ParsedFile): DateRange {
  const range = { from: ALL_DATES.to, to: ALL_DATES.from };
  for (const { date } of rows) {
    if (date < range.from) range.from = date;
    if (date > range.to) range.to = date;
  }
  return range;
}

async function listEntriesInBatches(
  repository: Repository,
  range: DateRange,
): Promise<EntryInput[]> {
  const entries: EntryInput[] = [];
  await forEachEntryBatch(repository, range, (batch) => entries.push(...batch));
  return entries;
}

export async function previewImport(
  journal: Journal,
  file: ParsedFile,
  categories: readonly FileCategory[] = file.categories,
): Promise<ImportPreview> {
  const range = getFileDateRange(file);
  const contents = await journal.database.runRead(async (repository) => ({
    entries: await listEntriesInBatches(repository, range),
    plans: await repository.listPlans(getMonthOf(range.from), getMonthOf(range.to)),
    storedDecimals: (await repository.getSettings()).storedDecimals,
    entryCount: await repository.countEntries(),
  }));
  return buildPreview(file, categories, contents);
}
