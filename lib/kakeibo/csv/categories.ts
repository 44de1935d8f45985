import { CATEGORIES } from '../category';
import { forEachInBatches } from './batches';
import type { ParsedRow } from './values';
import { findCategoryByName } from './vocabulary';

export const CATEGORY_TARGETS = [...CATEGORIES, 'income', 'skip'] as const;
export type CategoryTarget = (typeof CATEGORY_TARGETS)[number];

/** A category of the file with its assignment. The user edits `target` and `keepAsTag`. */
export type FileCategory = {
  /** Empty for the rows that have no category. */
  name: string;
  rowCount: number;
  /** Incoming rows are income under any target except `skip`. */
  target: CategoryTarget;
  keepAsTag: boolean;
  /** False when nothing in the file supports the proposed `target`. */
  isRecognized: boolean;
};

const DEFAULT_TARGET = 'needs';

function proposeTarget(name: string, rows: ParsedRow[]): CategoryTarget | null {
  if (rows.every(({ type }) => type === 'income')) return 'income';
  const target = findCategoryByName(name);
  const hasStatedExpense = rows.some(
    ({ type, typeEvidence }) => type === 'expense' && typeEvidence !== 'assumed',
  );
  return target === 'income' && hasStatedExpense ? null : target;
}

/** Most frequent first. */
export async function listFileCategories(rows: ParsedRow[]): Promise<FileCategory[]> {
  const rowsByName = new Map<string, ParsedRow[]>();
  await forEachInBatches(rows, (row) => {
    const categoryRows = rowsByName.get(row.record.categoryText);
    if (categoryRows) categoryRows.push(row);
    else rowsByName.set(row.record.categoryText, [row]);
  });

  const categories = [...rowsByName].map(([name, categoryRows]): FileCategory => {
    const target = proposeTarget(name, categoryRows);
    return {
      name,
      rowCount: categoryRows.length,
      target: target ?? DEFAULT_TARGET,
      keepAsTag: false,
      isRecognized: target !== null,
    };
  });
  return categories.sort((first, second) => second.rowCount - first.rowCount);
}
