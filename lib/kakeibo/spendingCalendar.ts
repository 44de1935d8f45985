import {
  containsDay,
  getMonthRange,
  listDays,
  listWeeks,
  type DateRange,
  type Day,
  type Month,
  type WeekStart,
} from './calendar';
import { prorateByDays } from './figures';
import { getSpentMinor, sumDayTotals, type DayTotals } from './totals';

export type CalendarDay = {
  date: Day;
  isInMonth: boolean;
  spentMinor: number;
  /** A day of the month that has ended with no expense. */
  isSpendFree: boolean;
};

export type CalendarWeek = {
  range: DateRange;
  days: CalendarDay[];
  /** Covers only the days of the week that are in the month, as does `shareMinor`. */
  spentMinor: number;
  /** The week's share of the available amount, or null with no plan. */
  shareMinor: number | null;
};

type CalendarData = {
  month: Month;
  weekStart: WeekStart;
  today: Day;
  /** The totals of the days in `month`. */
  dayTotals: DayTotals[];
  availableMinor: number | null;
};

export function buildCalendarWeeks({
  month,
  weekStart,
  today,
  dayTotals,
  availableMinor,
}: CalendarData): CalendarWeek[] {
  const monthRange = getMonthRange(month);

  function buildDay(date: Day): CalendarDay {
    const isInMonth = containsDay(monthRange, date);
    const spentMinor = getSpentMinor(sumDayTotals(dayTotals, { from: date, to: date }));
    return {
      date,
      isInMonth,
      spentMinor,
      isSpendFree: isInMonth && date < today && spentMinor === 0,
    };
  }

  return listWeeks(monthRange, weekStart).map((range) => ({
    range,
    days: listDays(range).map(buildDay),
    spentMinor: getSpentMinor(sumDayTotals(dayTotals, range)),
    shareMinor: availableMinor === null ? null : prorateByDays(availableMinor, month, range),
  }));
}
