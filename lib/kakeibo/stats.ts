import { getFirstDay, type DateRange, type Day } from './calendar';
import { calculatePlanFigures, calculateSavedMinor, prorateByDays } from './figures';
import { sumAmounts } from './money';
import { isPlanFinished, type MonthPlan } from './plan';
import type { Tag } from './tag';
import { getSpentMinor, type EntryTotals, type TagTotal } from './totals';

export type PeriodFigures = {
  spentMinor: number;
  incomeMinor: number;
  savedMinor: number;
  /** Whether any plan contributes to the income and the saving. */
  includesPlan: boolean;
};

type PeriodData = { range: DateRange; plans: MonthPlan[]; totals: EntryTotals; today: Day };

/** One formula for every period. For a whole month it equals `calculateMonthFigures`. */
export function calculatePeriodFigures({ range, plans, totals, today }: PeriodData): PeriodFigures {
  const shares = plans
    .filter((plan) => isPlanFinished(plan) && getFirstDay(plan.month) <= today)
    .map((plan) => {
      const { plannedIncomeMinor, fixedCostsMinor } = calculatePlanFigures(plan);
      return {
        plannedIncomeMinor: prorateByDays(plannedIncomeMinor, plan.month, range),
        fixedCostsMinor: prorateByDays(fixedCostsMinor, plan.month, range),
      };
    });
  const plannedIncomeMinor = sumAmounts(shares.map((share) => share.plannedIncomeMinor));
  const fixedCostsMinor = sumAmounts(shares.map((share) => share.fixedCostsMinor));

  return {
    spentMinor: getSpentMinor(totals),
    incomeMinor: plannedIncomeMinor + totals.incomeMinor,
    savedMinor: calculateSavedMinor({ plannedIncomeMinor, fixedCostsMinor }, totals),
    includesPlan: shares.length > 0,
  };
}

export type Comparison = {
  currentMinor: number;
  previousMinor: number;
  deltaMinor: number;
  /** "new" when only the previous amount is 0, and null when both are. */
  percent: number | 'new' | null;
};

export function compareAmounts(currentMinor: number, previousMinor: number): Comparison {
  const amounts = { currentMinor, previousMinor, deltaMinor: currentMinor - previousMinor };
  if (previousMinor === 0) return { ...amounts, percent: currentMinor === 0 ? null : 'new' };
  return { ...amounts, percent: (amounts.deltaMinor * 100) / previousMinor };
}

export type TagComparison = Comparison & { tag: Tag };

/** Lists the tags with spending in either period, highest current spending first. */
export function compareTags(
  tags: Tag[],
  current: TagTotal[],
  previous: TagTotal[],
): TagComparison[] {
  const currentByTagId = new Map(current.map((total) => [total.tagId, total.spentMinor]));
  const previousByTagId = new Map(previous.map((total) => [total.tagId, total.spentMinor]));
  return tags
    .map((tag) => ({
      tag,
      ...compareAmounts(currentByTagId.get(tag.id) ?? 0, previousByTagId.get(tag.id) ?? 0),
    }))
    .filter((comparison) => comparison.percent !== null)
    .sort((first, second) => second.currentMinor - first.currentMinor);
}
