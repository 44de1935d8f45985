import { proposeMapping } from './columnProposal';
import { findCategoryColumns, mergeCategoryHeaders, splitCategoryCells } from './categoryColumns';
import {
  assignColumnRole,
  countHeaderRoles,
  isAmountCell,
  isDateHeader,
  type ColumnMapping,
  type CsvColumn,
} from './columns';
import { isDateCell } from './dates';
import { EXPORT_HEADER } from './exportFormat';
import { sampleRows, splitRows, type CsvRow } from './rows';

export const MAX_CSV_BYTE_COUNT = 50 * 1024 * 1024;

export type CsvTable = {
  delimiter: string;
  columns: CsvColumn[];
  /** The non-empty rows below the header. Those split from one row of the file share its `line`. */
  rows: CsvRow[];
  /** Rows above the header that hold a date and an amount, so may be more than a title. */
  rowsAboveHeader: CsvRow[];
  /** The usual cell count of a row. Exceeds the column count where rows end with a delimiter. */
  rowWidth: number;
  proposedMapping: ColumnMapping;
  /** The header has exactly the columns that this app exports. */
  isOwnExport: boolean;
};

export type FileProblem =
  | { code: 'fileTooLarge'; byteCount: number; maxByteCount: number }
  | { code: 'notUtf8' }
  | { code: 'malformedQuotes'; line: number }
  | { code: 'noRows' }
  | { code: 'notTable' };

export type TableResult = { ok: true; table: CsvTable } | { ok: false; problem: FileProblem };

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;
const SAMPLE_ROW_COUNT = 100;

function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

function isDataRow(cells: string[]): boolean {
  return cells.length > 1 && cells.some(isDateCell) && cells.some(isAmountCell);
}

/** Returns the first of the items with the highest score. */
function findHighestScoring<Item>(
  items: Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

/** Scores by content: title rows and decimal commas mislead a guess based on field counts. */
function detectDelimiter(text: string): string {
  const delimiter = findHighestScoring(DELIMITERS, (candidate) => {
    const rows = sampleRows(text, candidate, HEADER_SEARCH_ROW_COUNT);
    return rows.filter(isDataRow).length + Math.max(0, ...rows.map(countHeaderRoles));
  });
  return delimiter ?? ',';
}

function getUsualWidth(rows: CsvRow[]): number {
  const widths = rows.map(({ cells }) => cells.length);
  return (
    findHighestScoring(widths, (width) => widths.filter((other) => other === width).length) ?? 0
  );
}

function findHeader(rows: CsvRow[]): CsvRow | undefined {
  const dataRows = rows.filter(({ cells }) => isDataRow(cells));
  const width = getUsualWidth(dataRows);
  const textRows = rows.filter(
    ({ cells }) => !cells.some((cell) => isDateCell(cell) || isAmountCell(cell)),
  );

  const firstDataLine = dataRows.find(({ cells }) => cells.length >= width)?.line ?? Infinity;

  // A summary below the data ("Income, Expenses, Total") has header words but no date column.
  const possibleHeaders = textRows.filter(
    ({ line, cells }) => line < firstDataLine || cells.some(isDateHeader),
  );
  const knownHeader = findHighestScoring(possibleHeaders, ({ cells }) => countHeaderRoles(cells));
  if (knownHeader && countHeaderRoles(knownHeader.cells) >= 2) return knownHeader;
  if (dataRows.length === 0) return undefined;

  // In an unknown language, the header is the last full row of text above the data.
  return textRows.findLast(
    ({ line, cells }) =>
      line < firstDataLine &&
      cells.length >= width &&
      cells.filter((cell) => cell !== '').length > 1,
  );
}

function isExportHeader(cells: string[]): boolean {
  const names = cells.filter((cell) => cell !== '').map((cell) => cell.toLowerCase());
  return (
    names.length === EXPORT_HEADER.length && EXPORT_HEADER.every((name) => names.includes(name))
  );
}

function buildTable(header: CsvRow | undefined, allRows: CsvRow[], delimiter: string): CsvTable {
  const firstRowIndex = header ? allRows.indexOf(header) + 1 : 0;
  const rows = allRows.slice(firstRowIndex);
  const firstRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const usualWidth = getUsualWidth(firstRows.filter(({ cells }) => isDataRow(cells)));
  const columns = Array.from({ length: header?.cells.length ?? usualWidth }, (_, index) => ({
    header: header?.cells[index] ?? '',
    samples: firstRows.map(({ cells }) => cells[index] ?? '').filter((cell) => cell !== ''),
  }));
  return {
    delimiter,
    columns,
    rows,
    rowsAboveHeader: allRows.slice(0, firstRowIndex).filter(({ cells }) => isDataRow(cells)),
    rowWidth: Math.max(usualWidth, columns.length),
    proposedMapping: proposeMapping(columns),
    isOwnExport: header !== undefined && isExportHeader(header.cells),
  };
}

/** Converts a table with one amount column per category, and returns any other unchanged. */
function mergeCategoryColumns(table: CsvTable, header: CsvRow): CsvTable {
  const dataRows = table.rows.slice(0, SAMPLE_ROW_COUNT).filter(({ cells }) => isDataRow(cells));
  const columns = findCategoryColumns(header, dataRows);
  // Beside a category column, columns named after categories hold totals.
  if (columns.length === 0 || table.proposedMapping.includes('category')) return table;

  const mergedHeader = mergeCategoryHeaders(header, columns);
  const mergedRows = table.rows.flatMap((row) => splitCategoryCells(row, columns));
  const mergedTable = buildTable(mergedHeader, [mergedHeader, ...mergedRows], table.delimiter);
  const mapping = assignColumnRole(mergedTable.proposedMapping, 0, 'category');
  return {
    ...mergedTable,
    rowsAboveHeader: table.rowsAboveHeader,
    proposedMapping: assignColumnRole(mapping, 1, 'amount'),
  };
}

export async function readCsvTable(bytes: Uint8Array): Promise<TableResult> {
  const text = decodeUtf8(bytes);
  if (text === null) return { ok: false, problem: { code: 'notUtf8' } };

  const delimiter = detectDelimiter(text);
  const result = await splitRows(text, delimiter);
  if (!result.ok) {
    return { ok: false, problem: { code: 'malformedQuotes', line: result.malformedLine } };
  }

  const firstRows = result.rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const header = findHeader(firstRows);
  const table = buildTable(header, result.rows, delimiter);
  if (table.rows.length === 0) return { ok: false, problem: { code: 'noRows' } };
  if (!header && !firstRows.some(({ cells }) => isDataRow(cells))) {
    return { ok: false, problem: { code: 'notTable' } };
  }
  return { ok: true, table: header ? mergeCategoryColumns(table, header) : table };
}
