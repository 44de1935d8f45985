import { getMonthOf, getPreviousPeriod, type Period } from '@/lib/kakeibo/calendar';
import { mapCategories, type ByCategory } from '@/lib/kakeibo/category';
import {
  calculatePeriodFigures,
  compareAmounts,
  compareTags,
  type Comparison,
  type PeriodFigures,
  type TagComparison,
} from '@/lib/kakeibo/stats';
import { sumDayTotals, type DayTotals, type EntryTotals } from '@/lib/kakeibo/totals';

import { getToday, type Journal } from './journal';

export type PeriodStats = {
  period: Period;
  previousPeriod: Period;
  figures: PeriodFigures;
  totals: EntryTotals;
  dayTotals: DayTotals[];
  categoryComparisons: ByCategory<Comparison>;
  tagComparisons: TagComparison[];
};

export function getPeriodStats(journal: Journal, period: Period): Promise<PeriodStats> {
  return journal.database.runRead(async (repository) => {
    const { weekStart } = await repository.getSettings();
    const previousPeriod = getPreviousPeriod(period, weekStart);
    const plans = await repository.listPlans(getMonthOf(period.from), getMonthOf(period.to));
    const dayTotals = await repository.sumEntriesByDay(period);
    const totals = sumDayTotals(dayTotals, period);
    const previousTotals = await repository.sumEntries(previousPeriod);

    return {
      period,
      previousPeriod,
      figures: calculatePeriodFigures({ range: period, plans, totals, today: getToday(journal) }),
      totals,
      dayTotals,
      categoryComparisons: mapCategories((category) =>
        compareAmounts(totals.spentByCategory[category], previousTotals.spentByCategory[category]),
      ),
      tagComparisons: compareTags(
        await repository.listTags(),
        await repository.sumExpensesByTag(period),
        await repository.sumExpensesByTag(previousPeriod),
      ),
    };
  });
}
