import { getLanguage, type LanguageCode } from '.';
import { createDateFormats, type DateFormats } from './dateFormats';

const TODAY = '2027-01-08';

function createFormats(code: LanguageCode): DateFormats {
  return createDateFormats(getLanguage(code), TODAY);
}

test.each<[LanguageCode, string]>([
  ['en', 'Jan 8, 2027'],
  ['it', '8 gen 2027'],
  ['es', '8 ene 2027'],
  ['fr', '8 janv. 2027'],
  ['de', '8. Jan. 2027'],
  ['ja', '2027年1月8日'],
])('formatDay includes the year (%s)', (code, expected) => {
  expect(createFormats(code).formatDay('2027-01-08')).toBe(expected);
});

test.each<[LanguageCode, string]>([
  ['en', 'Fri, Jan 8'],
  ['it', 'Ven 8 gen'],
  ['es', 'Vie, 8 ene'],
  ['fr', 'Ven. 8 janv.'],
  ['de', 'Fr., 8. Jan.'],
  ['ja', '1月8日(金)'],
])('formatDayWithWeekday omits the current year (%s)', (code, expected) => {
  expect(createFormats(code).formatDayWithWeekday('2027-01-08')).toBe(expected);
});

test.each<[LanguageCode, string]>([
  ['en', 'Thu, Dec 31, 2026'],
  ['it', 'Gio 31 dic 2026'],
  ['es', 'Jue, 31 dic 2026'],
  ['fr', 'Jeu. 31 déc. 2026'],
  ['de', 'Do., 31. Dez. 2026'],
  ['ja', '2026年12月31日(木)'],
])('formatDayWithWeekday includes any other year (%s)', (code, expected) => {
  expect(createFormats(code).formatDayWithWeekday('2026-12-31')).toBe(expected);
});

test.each<[LanguageCode, string]>([
  ['en', 'Jan 4 – Jan 10, 2027'],
  ['it', '4 gen – 10 gen 2027'],
  ['es', '4 ene – 10 ene 2027'],
  ['fr', '4 janv. – 10 janv. 2027'],
  ['de', '4. Jan. – 10. Jan. 2027'],
  ['ja', '2027年1月4日 – 1月10日'],
])('formatDateRange states a shared year once (%s)', (code, expected) => {
  expect(createFormats(code).formatDateRange({ from: '2027-01-04', to: '2027-01-10' })).toBe(
    expected,
  );
});

test.each<[LanguageCode, string]>([
  ['en', 'Dec 28, 2026 – Jan 3, 2027'],
  ['it', '28 dic 2026 – 3 gen 2027'],
  ['es', '28 dic 2026 – 3 ene 2027'],
  ['fr', '28 déc. 2026 – 3 janv. 2027'],
  ['de', '28. Dez. 2026 – 3. Jan. 2027'],
  ['ja', '2026年12月28日 – 2027年1月3日'],
])('formatDateRange states both years when they differ (%s)', (code, expected) => {
  expect(createFormats(code).formatDateRange({ from: '2026-12-28', to: '2027-01-03' })).toBe(
    expected,
  );
});

test.each<[LanguageCode, string]>([
  ['en', 'January 2027'],
  ['it', 'Gennaio 2027'],
  ['es', 'Enero de 2027'],
  ['fr', 'Janvier 2027'],
  ['de', 'Januar 2027'],
  ['ja', '2027年1月'],
])('formatMonthTitle gives the month and year as a heading (%s)', (code, expected) => {
  expect(createFormats(code).formatMonthTitle('2027-01')).toBe(expected);
});

test.each<[LanguageCode, string]>([
  ['en', 'December'],
  ['it', 'dicembre'],
  ['es', 'diciembre'],
  ['fr', 'décembre'],
  ['de', 'Dezember'],
  ['ja', '12月'],
])('formatMonthName uses mid-sentence capitalization (%s)', (code, expected) => {
  expect(createFormats(code).formatMonthName('2026-12')).toBe(expected);
});

test.each<[LanguageCode, string]>([
  ['en', 'Sunday'],
  ['it', 'Domenica'],
  ['es', 'Domingo'],
  ['fr', 'Dimanche'],
  ['de', 'Sonntag'],
  ['ja', '日曜日'],
])('formatWeekday maps index 0 to Sunday (%s)', (code, expected) => {
  expect(createFormats(code).formatWeekday(0)).toBe(expected);
});

test.each<[LanguageCode, string]>([
  ['en', '9:05 PM'],
  ['it', '21:05'],
  ['es', '21:05'],
  ['fr', '21:05'],
  ['de', '21:05'],
  ['ja', '21:05'],
])('formatTime uses the hour cycle of the language (%s)', (code, expected) => {
  expect(createFormats(code).formatTime('21:05')).toBe(expected);
});

test('formatDateRange formats a one-day range as a single date', () => {
  expect(createFormats('en').formatDateRange({ from: TODAY, to: TODAY })).toBe('Jan 8, 2027');
});

test.each([
  ['2026-07', 'July 2026'],
  ['2026-08', 'August'],
  ['2027-06', 'June'],
  ['2027-07', 'July 2027'],
])('formatMonthName adds the year only beyond five months from today (%s)', (month, expected) => {
  expect(createFormats('en').formatMonthName(month)).toBe(expected);
});
