import { getMonthOf, getMonthRange, type Month } from '@/lib/kakeibo/calendar';
import type { Entry } from '@/lib/kakeibo/entry';
import {
  calculateCategoryFigures,
  calculateMonthFigures,
  type CategoryFigures,
  type MonthFigures,
} from '@/lib/kakeibo/figures';
import { isPlanFinished, type MonthPlan } from '@/lib/kakeibo/plan';
import type { EntryTotals } from '@/lib/kakeibo/totals';

import { getToday, type Journal } from './journal';

const LATEST_ENTRY_COUNT = 5;

export type MonthOverview = {
  month: Month;
  plan: MonthPlan | null;
  /** null while the month has no finished plan. */
  figures: MonthFigures | null;
  totals: EntryTotals;
  categories: CategoryFigures[];
  latestEntries: Entry[];
  hasCompletedReflection: boolean;
  /** Past months with an active plan, oldest first. */
  monthsAwaitingReflection: Month[];
};

export function getMonthOverview(journal: Journal, month: Month): Promise<MonthOverview> {
  return journal.database.runRead(async (repository) => {
    const range = getMonthRange(month);
    const plan = await repository.getPlan(month);
    const finishedPlan = plan && isPlanFinished(plan) ? plan : null;
    const totals = await repository.sumEntries(range);
    const reflection = finishedPlan && (await repository.getReflection(finishedPlan.id));
    const activeMonths = await repository.listMonthsByStatus('active');
    const currentMonth = getMonthOf(getToday(journal));

    return {
      month,
      plan,
      figures: finishedPlan && calculateMonthFigures(finishedPlan, totals),
      totals,
      categories: calculateCategoryFigures(totals, finishedPlan?.limits),
      latestEntries: await repository.searchEntries(range, LATEST_ENTRY_COUNT),
      hasCompletedReflection: Boolean(reflection?.completedAt),
      monthsAwaitingReflection: activeMonths.filter((activeMonth) => activeMonth < currentMonth),
    };
  });
}
