import { foldForSearch } from './text';

export type DecimalCount = 0 | 2;

type Currency = {
  symbol: string;
  /** Decimals in daily use, which for IDR and HUF differs from ISO 4217. */
  decimals: DecimalCount;
  /** A local spelling that the amount parser accepts besides `symbol`. */
  localSymbol?: string;
  /** A spelling that Intl prints in another country's locale, which the parser also accepts. */
  foreignSymbol?: string;
};

const CURRENCIES = {
  EUR: { symbol: '€', decimals: 2 },
  USD: { symbol: '$', decimals: 2 },
  GBP: { symbol: '£', decimals: 2 },
  JPY: { symbol: '¥', decimals: 0, localSymbol: '円' },
  CHF: { symbol: 'CHF', decimals: 2, localSymbol: 'Fr.' },
  CAD: { symbol: '$', decimals: 2, foreignSymbol: 'C$' },
  AUD: { symbol: '$', decimals: 2, localSymbol: 'A$' },
  NZD: { symbol: '$', decimals: 2 },
  CNY: { symbol: '¥', decimals: 2, localSymbol: '元' },
  HKD: { symbol: '$', decimals: 2 },
  SGD: { symbol: '$', decimals: 2, localSymbol: 'S$' },
  KRW: { symbol: '₩', decimals: 0, localSymbol: '원' },
  INR: { symbol: '₹', decimals: 2, localSymbol: 'Rs.', foreignSymbol: 'Rs' },
  IDR: { symbol: 'Rp', decimals: 0, localSymbol: 'Rp.' },
  THB: { symbol: '฿', decimals: 2 },
  PHP: { symbol: '₱', decimals: 2 },
  SEK: { symbol: 'kr', decimals: 2, localSymbol: 'kr.' },
  NOK: { symbol: 'kr', decimals: 2, localSymbol: 'kr.', foreignSymbol: 'Nkr' },
  DKK: { symbol: 'kr', decimals: 2, localSymbol: 'kr.', foreignSymbol: 'Dkr' },
  PLN: { symbol: 'zł', decimals: 2 },
  CZK: { symbol: 'Kč', decimals: 2 },
  HUF: { symbol: 'Ft', decimals: 0 },
  RON: { symbol: 'lei', decimals: 2 },
  TRY: { symbol: '₺', decimals: 2, localSymbol: 'TL' },
  BRL: { symbol: 'R$', decimals: 2 },
  MXN: { symbol: '$', decimals: 2 },
  ZAR: { symbol: 'R', decimals: 2 },
} satisfies Record<string, Currency>;

export type CurrencyCode = keyof typeof CURRENCIES;

export const CURRENCY_CODES = Object.keys(CURRENCIES) as CurrencyCode[];

export function getCurrency(code: CurrencyCode): Currency {
  return CURRENCIES[code];
}

export function isCurrencyCode(text: string): text is CurrencyCode {
  return Object.hasOwn(CURRENCIES, text);
}

type SearchOptions = { deviceCode: string | null; getName: (code: CurrencyCode) => string };

/** Matches `searchText` against code, symbol and name. The device's currency comes first. */
export function searchCurrencies(
  searchText: string,
  { deviceCode, getName }: SearchOptions,
): CurrencyCode[] {
  const foldedText = foldForSearch(searchText).trim();
  const matches = CURRENCY_CODES.filter((code) =>
    [code, getCurrency(code).symbol, getName(code)].some((text) =>
      foldForSearch(text).includes(foldedText),
    ),
  );
  return [
    ...matches.filter((code) => code === deviceCode),
    ...matches.filter((code) => code !== deviceCode),
  ];
}
