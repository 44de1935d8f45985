import type { CurrencyCode } from '../currencies';
import type { EntryType } from '../entry';
import {
  hasNonZeroDigit,
  isCurrencyLabel,
  isOtherCurrency,
  splitAmountCell,
  type AmountCell,
  type MagnitudeIssue,
} from './amounts';
import { forEachInBatches } from './batches';
import { isDateHeader, type ColumnMapping, type ColumnRole } from './columns';
import { stripTime } from './dates';
import { unescapeFormula } from './exportFormat';
import type { CsvRow } from './rows';
import type { CsvTable } from './table';
import { findEntryType } from './vocabulary';

export type RowProblemCode =
  | MagnitudeIssue
  | 'aboveHeader'
  | 'extraFields'
  | 'missingDate'
  | 'invalidDate'
  | 'dateTooFarAhead'
  | 'missingAmount'
  | 'zeroAmount'
  | 'conflictingAmounts'
  | 'otherCurrency';

/** Why a row is left out. `text` is the value at fault, and empty where that is missing. */
export type RowProblem = { code: RowProblemCode; line: number; text: string };

/** A row's cells by role, before the file's date and number formats are known. */
export type CsvRecord = {
  line: number;
  dateText: string;
  amount: AmountCell;
  /** Set when the amount comes from an outflow or inflow column. */
  columnType: EntryType | null;
  typeText: string;
  categoryText: string;
  tagsText: string;
  note: string;
};

type AmountColumn = { index: number; columnType: EntryType | null; headerCurrency: string };

const NOTE_SEPARATOR = ' · ';
const AMOUNT_ROLE_TYPES = [
  ['amount', null],
  ['outflow', 'expense'],
  ['inflow', 'income'],
] as const;

/** Finds the currency in a header such as "Amount (EUR)". */
function findHeaderCurrency(header: string): string {
  return header.match(/\b[A-Z]{3}\b|[A-Z]*\p{Sc}|円/gu)?.find(isCurrencyLabel) ?? '';
}

function listAmountColumns(table: CsvTable, mapping: ColumnMapping): AmountColumn[] {
  return AMOUNT_ROLE_TYPES.flatMap(([role, columnType]) => {
    const index = mapping.indexOf(role);
    const column = table.columns[index];
    return column ? [{ index, columnType, headerCurrency: findHeaderCurrency(column.header) }] : [];
  });
}

function selectAmountColumn(
  { line, cells }: CsvRow,
  columns: AmountColumn[],
): AmountColumn | RowProblem {
  const [column, otherColumn] = columns.filter(({ index }) => hasNonZeroDigit(cells[index] ?? ''));
  if (column && !otherColumn) return column;

  const texts = columns.map(({ index }) => cells[index] ?? '').filter((text) => text !== '');
  if (otherColumn) return { code: 'conflictingAmounts', line, text: texts.join(' / ') };
  const [text] = texts;
  if (text === undefined) return { code: 'missingAmount', line, text: '' };
  return { code: splitAmountCell(text) ? 'zeroAmount' : 'invalidAmount', line, text };
}

function joinNoteCells(cells: string[], mapping: ColumnMapping): string {
  const parts = cells.filter((cell, index) => mapping[index] === 'note' && cell !== '');
  return parts
    .filter((part, index) => parts.indexOf(part) === index)
    .map(unescapeFormula)
    .join(NOTE_SEPARATOR);
}

/** An unquoted delimiter inside a value shifts every later cell. */
function hasExtraFields({ cells }: CsvRow, table: CsvTable): boolean {
  return (
    cells.length > table.rowWidth || cells.slice(table.columns.length).some((cell) => cell !== '')
  );
}

/** An unquoted "12,50" in a row with no note reads as the amount 12 and the note "50". */
function hasSplitAmount({ cells }: CsvRow, amountIndex: number, mapping: ColumnMapping): boolean {
  return (
    mapping[amountIndex + 1] === 'note' &&
    /^\D*\d+(?:\.\d{3})*,\d{1,2}$/.test(`${cells[amountIndex]},${cells[amountIndex + 1]}`)
  );
}

function isSectionHeader({ cells }: CsvRow, mapping: ColumnMapping): boolean {
  return !cells.some(hasNonZeroDigit) && isDateHeader(cells[mapping.indexOf('date')] ?? '');
}

/** A header further down starts a section, whose type it or the title above it may name. */
function applySectionTypes(
  columns: AmountColumn[],
  header: CsvRow,
  previousRow: CsvRow | undefined,
): AmountColumn[] {
  const titleType = findEntryType(previousRow?.cells.join(' ') ?? '');
  return columns.map((column) => ({
    ...column,
    columnType: findEntryType(header.cells[column.index] ?? '') ?? titleType ?? column.columnType,
  }));
}

export async function readRecords(
  table: CsvTable,
  mapping: ColumnMapping,
  currencyCode: CurrencyCode,
): Promise<{ records: CsvRecord[]; problems: RowProblem[] }> {
  const mappedColumns = listAmountColumns(table, mapping);
  const canSplitAmounts = table.delimiter === ',' && !table.isOwnExport;

  function readRecord(row: CsvRow, amountColumns: AmountColumn[]): CsvRecord | RowProblem {
    const { line, cells } = row;
    const getCell = (role: ColumnRole) => cells[mapping.indexOf(role)] ?? '';
    if (hasExtraFields(row, table)) return { code: 'extraFields', line, text: cells.join(', ') };
    if (getCell('date') === '') return { code: 'missingDate', line, text: '' };

    const column = selectAmountColumn(row, amountColumns);
    if ('code' in column) return column;
    if (canSplitAmounts && hasSplitAmount(row, column.index, mapping)) {
      return { code: 'extraFields', line, text: cells.join(', ') };
    }
    const amountText = cells[column.index] ?? '';
    const amount = splitAmountCell(amountText);
    if (!amount) return { code: 'invalidAmount', line, text: amountText };

    const currencyLabels = [getCell('currency') || column.headerCurrency, amount.currencyLabel];
    const otherCurrency = currencyLabels.find((label) => isOtherCurrency(label, currencyCode));
    if (otherCurrency) return { code: 'otherCurrency', line, text: otherCurrency };

    return {
      line,
      dateText: stripTime(getCell('date')),
      amount,
      columnType: column.columnType,
      typeText: getCell('type'),
      categoryText: getCell('category'),
      tagsText: unescapeFormula(getCell('tags')),
      note: joinNoteCells(cells, mapping),
    };
  }

  const records: CsvRecord[] = [];
  const problems = table.rowsAboveHeader.map(({ line, cells }): RowProblem => ({
    code: 'aboveHeader',
    line,
    text: cells.join(', '),
  }));
  let sectionColumns = mappedColumns;
  let previousRow: CsvRow | undefined;
  await forEachInBatches(table.rows, (row) => {
    if (isSectionHeader(row, mapping)) {
      sectionColumns = applySectionTypes(mappedColumns, row, previousRow);
    } else {
      const result = readRecord(row, sectionColumns);
      if ('code' in result) problems.push(result);
      else records.push(result);
    }
    previousRow = row;
  });
  return { records, problems };
}
