import { CURRENCY_CODES, getCurrency, searchCurrencies } from './currencies';

test('lists the 27 supported currencies', () => {
  expect(CURRENCY_CODES.join(' ')).toBe(
    'EUR USD GBP JPY CHF CAD AUD NZD CNY HKD SGD KRW INR IDR ' +
      'THB PHP SEK NOK DKK PLN CZK HUF RON TRY BRL MXN ZAR',
  );
});

test('only JPY, KRW, IDR and HUF have no decimals', () => {
  const codes = CURRENCY_CODES.filter((code) => getCurrency(code).decimals === 0);

  expect(codes).toEqual(['JPY', 'KRW', 'IDR', 'HUF']);
});

describe('searchCurrencies', () => {
  const getName = (code) => (code === 'PLN' ? 'Złoty polacco' : '');

  test.each([
    ['code', ' jpy ', 'JPY'],
    ['symbol', '£', 'GBP'],
    ['translated name', 'zloty', 'PLN'],
  ])('matches by %s', (_field, searchText, expected) => {
    expect(searchCurrencies(searchText, { deviceCode: 'EUR', getName })).toEqual([expected]);
  });

  test('lists the device currency first, once', () => {
    const codes = searchCurrencies('', { deviceCode: 'SEK', getName });

    expect(codes[0]).toBe('SEK');
    expect(codes).toHaveLength(27);
  });
});
