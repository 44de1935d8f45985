import { isValidDay, type Day } from '../calendar';
import { foldForSearch } from '../text';
import { forEachInBatches } from './batches';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

// Folded English, Italian, Spanish, French, German and Dutch names, January first.
const MONTH_NAMES = [
  'january gennaio enero janvier januari',
  'february febbraio febrero fevrier februari',
  'march marzo mars maart mrt mrz',
  'aprile abril avril',
  'maggio mayo mai mei',
  'june giugno junio juin',
  'july luglio julio juillet',
  'augustus agosto aout',
  'september settembre septiembre septembre',
  'october ottobre octubre octobre oktober',
  'november novembre noviembre',
  'december dicembre diciembre decembre dezember',
].map((names) => names.split(' '));

const TIME_SUFFIX =
  /(?:T|,? +(?:at )?)\d{1,2}:\d{2}(?::\d{2}(?:\.\d+)?)?\s*(?:[ap]\.?\s?m\.?)? *(?:Z|UTC|GMT)?(?:[+-]\d{2}(?::?\d{2})?)?$/i;
// Requires a four-digit year before it, because "10.30" could be part of a date.
const DOTTED_TIME_SUFFIX = /(\D\d{4}) +\d{1,2}\.\d{2}(?:\.\d{2})?$/;
// Matched by position before a complete date, because "mar" is both a weekday and a month.
const WEEKDAY_PREFIX = /^[a-z]+\.?,? +(?=\d+([-/.]) ?\w+\1 ?\d|\d+\S* [a-z]|[a-z])/;
const WEEKDAY_SUFFIX = / *(?:\(\D+\)|\D曜日?)$/;
const ORDINAL_SUFFIX = /(\d)(?:st|nd|rd|th|er)\b/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
const PART_SEPARATOR = / (?:de|of) |[-/.,\s年月日]+/;
const TWO_DIGIT_YEAR_PIVOT = 70;

/** The time and its offset are dropped, not applied: the day stays as the file spells it. */
export function stripTime(text: string): string {
  return text.replace(TIME_SUFFIX, '').replace(DOTTED_TIME_SUFFIX, '$1');
}

/** Accepts a full name, or an unambiguous prefix of at least three letters. */
function findMonthNumber(word: string): string | null {
  if (!/^[a-z]{3,}$/.test(word)) return null;
  const monthNumbers = MONTH_NAMES.flatMap((names, index) =>
    names.some((name) => name.startsWith(word)) ? [index + 1] : [],
  );
  return monthNumbers.length === 1 ? String(monthNumbers[0]) : null;
}

function buildDay(year: string, month: string, dayOfMonth: string): Day | null {
  const century = Number(year) < TWO_DIGIT_YEAR_PIVOT ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  const day = `${fullYear}-${month.padStart(2, '0')}-${dayOfMonth.padStart(2, '0')}`;
  return isValidDay(day) ? day : null;
}

/** `order` applies only where neither a leading four-digit year nor a month name settles it. */
export function parseDateCell(text: string, order: DateOrder): Day | null {
  if (isValidDay(text)) return text;
  const parts = foldForSearch(stripTime(text))
    .replace(WEEKDAY_PREFIX, '')
    .replace(WEEKDAY_SUFFIX, '')
    .replace(ORDINAL_SUFFIX, '$1')
    .replace(COMPACT_DATE, '$1-$2-$3')
    .split(PART_SEPARATOR)
    .filter((part) => part !== '');
  if (parts.length !== 3) return null;

  const [first = '', second = '', third = ''] = parts;
  const leadingMonth = findMonthNumber(first);
  const middleMonth = findMonthNumber(second);
  if (leadingMonth) return buildDay(third, leadingMonth, second);
  if (first.length === 4) return buildDay(first, middleMonth ?? second, third);
  if (middleMonth) return buildDay(third, middleMonth, first);

  switch (order) {
    case 'dayFirst':
      return buildDay(third, second, first);
    case 'monthFirst':
      return buildDay(third, first, second);
    case 'yearFirst':
      return buildDay(first, second, third);
  }
}

export function isDateCell(text: string): boolean {
  return /\d/.test(text) && DATE_ORDERS.some((order) => parseDateCell(text, order) !== null);
}

export type DateOrderEvidence = {
  /** The orders that the column leaves possible. */
  orders: DateOrder[];
  /** A date on which those orders disagree; null when any of them gives the same days. */
  ambiguousText: string | null;
};

/** Rules out an order only when another one parses every date that it parses, and more. */
export async function inferDateOrder(texts: readonly string[]): Promise<DateOrderEvidence> {
  const dates: { text: string; days: Map<DateOrder, Day | null> }[] = [];
  await forEachInBatches(texts, (text) => {
    // An ISO date reads the same in every order, so it is no evidence.
    if (isValidDay(text)) return;
    const days = new Map(DATE_ORDERS.map((order) => [order, parseDateCell(text, order)]));
    dates.push({ text, days });
  });

  const coversOrder = (order: DateOrder, other: DateOrder) =>
    dates.every(({ days }) => days.get(order) !== null || days.get(other) === null);
  const orders = DATE_ORDERS.filter(
    (order) =>
      !DATE_ORDERS.some((other) => coversOrder(other, order) && !coversOrder(order, other)),
  );
  const ambiguousDate = dates.find(
    ({ days }) => new Set(orders.map((order) => days.get(order))).size > 1,
  );
  return { orders, ambiguousText: ambiguousDate?.text ?? null };
}
