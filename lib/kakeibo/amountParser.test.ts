import fc from 'fast-check';

import { parseAmount } from './amountParser';
import { CURRENCY_CODES, getCurrency } from './currencies';
import { createMoneyFormatter, formatPlainAmount } from './money';

const LOCALES = [
  ...['en-US', 'en-GB', 'en-AU', 'en-CA', 'en-IN', 'en-ZA', 'it-IT', 'de-DE', 'de-AT', 'de-CH'],
  ...['fr-FR', 'fr-CA', 'fr-CH', 'es-ES', 'es-MX', 'pt-BR', 'nl-NL', 'sv-SE', 'nb-NO', 'da-DK'],
  ...['pl-PL', 'cs-CZ', 'hu-HU', 'ro-RO', 'tr-TR', 'ja-JP', 'ko-KR', 'zh-CN', 'th-TH', 'id-ID'],
];

function createRules({ currencyCode = 'EUR', locale = 'en-US', storedDecimals, ...bounds } = {}) {
  return {
    denomination: {
      currencyCode,
      storedDecimals: storedDecimals ?? getCurrency(currencyCode).decimals,
    },
    groupingSeparator: new Intl.NumberFormat(locale).format(10_000).replace(/\d/g, ''),
    ...bounds,
  };
}

/** Returns the amount in minor units, or the name of the issue. */
function readAmount(text, options) {
  const result = parseAmount(text, createRules(options));
  return result.ok ? result.amountMinor : result.issue;
}

function readInEveryLocale(text, options) {
  return [...new Set(LOCALES.map((locale) => readAmount(text, { ...options, locale })))];
}

describe('in every locale', () => {
  test.each([
    ['7,40', 740],
    ['0,99', 99],
    ['3,5', 350],
    ['3.5', 350],
    [',5', 50],
    ['1.15', 115],
    ['1.234,56', 123_456],
    ['1,234.56', 123_456],
    ['1 234,56', 123_456],
    ['1’234.56', 123_456],
    ['1.234.567', 123_456_700],
    ['12,34,567.89', 123_456_789],
    ['１２．５０', 1250],
    [' € 12,50 ', 1250],
    ['12,50\u00A0EUR', 1250],
    ['\u200F45.50\u00A0\u200F€', 4550],
    ['9999999.99', 999_999_999],
    ['12,50 + 3,20 − 1', 1470],
    ['0.1+0.2', 30],
  ])('reads "%s" in EUR as %i', (text, expected) => {
    expect(readInEveryLocale(text)).toEqual([expected]);
  });

  test.each([
    [' ', 'empty'],
    ['12abc', 'malformed'],
    ['1e9', 'malformed'],
    ['Infinity', 'malformed'],
    ['12..50', 'malformed'],
    ['12 50', 'malformed'],
    ['1,2,3', 'malformed'],
    ['1,234,56', 'malformed'],
    ['12,34.56', 'malformed'],
    ['01,234.56', 'malformed'],
    ['1€2', 'malformed'],
    ['5k€', 'malformed'],
    ['€', 'malformed'],
    ['5 +', 'malformed'],
    ['5 - - 1', 'malformed'],
    ['-5', 'negative'],
    ['1 - 2', 'negative'],
    ['0', 'zero'],
    ['0.001', 'tooManyDecimals'],
    ['0,500', 'tooManyDecimals'],
    ['1234,567', 'tooManyDecimals'],
    ['10000000.00', 'tooLarge'],
    ['9999999.99 + 0.01', 'tooLarge'],
    ['9'.repeat(30), 'tooLarge'],
  ])('rejects "%s" in EUR as %s', (text, expected) => {
    expect(readInEveryLocale(text)).toEqual([expected]);
  });

  test.each([
    ['1200', 1200],
    ['1,200', 1200],
    ['1.200', 1200],
    ['１，２００円', 1200],
    ['999999999', 999_999_999],
    ['1000000000', 'tooLarge'],
    ['12.5', 'tooManyDecimals'],
  ])('reads "%s" in JPY as %s', (text, expected) => {
    expect(readInEveryLocale(text, { currencyCode: 'JPY' })).toEqual([expected]);
  });
});

describe('a single separator before three digits', () => {
  test.each([
    ['2,000', 'en-US', 200_000],
    ['1.850', 'it-IT', 185_000],
    ['2,000', 'it-IT', 'tooManyDecimals'],
    ['1.850', 'en-US', 'tooManyDecimals'],
    ['1.850', 'fr-FR', 'tooManyDecimals'],
  ])('"%s" in %s is %s', (text, locale, expected) => {
    expect(readAmount(text, { locale })).toBe(expected);
  });
});

describe('bounds', () => {
  test.each(['0', '-0', '5 - 5'])('allowZero reads "%s" as positive zero', (text) => {
    expect(readAmount(text, { allowZero: true })).toBe(0);
  });

  test.each(['-12.50', '−12,50', '-€12.50', '€ -12,50'])('allowNegative reads "%s"', (text) => {
    expect(readAmount(text, { allowNegative: true })).toBe(-1250);
  });

  test('the cap is in the minor units of the currency, whatever storedDecimals is', () => {
    const options = { currencyCode: 'JPY', storedDecimals: 2 };

    expect(readAmount('999999999', options)).toBe(99_999_999_900);
    expect(readAmount('1000000000', options)).toBe('tooLarge');
  });

  test('an amount that the record already holds may exceed the cap', () => {
    expect(readAmount('20000000', { existingAmountsMinor: [2_000_000_000] })).toBe(2_000_000_000);
  });

  test('a fraction is accepted in JPY while the journal stores decimals', () => {
    expect(readAmount('45.50', { currencyCode: 'JPY', storedDecimals: 2 })).toBe(4550);
  });
});

describe('round trip', () => {
  const amountArbitrary = fc.oneof(
    fc.integer({ min: 1, max: 999 }),
    fc.integer({ min: 1000, max: 999_999 }),
    fc.integer({ min: 1, max: 999_999 }).map((faceValue) => faceValue * 100),
    fc.integer({ min: 1, max: 999_999_999 }),
  );
  const denominations = CURRENCY_CODES.flatMap((currencyCode) =>
    [...new Set([getCurrency(currencyCode).decimals, 2])].map((storedDecimals) => ({
      currencyCode,
      storedDecimals,
    })),
  );

  test.each(LOCALES)('every currency as displayed in %s reads back', (locale) => {
    const formats = denominations.map((denomination) => ({
      formatMoney: createMoneyFormatter(denomination, locale),
      rules: createRules({ ...denomination, locale }),
    }));

    fc.assert(
      fc.property(amountArbitrary, (amountMinor) => {
        const misreadTexts = formats.flatMap(({ formatMoney, rules }) => {
          const text = formatMoney(amountMinor);
          return parseAmount(text, rules).amountMinor === amountMinor ? [] : [text];
        });
        expect(misreadTexts).toEqual([]);
      }),
      { numRuns: 30 },
    );
  });

  test('the prefilled text of an amount field reads back', () => {
    fc.assert(
      fc.property(
        amountArbitrary,
        fc.constantFrom(...denominations),
        fc.constantFrom(...LOCALES),
        fc.constantFrom('.', ','),
        (amountMinor, denomination, locale, decimalSeparator) => {
          const text = formatPlainAmount(amountMinor, denomination, decimalSeparator);
          expect(readAmount(text, { ...denomination, locale })).toBe(amountMinor);
        },
      ),
      { numRuns: 500 },
    );
  });
});
