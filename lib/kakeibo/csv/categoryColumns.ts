// A kakeibo sheet often has one amount column per category, and no category column.
import { CATEGORIES } from '../category';
import { hasNonZeroDigit } from './amounts';
import { countHeaderRoles, isAmountCell } from './columns';
import type { CsvRow } from './rows';
import { findCategoryByName } from './vocabulary';

const MIN_KNOWN_CATEGORY_COUNT = 2;
const VALUE_SEPARATOR = ' / ';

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
      if (values.filter(isAmountCell).length < values.length / 2) return false;
      if (findCategoryByName(name)) return true;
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
  const hasAmounts = knownColumns.some(({ values }) => values.length > 0);
  return knownColumns.length >= MIN_KNOWN_CATEGORY_COUNT && hasAmounts ? columns : [];
}

/**
 * Replaces the cells of `columns` with a leading category and amount. Several amounts are joined,
 * so their row is reported instead of being imported in part.
 */
export function mergeCategoryCells({ line, cells }: CsvRow, columns: CategoryColumn[]): CsvRow {
  const usedColumns = columns.filter(({ index }) => hasNonZeroDigit(cells[index] ?? ''));
  return {
    line,
    cells: [
      usedColumns.map(({ name }) => name).join(VALUE_SEPARATOR),
      usedColumns.map(({ index }) => cells[index]).join(VALUE_SEPARATOR),
      ...listOtherCells(cells, columns),
    ],
  };
}

export function mergeCategoryHeaders({ line, cells }: CsvRow, columns: CategoryColumn[]): CsvRow {
  const names = columns.map(({ name }) => name).join(VALUE_SEPARATOR);
  return { line, cells: [names, names, ...listOtherCells(cells, columns)] };
}

function listOtherCells(cells: string[], columns: CategoryColumn[]): string[] {
  return cells.filter((_, cellIndex) => !columns.some(({ index }) => index === cellIndex));
}
