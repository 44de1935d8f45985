import {
  getDayOfMonth,
  getMonthRange,
  intersectRanges,
  type DateRange,
  type Month,
} from './calendar';
import { CATEGORIES, type Category } from './category';
import { sumAmounts } from './money';
import type { PlanInput, PlanLine } from './plan';
import { getSpentMinor, type EntryTotals } from './totals';

export type PlanFigures = {
  plannedIncomeMinor: number;
  fixedCostsMinor: number;
  savingsGoalMinor: number;
  availableMinor: number;
};

export type MonthFigures = PlanFigures & {
  extraIncomeMinor: number;
  spentMinor: number;
  remainingMinor: number;
  savedMinor: number;
};

export type CategoryFigures = {
  category: Category;
  spentMinor: number;
  limitMinor: number | null;
  /** Limit minus spent: negative when overspent, null with no limit. */
  remainingMinor: number | null;
  /** The category's fraction of all spending, from 0 to 1. */
  shareOfSpent: number;
};

type PlanAmounts = Pick<PlanInput, 'incomeLines' | 'fixedLines' | 'savingsGoalMinor'>;

function sumLines(lines: PlanLine[]): number {
  return sumAmounts(lines.map((line) => line.amountMinor));
}

export function calculatePlanFigures(plan: PlanAmounts): PlanFigures {
  const plannedIncomeMinor = sumLines(plan.incomeLines);
  const fixedCostsMinor = sumLines(plan.fixedLines);
  const { savingsGoalMinor } = plan;
  const availableMinor = plannedIncomeMinor - fixedCostsMinor - savingsGoalMinor;
  return { plannedIncomeMinor, fixedCostsMinor, savingsGoalMinor, availableMinor };
}

export function sumLimits({ limits }: PlanInput): number {
  return sumAmounts(Object.values(limits).map((limitMinor) => limitMinor ?? 0));
}

/** Returns how far the category limits together exceed the available amount, or 0. */
export function calculateLimitExcessMinor(plan: PlanInput): number {
  const availableMinor = Math.max(calculatePlanFigures(plan).availableMinor, 0);
  return Math.max(sumLimits(plan) - availableMinor, 0);
}

/** The saving of any period, given its share of the plans and the totals of its entries. */
export function calculateSavedMinor(
  planned: Pick<PlanFigures, 'plannedIncomeMinor' | 'fixedCostsMinor'>,
  totals: EntryTotals,
): number {
  const incomeMinor = planned.plannedIncomeMinor + totals.incomeMinor;
  return incomeMinor - planned.fixedCostsMinor - getSpentMinor(totals);
}

export function calculateMonthFigures(plan: PlanAmounts, totals: EntryTotals): MonthFigures {
  const planFigures = calculatePlanFigures(plan);
  const spentMinor = getSpentMinor(totals);
  return {
    ...planFigures,
    extraIncomeMinor: totals.incomeMinor,
    spentMinor,
    remainingMinor: planFigures.availableMinor + totals.incomeMinor - spentMinor,
    savedMinor: calculateSavedMinor(planFigures, totals),
  };
}

export function calculateCategoryFigures(
  totals: EntryTotals,
  limits?: PlanInput['limits'],
): CategoryFigures[] {
  const totalSpentMinor = getSpentMinor(totals);
  return CATEGORIES.map((category) => {
    const spentMinor = totals.spentByCategory[category];
    const limitMinor = limits?.[category] ?? null;
    return {
      category,
      spentMinor,
      limitMinor,
      remainingMinor: limitMinor === null ? null : limitMinor - spentMinor,
      shareOfSpent: totalSpentMinor === 0 ? 0 : spentMinor / totalSpentMinor,
    };
  });
}

/**
 * Returns the share of a monthly amount that falls within `range`, by days. It subtracts
 * cumulative amounts, so the shares of ranges that partition `month` sum to `amountMinor` exactly.
 */
export function prorateByDays(amountMinor: number, month: Month, range: DateRange): number {
  const monthRange = getMonthRange(month);
  const overlap = intersectRanges(monthRange, range);
  if (!overlap) return 0;

  const monthLength = getDayOfMonth(monthRange.to);
  const getCumulativeMinor = (dayCount: number) =>
    Math.round((amountMinor * dayCount) / monthLength);
  return (
    getCumulativeMinor(getDayOfMonth(overlap.to)) -
    getCumulativeMinor(getDayOfMonth(overlap.from) - 1)
  );
}
