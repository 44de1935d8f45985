import {
  getFirstDay,
  getMonthOf,
  getMonthRange,
  getYearOf,
  getYearRange,
  intersectRanges,
  listMonths,
  shiftMonth,
  type DateRange,
} from '@/lib/kakeibo/calendar';
import { buildMonthRecord, type MonthRecord } from '@/lib/kakeibo/monthRecord';
import { isPlanFinished } from '@/lib/kakeibo/plan';
import { compareTags, type TagComparison } from '@/lib/kakeibo/stats';
import { sumDayTotals, type EntryTotals } from '@/lib/kakeibo/totals';

import { getToday, type Journal } from './journal';

const TOP_TAG_COUNT = 3;

/** Lists the past months of each year that has an entry or a plan, as one range a year, newest first. */
export function listRecordedYears(journal: Journal): Promise<DateRange[]> {
  return journal.database.runRead(async (repository) => {
    const closedMonths = await repository.listMonthsByStatus('closed');
    const plannedMonths = [...closedMonths, ...(await repository.listMonthsByStatus('active'))];
    const entryDates = await repository.getEntryDateRange();
    const [firstDay] = [
      ...plannedMonths.map(getFirstDay),
      ...(entryDates ? [entryDates.from] : []),
    ].sort();
    if (!firstDay) return [];

    // The current month is past once it is closed on its last day.
    const currentMonth = getMonthOf(getToday(journal));
    const lastMonth = closedMonths.includes(currentMonth)
      ? currentMonth
      : shiftMonth(currentMonth, -1);
    const pastRange = {
      from: getYearRange(getYearOf(firstDay)).from,
      to: getMonthRange(lastMonth).to,
    };

    const ranges: DateRange[] = [];
    for (let year = getYearOf(lastMonth); year >= getYearOf(firstDay); year -= 1) {
      const range = intersectRanges(getYearRange(year), pastRange);
      if (!range) continue;
      const hasPlan = listMonths(range).some((month) => plannedMonths.includes(month));
      if (hasPlan || (await repository.searchEntries(range, 1)).length > 0) ranges.push(range);
    }
    return ranges;
  });
}

export type YearReview = {
  range: DateRange;
  /** The months that have an entry or a finished plan, oldest first. */
  months: MonthRecord[];
  totals: EntryTotals;
  topTags: TagComparison[];
};

export function getYearReview(journal: Journal, range: DateRange): Promise<YearReview> {
  return journal.database.runRead(async (repository) => {
    const firstMonth = getMonthOf(range.from);
    const lastMonth = getMonthOf(range.to);
    const plans = (await repository.listPlans(firstMonth, lastMonth)).filter(isPlanFinished);
    const reflections = await repository.listReflections(firstMonth, lastMonth);
    const dayTotals = await repository.sumEntriesByDay(range);
    const tagTotals = await repository.sumExpensesByTag(range);

    const months = listMonths(range).flatMap((month) => {
      const totals = sumDayTotals(dayTotals, getMonthRange(month));
      const plan = plans.find((candidate) => candidate.month === month);
      const reflection = reflections.find((candidate) => candidate.monthId === plan?.id);
      return plan || totals.entryCount > 0
        ? [buildMonthRecord({ month, totals, plan, reflection })]
        : [];
    });

    return {
      range,
      months,
      totals: sumDayTotals(dayTotals, range),
      topTags: compareTags(await repository.listTags(), tagTotals, []).slice(0, TOP_TAG_COUNT),
    };
  });
}
