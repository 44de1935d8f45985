import { addDays } from 'date-fns/addDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { format } from 'date-fns/format';

import {
  getFirstDay,
  getYearOf,
  toLocalDate,
  type DateRange,
  type Day,
  type Month,
} from '@/lib/kakeibo/calendar';
import { parseTimeOfDay } from '@/lib/kakeibo/reminder';

import type { DatePatternName, Language } from './language';

const REFERENCE_SUNDAY = '2023-01-01';
/** Within this distance of today, a month's name identifies it without a year. */
const MAX_NEARBY_MONTH_DISTANCE = 5;

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createDateFormats({ dateLocale, datePatterns }: Language, today: Day) {
  function formatPattern(date: Date, pattern: string): string {
    return format(date, pattern, { locale: dateLocale });
  }

  function formatDayAs(day: Day, patternName: DatePatternName): string {
    return formatPattern(toLocalDate(day), datePatterns[patternName]);
  }

  return {
    /** "Jan 8, 2027" */
    formatDay: (day: Day) => formatDayAs(day, 'dayWithYear'),

    /** "Fri, Jan 8", with the year unless it is the current one. */
    formatDayWithWeekday: (day: Day) =>
      capitalizeText(
        formatDayAs(day, getYearOf(day) === getYearOf(today) ? 'weekday' : 'weekdayWithYear'),
      ),

    /** "Jan 4 – Jan 10, 2027" */
    formatDateRange({ from, to }: DateRange) {
      if (from === to) return formatDayAs(from, 'dayWithYear');
      return getYearOf(from) === getYearOf(to)
        ? `${formatDayAs(from, 'rangeStart')} – ${formatDayAs(to, 'rangeEnd')}`
        : `${formatDayAs(from, 'dayWithYear')} – ${formatDayAs(to, 'dayWithYear')}`;
    },

    /** "January 2027", for headings. */
    formatMonthTitle: (month: Month) =>
      capitalizeText(formatDayAs(getFirstDay(month), 'monthWithYear')),

    /** "January", for use in a sentence, with the year only for a distant month. */
    formatMonthName(month: Month) {
      const distance = differenceInCalendarMonths(
        toLocalDate(today),
        toLocalDate(getFirstDay(month)),
      );
      const isNearby = Math.abs(distance) <= MAX_NEARBY_MONTH_DISTANCE;
      return formatDayAs(getFirstDay(month), isNearby ? 'month' : 'monthWithYear');
    },

    /** "Jan" */
    formatShortMonth: (month: Month) =>
      capitalizeText(formatPattern(toLocalDate(getFirstDay(month)), 'LLL')),

    /** "J" */
    formatMonthInitial: (month: Month) =>
      formatPattern(toLocalDate(getFirstDay(month)), 'LLLLL').toUpperCase(),

    /** "Sunday" for `weekday` 0. */
    formatWeekday: (weekday: number) =>
      capitalizeText(formatPattern(addDays(toLocalDate(REFERENCE_SUNDAY), weekday), 'cccc')),

    /** "Fri" */
    formatShortWeekday: (day: Day) => capitalizeText(formatPattern(toLocalDate(day), 'ccc')),

    /** "9:00 PM" for "21:00". */
    formatTime(time: string) {
      const { hour, minute } = parseTimeOfDay(time);
      return formatPattern(new Date(toLocalDate(REFERENCE_SUNDAY).setHours(hour, minute)), 'p');
    },

    formatTimestamp: (date: Date) =>
      `${formatPattern(date, datePatterns.dayWithYear)} · ${formatPattern(date, 'p')}`,
  };
}

export type DateFormats = ReturnType<typeof createDateFormats>;
