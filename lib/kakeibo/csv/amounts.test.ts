import { parseMagnitude, splitAmountCell } from './amounts';

const EUR = { currencyCode: 'EUR', storedDecimals: 2 };
const JPY = { currencyCode: 'JPY', storedDecimals: 0 };

describe('splitAmountCell', () => {
  test.each(['-5', '−5', '5-', '(5)', '-€5', '€-5', '(5 EUR)', '▲5', '5 DR'])(
    'reads %s as negative',
    (text) => {
      expect(splitAmountCell(text)).toMatchObject({ numberText: '5', isNegative: true });
    },
  );

  test.each(['5', '+5', '5 €', '5 euro', '\\5', 'Fr.5', '５円', '5 CR'])(
    'reads %s as positive',
    (text) => {
      expect(splitAmountCell(text)).toMatchObject({ numberText: '5', isNegative: false });
    },
  );

  test.each(['12,-', '12,– €', '12,--'])('reads the dash in %s as zero cents', (text) => {
    expect(splitAmountCell(text)).toMatchObject({ numberText: '12,00', isNegative: false });
  });

  test.each(['12abc', '1e9', '--5', '(5', '5-3', '5%', '5k'])('rejects %s', (text) => {
    expect(splitAmountCell(text)).toBeNull();
  });
});

describe('parseMagnitude', () => {
  test.each([
    ['1.234,56', '.', 123456],
    ["1'234.56", ',', 123456],
    ['1,23,456', '.', 12345600],
    ['9.50000000', '.', 950],
    ['1.500', '.', 150],
    ['1.500', ',', 150000],
    ['1.234', '.', 'tooManyDecimals'],
    ['12..50', '.', 'invalidAmount'],
    ['12 50', '.', 'invalidAmount'],
  ])('reads %s in a column with decimal separator "%s" as %s', (text, separator, expected) => {
    expect(parseMagnitude(text, separator, EUR)).toBe(expected);
  });

  test.each([
    ['1.25E6', 125_000_000],
    ['4.550000e+01', 4550],
    ['5.0E-2', 5],
  ])('reads the scientific notation %s as %s', (text, expected) => {
    expect(parseMagnitude(splitAmountCell(text).numberText, ',', EUR)).toBe(expected);
  });

  test.each([
    ['0.30000000000000004', 30, EUR],
    ['12.499999999999998', 1250, EUR],
    ['0.0999999999999943', 10, EUR],
    ['1.999,9999999999998', 200_000, EUR],
    ['1100.0000000000002', 1100, JPY],
  ])('removes the floating-point error from %s to read %s', (text, expected, denomination) => {
    expect(parseMagnitude(text, '.', denomination)).toBe(expected);
  });

  test.each(['12.505', '12.504999999999999', '3.3333333333333335', '12.500000001'])(
    'does not round %s',
    (text) => {
      expect(parseMagnitude(text, '.', EUR)).toBe('tooManyDecimals');
    },
  );

  test('does not read a fraction as grouping in a currency with no decimals', () => {
    expect(parseMagnitude('1.234', '.', JPY)).toBe('tooManyDecimals');
  });
});
