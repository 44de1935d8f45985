import { createMoneyFormatter, formatPlainAmount } from './money';

const EURO = { currencyCode: 'EUR', storedDecimals: 2 };
const YEN = { currencyCode: 'JPY', storedDecimals: 0 };
const YEN_WITH_DECIMALS = { currencyCode: 'JPY', storedDecimals: 2 };

test.each([
  ['€754.50', 75_450, EURO, 'en-US'],
  ['12.345,67\u00A0€', 1_234_567, EURO, 'it-IT'],
  ['-€0.01', -1, EURO, 'en-US'],
  ['€0.00', -0, EURO, 'en-US'],
  ['¥1,200', 1200, YEN, 'en-US'],
  ['¥45.50', 4550, YEN_WITH_DECIMALS, 'en-US'],
  ['¥12', 1200, YEN_WITH_DECIMALS, 'en-US'],
  ['₹12,34,567.00', 123_456_700, { currencyCode: 'INR', storedDecimals: 2 }, 'en-IN'],
])('createMoneyFormatter gives %s', (expected, amountMinor, denomination, locale) => {
  expect(createMoneyFormatter(denomination, locale)(amountMinor)).toBe(expected);
});

test.each([
  ['1234.50', 123_450, EURO],
  ['0.05', 5, EURO],
  ['-0.05', -5, EURO],
  ['0.00', -0, EURO],
  ['1200', 1200, YEN],
  ['12', 1200, YEN_WITH_DECIMALS],
  ['45.50', 4550, YEN_WITH_DECIMALS],
])('formatPlainAmount gives %s', (expected, amountMinor, denomination) => {
  expect(formatPlainAmount(amountMinor, denomination)).toBe(expected);
});
