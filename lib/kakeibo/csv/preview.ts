import { getMonthOf, type Month } from '../calendar';
import type { DecimalCount } from '../currencies';
import type { EntryInput } from '../entry';
import { rescaleAmount, type Denomination } from '../money';
import { isPlanFinished, type MonthPlan } from '../plan';
import { forEachInBatches } from './batches';
import { buildCandidates, type ExclusionReason, type ImportCandidate } from './candidates';
import type { FileCategory } from './categories';
import { findDuplicates } from './duplicates';
import type { RowProblem } from './records';
import type { ParsedFile } from './values';

/** What the journal holds. `entries` and `plans` need only cover the file's dates. */
export type JournalContents = {
  entries: EntryInput[];
  plans: MonthPlan[];
  storedDecimals: DecimalCount;
  entryCount: number;
};

export type ImportPreview = {
  /** The unit of the preview's amounts. It may have more decimals than the journal's. */
  denomination: Denomination;
  /** Every row that can be imported, in file order. */
  candidates: ImportCandidate[];
  /** The ids of the candidates that have no `exclusionReason`. */
  defaultSelection: ReadonlySet<number>;
  /** The rows that cannot be imported, in file order. */
  problems: RowProblem[];
  /** The number of rows in categories assigned to `skip`. */
  skippedCount: number;
  closedMonths: Month[];
  /** Detects entries added or deleted after duplicates were matched. */
  journalEntryCount: number;
};

export type SelectionTotals = {
  entryCount: number;
  spentMinor: number;
  incomeMinor: number;
  /** The closed months that importing the selection would reopen. */
  closedMonths: Month[];
};

export async function buildPreview(
  file: ParsedFile,
  categories: readonly FileCategory[],
  contents: JournalContents,
): Promise<ImportPreview> {
  const { denomination } = file;
  const convertAmount = (amountMinor: number) =>
    rescaleAmount(amountMinor, contents.storedDecimals, denomination.storedDecimals);
  const plansByMonth = new Map(
    contents.plans.filter(isPlanFinished).map((plan) => [plan.month, plan]),
  );

  /** A plan already counts its lines, so an entry for one of them would count it twice. */
  function findReasonInPlan({ date, type, amountMinor }: ImportCandidate): ExclusionReason | null {
    const plan = plansByMonth.get(getMonthOf(date));
    const lines = type === 'income' ? plan?.incomeLines : plan?.fixedLines;
    if (!lines?.some((line) => convertAmount(line.amountMinor) === amountMinor)) return null;
    return type === 'income' ? 'plannedIncome' : 'fixedCost';
  }

  const candidates = await buildCandidates(file, categories);
  const duplicates = await findDuplicates(candidates, contents.entries, convertAmount);
  const defaultSelection = new Set<number>();
  await forEachInBatches(candidates, (candidate) => {
    if (duplicates.has(candidate)) candidate.exclusionReason = 'duplicate';
    if (!file.isOwnExport) candidate.exclusionReason ??= findReasonInPlan(candidate);
    if (candidate.exclusionReason === null) defaultSelection.add(candidate.id);
  });

  return {
    denomination,
    candidates,
    defaultSelection,
    problems: file.problems,
    skippedCount: file.rows.length - candidates.length,
    closedMonths: contents.plans
      .filter(({ status }) => status === 'closed')
      .map(({ month }) => month),
    journalEntryCount: contents.entryCount,
  };
}

export function sumSelection(
  preview: ImportPreview,
  selection: ReadonlySet<number>,
): SelectionTotals {
  const totals = { entryCount: 0, spentMinor: 0, incomeMinor: 0 };
  const months = new Set<Month>();
  for (const { id, date, type, amountMinor } of preview.candidates) {
    if (!selection.has(id)) continue;
    totals.entryCount += 1;
    totals[type === 'expense' ? 'spentMinor' : 'incomeMinor'] += amountMinor;
    months.add(getMonthOf(date));
  }
  return { ...totals, closedMonths: preview.closedMonths.filter((month) => months.has(month)) };
}

/** Returns the selection for a user who declines to reopen closed months. */
export function deselectClosedMonths(
  preview: ImportPreview,
  selection: ReadonlySet<number>,
): Set<number> {
  const closedMonths = new Set(preview.closedMonths);
  const remainingCandidates = preview.candidates.filter(
    ({ id, date }) => selection.has(id) && !closedMonths.has(getMonthOf(date)),
  );
  return new Set(remainingCandidates.map(({ id }) => id));
}
