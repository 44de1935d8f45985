import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { formatISO } from 'date-fns/formatISO';
import { isExists } from 'date-fns/isExists';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfWeek } from 'date-fns/startOfWeek';

/** A local calendar day, "YYYY-MM-DD". String order is chronological order. */
export type Day = string;
/** "YYYY-MM" */
export type Month = string;
/** Inclusive at both ends. */
export type DateRange = { from: Day; to: Day };
/** 0 is Sunday and 1 is Monday. */
export type WeekStart = 0 | 1;

export const PERIOD_UNITS = ['week', 'month', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];
export type Period = DateRange & { unit: PeriodUnit };

/** Every day a journal can store. */
export const ALL_DATES: DateRange = { from: '1900-01-01', to: '9999-12-31' };

function splitDay(day: Day): [year: number, monthIndex: number, dayOfMonth: number] {
  return [getYearOf(day), Number(day.slice(5, 7)) - 1, getDayOfMonth(day)];
}

export function toDay(date: Date): Day {
  return formatISO(date, { representation: 'date' });
}

/** Returns local noon, which exists even where daylight saving skips midnight. */
export function toLocalDate(day: Day): Date {
  return new Date(...splitDay(day), 12);
}

export function isValidDay(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && text >= ALL_DATES.from && isExists(...splitDay(text));
}

export function isValidMonth(text: string): boolean {
  return isValidDay(getFirstDay(text));
}

export function getDayOfMonth(day: Day): number {
  return Number(day.slice(8));
}

export function getMonthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function getYearOf(dayOrMonth: Day | Month): number {
  return Number(dayOrMonth.slice(0, 4));
}

export function getFirstDay(month: Month): Day {
  return `${month}-01`;
}

export function shiftDay(day: Day, dayCount: number): Day {
  return toDay(addDays(toLocalDate(day), dayCount));
}

export function shiftDayByYears(day: Day, yearCount: number): Day {
  return toDay(addYears(toLocalDate(day), yearCount));
}

export function shiftMonth(month: Month, monthCount: number): Month {
  return getMonthOf(toDay(addMonths(toLocalDate(getFirstDay(month)), monthCount)));
}

export function getWeekRange(day: Day, weekStart: WeekStart): DateRange {
  const from = toDay(startOfWeek(toLocalDate(day), { weekStartsOn: weekStart }));
  return { from, to: shiftDay(from, 6) };
}

export function getMonthRange(month: Month): DateRange {
  const from = getFirstDay(month);
  return { from, to: toDay(lastDayOfMonth(toLocalDate(from))) };
}

export function getYearRange(year: number): DateRange {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

export function getPeriodContaining(unit: PeriodUnit, day: Day, weekStart: WeekStart): Period {
  switch (unit) {
    case 'week':
      return { unit, ...getWeekRange(day, weekStart) };
    case 'month':
      return { unit, ...getMonthRange(getMonthOf(day)) };
    case 'year':
      return { unit, ...getYearRange(getYearOf(day)) };
  }
}

export function getPreviousPeriod(period: Period, weekStart: WeekStart): Period {
  return getPeriodContaining(period.unit, shiftDay(period.from, -1), weekStart);
}

export function getNextPeriod(period: Period, weekStart: WeekStart): Period {
  return getPeriodContaining(period.unit, shiftDay(period.to, 1), weekStart);
}

export function containsDay(range: DateRange, day: Day): boolean {
  return range.from <= day && day <= range.to;
}

export function intersectRanges(first: DateRange, second: DateRange): DateRange | null {
  const from = first.from > second.from ? first.from : second.from;
  const to = first.to < second.to ? first.to : second.to;
  return from <= to ? { from, to } : null;
}

export function countDays({ from, to }: DateRange): number {
  return differenceInCalendarDays(toLocalDate(to), toLocalDate(from)) + 1;
}

export function listDays(range: DateRange): Day[] {
  return Array.from({ length: countDays(range) }, (_, index) => shiftDay(range.from, index));
}

/** Lists every month that overlaps `range`. */
export function listMonths(range: DateRange): Month[] {
  const firstMonth = getMonthOf(range.from);
  const monthCount = differenceInCalendarMonths(toLocalDate(range.to), toLocalDate(range.from)) + 1;
  return Array.from({ length: monthCount }, (_, index) => shiftMonth(firstMonth, index));
}

/** Lists every whole week that overlaps `range`. */
export function listWeeks(range: DateRange, weekStart: WeekStart): DateRange[] {
  const { from } = getWeekRange(range.from, weekStart);
  const weekCount = Math.ceil(countDays({ from, to: range.to }) / 7);
  return Array.from({ length: weekCount }, (_, index) =>
    getWeekRange(shiftDay(from, index * 7), weekStart),
  );
}

export type RangeProgress =
  | { phase: 'future' }
  | { phase: 'ended' }
  | { phase: 'running'; dayNumber: number; dayCount: number; daysLeft: number };

/** `dayNumber` starts at 1, and `daysLeft` includes `today`. */
export function getRangeProgress(range: DateRange, today: Day): RangeProgress {
  if (today < range.from) return { phase: 'future' };
  if (today > range.to) return { phase: 'ended' };
  return {
    phase: 'running',
    dayNumber: countDays({ from: range.from, to: today }),
    dayCount: countDays(range),
    daysLeft: countDays({ from: today, to: range.to }),
  };
}

export function getMillisecondsUntilMidnight(now: Date): number {
  return startOfDay(toLocalDate(shiftDay(toDay(now), 1))).getTime() - now.getTime();
}
