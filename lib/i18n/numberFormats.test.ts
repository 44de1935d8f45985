import type { Denomination } from '@/lib/kakeibo/money';

import { AMOUNT_MASK, createNumberFormats, getNumberLocale } from './numberFormats';

const EUR: Denomination = { currencyCode: 'EUR', storedDecimals: 2 };
const JPY: Denomination = { currencyCode: 'JPY', storedDecimals: 0 };
const US_LOCALE = { tag: 'en-US', decimalSeparator: '.', groupingSeparator: ',' };
const GERMAN_LOCALE = { tag: 'de-DE', decimalSeparator: ',', groupingSeparator: '.' };

const formats = createNumberFormats(EUR, US_LOCALE, false);

describe('getNumberLocale', () => {
  test('combines the device language with its region and separators', () => {
    const deviceLocale = {
      languageCode: 'en',
      regionCode: 'DE',
      decimalSeparator: ',',
      digitGroupingSeparator: '.',
    };
    expect(getNumberLocale(deviceLocale)).toEqual({
      tag: 'en-DE',
      decimalSeparator: ',',
      groupingSeparator: '.',
    });
  });

  test('falls back to English when every device field is null', () => {
    const deviceLocale = {
      languageCode: null,
      regionCode: null,
      decimalSeparator: null,
      digitGroupingSeparator: null,
    };
    expect(getNumberLocale(deviceLocale)).toEqual({
      tag: 'en',
      decimalSeparator: '.',
      groupingSeparator: ',',
    });
  });
});

describe('with a German device locale', () => {
  const germanFormats = createNumberFormats(EUR, GERMAN_LOCALE, false);

  test.each([
    ['formatMoney', 123_450, '1.234,50\u00a0€'],
    ['formatAmountInput', 123_450, '1234,50'],
    ['formatCompactAmount', 1_250_000, '12,5k'],
    ['formatInteger', 12_345, '12.345'],
    ['formatPercent', 50, '50\u00a0%'],
  ] as const)('%s(%d) returns %s', (formatterName, value, expected) => {
    expect(germanFormats[formatterName](value)).toBe(expected);
  });
});

describe('signs', () => {
  test.each([
    [5000, '+€50.00'],
    [-5000, '-€50.00'],
    [0, '€0.00'],
  ])('formatMoneyChange(%d) returns %s', (amountMinor, expected) => {
    expect(formats.formatMoneyChange(amountMinor)).toBe(expected);
  });

  test('formatMoney omits the sign of negative zero', () => {
    expect(formats.formatMoney(-0)).toBe('€0.00');
  });

  test.each([
    [50, '+50%'],
    [0.5, '+1%'],
    [-100, '-100%'],
  ])('formatPercentChange(%d) returns %s', (percent, expected) => {
    expect(formats.formatPercentChange(percent)).toBe(expected);
  });

  test.each([-0.4, 0, 0.4])('formatPercentChange(%d) returns an unsigned zero', (percent) => {
    expect(formats.formatPercentChange(percent)).toBe('0%');
  });
});

describe('formatCompactAmount', () => {
  test.each([
    [0, '0'],
    [1, '0.01'],
    [99, '0.99'],
    [100, '1'],
    [4550, '46'],
    [999_949, '9,999'],
    [999_950, '10k'],
    [1_250_000, '12.5k'],
    [99_949_999, '999k'],
    [99_950_000, '1M'],
    [99_949_999_999, '999M'],
    [99_950_000_000, '1G'],
  ])('formats %d cents as %s', (amountMinor, expected) => {
    expect(formats.formatCompactAmount(amountMinor)).toBe(expected);
  });

  test('treats minor units as whole units when storedDecimals is 0', () => {
    expect(createNumberFormats(JPY, US_LOCALE, false).formatCompactAmount(4550)).toBe('4,550');
  });
});

describe('masking', () => {
  const maskedFormats = createNumberFormats(EUR, US_LOCALE, true);

  test.each(['formatMoney', 'formatMoneyChange', 'formatCompactAmount'] as const)(
    '%s returns the mask when amounts are hidden',
    (formatterName) => {
      expect(maskedFormats[formatterName](4550)).toBe(AMOUNT_MASK);
    },
  );

  test('maskAmountText returns the mask only when amounts are hidden', () => {
    expect(maskedFormats.maskAmountText('45.50')).toBe(AMOUNT_MASK);
    expect(formats.maskAmountText('45.50')).toBe('45.50');
  });

  test.each([
    ['formatVisibleMoney', '€45.50'],
    ['formatAmountInput', '45.50'],
  ] as const)('%s, which input fields use, is not masked', (formatterName, expected) => {
    expect(maskedFormats[formatterName](4550)).toBe(expected);
  });
});
