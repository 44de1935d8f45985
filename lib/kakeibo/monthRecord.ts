import type { Month } from './calendar';
import { calculateMonthFigures } from './figures';
import { sumAmounts } from './money';
import type { MonthPlan } from './plan';
import type { Reflection } from './reflection';
import { getSpentMinor, type EntryTotals } from './totals';

export type Saving = { goalMinor: number; savedMinor: number };

/** A past month as the journal of months lists it. */
export type MonthRecord = {
  month: Month;
  spentMinor: number;
  /** null for a month with no finished plan. */
  saving: Saving | null;
  reflection: Reflection | null;
  isClosed: boolean;
};

/** A closed month counts the saving that the user confirmed; an open one, the computed saving. */
export function getRecordedSaving(
  plan: MonthPlan,
  totals: EntryTotals,
  reflection: Reflection | null,
): Saving {
  const confirmedMinor = plan.status === 'closed' ? reflection?.actualSavedMinor : null;
  return {
    goalMinor: plan.savingsGoalMinor,
    savedMinor: confirmedMinor ?? calculateMonthFigures(plan, totals).savedMinor,
  };
}

type MonthData = { month: Month; totals: EntryTotals; plan?: MonthPlan; reflection?: Reflection };

export function buildMonthRecord({ month, totals, plan, reflection }: MonthData): MonthRecord {
  return {
    month,
    spentMinor: getSpentMinor(totals),
    saving: plan ? getRecordedSaving(plan, totals, reflection ?? null) : null,
    reflection: reflection?.completedAt ? reflection : null,
    isClosed: plan?.status === 'closed',
  };
}

/** Returns null when none of the months had a plan. */
export function sumSavings(records: MonthRecord[]): Saving | null {
  const savings = records.map((record) => record.saving).filter((saving) => saving !== null);
  if (savings.length === 0) return null;
  return {
    goalMinor: sumAmounts(savings.map((saving) => saving.goalMinor)),
    savedMinor: sumAmounts(savings.map((saving) => saving.savedMinor)),
  };
}
