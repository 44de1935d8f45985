import { containsDay, type DateRange, type Day } from './calendar';
import { mapCategories, type ByCategory } from './category';
import { sumAmounts } from './money';

/** Sums over a set of entries. */
export type EntryTotals = {
  entryCount: number;
  incomeMinor: number;
  spentByCategory: ByCategory<number>;
};

export type DayTotals = EntryTotals & { date: Day };

export type TagTotal = { tagId: string; spentMinor: number };

export function getSpentMinor(totals: EntryTotals): number {
  return sumAmounts(Object.values(totals.spentByCategory));
}

export function sumDayTotals(dayTotals: readonly DayTotals[], range: DateRange): EntryTotals {
  const days = dayTotals.filter(({ date }) => containsDay(range, date));
  return {
    entryCount: days.reduce((count, day) => count + day.entryCount, 0),
    incomeMinor: sumAmounts(days.map((day) => day.incomeMinor)),
    spentByCategory: mapCategories((category) =>
      sumAmounts(days.map((day) => day.spentByCategory[category])),
    ),
  };
}
