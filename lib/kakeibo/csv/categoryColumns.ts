// A kakeibo sheet often has one amount column per category, and no category column.
import { CATEGORIES } from '../category';
import { hasNonZeroDigit, isCurrencyLabel } from './amounts';
import { countHeaderRoles, isAmountCell } from './columns';
import type { CsvRow } from './rows';
import { containsTerm, findCategoryByName, foldLabel, TOTAL_TERMS } from './vocabulary';

const MIN_KNOWN_CATEGORY_COUNT = 2;
const VALUE_SEPARATOR = ' / ';
const DASHES = /[-‐–—―−－ー]/g;

type CategoryColumn = { index: number; name: string };

/** Returns an empty list for a file in any other layout. */
export function findCategoryColumns(header: CsvRow, dataRows: CsvRow[]): CategoryColumn[] {
  const columns = header.cells
    .map((name, index) => ({
      index,
      name,
      values: dataRows
        .map(({ cells }) => cells[index] ?? '')
        .filter((text) => /[\p{L}\p{N}]/u.test(text)),
    }))
    .filter(({ name, values }) => {
      const label = foldLabel(name);
      // The only value of a rarely used category may be a mistyped amount.
      if (CATEGORIES.some((category) => category === label)) return true;
      if (values.filter(isAmountCell).length < values.length / 2) return false;
      if (findCategoryByName(name)) return true;
      // A total repeats the row's other amounts.
      if (TOTAL_TERMS.some((term) => containsTerm(label, term))) return false;
      // Unlike a category, a balance or a week number has a value in every row.
      const amountCount = values.filter(hasNonZeroDigit).length;
      return (
        name !== '' &&
        countHeaderRoles([name]) === 0 &&
        amountCount > 0 &&
        amountCount < dataRows.length
      );
    });
  const knownColumns = columns.filter(({ name }) =>
    CATEGORIES.some((category) => category === findCategoryByName(name)),
  );
  const hasAmounts = knownColumns.some(({ values }) => values.some(isAmountCell));
  return knownColumns.length >= MIN_KNOWN_CATEGORY_COUNT && hasAmounts ? columns : [];
}

/** An unused cell holds nothing, a dash or a zero, with or without a currency. */
function isUnusedCell(text: string): boolean {
  if (hasNonZeroDigit(text)) return false;
  const remainder = text.replace(DASHES, '').trim();
  return remainder === '' || isCurrencyLabel(remainder) || isAmountCell(text);
}

/**
 * Returns one row per used cell of `columns`, with a leading category and amount in place of those
 * columns. An unreadable cell also gets a row, so that it is reported.
 */
export function splitCategoryCells({ line, cells }: CsvRow, columns: CategoryColumn[]): CsvRow[] {
  const otherCells = listOtherCells(cells, columns);
  const usedColumns = columns.filter(({ index }) => !isUnusedCell(cells[index] ?? ''));
  const isHeaderOrTitle = !cells.some(hasNonZeroDigit);
  if (isHeaderOrTitle || usedColumns.length === 0)
    return [{ line, cells: ['', '', ...otherCells] }];
  return usedColumns.map(({ index, name }) => ({
    line,
    cells: [name, cells[index] ?? '', ...otherCells],
  }));
}

export function mergeCategoryHeaders({ line, cells }: CsvRow, columns: CategoryColumn[]): CsvRow {
  const names = columns.map(({ name }) => name).join(VALUE_SEPARATOR);
  return { line, cells: [names, names, ...listOtherCells(cells, columns)] };
}

function listOtherCells(cells: string[], columns: CategoryColumn[]): string[] {
  return cells.filter((_, cellIndex) => !columns.some(({ index }) => index === cellIndex));
}
