import { getCurrency, type CurrencyCode, type DecimalCount } from './currencies';
import { assertInput } from './errors';

/** The unit of every `…Minor` integer in a journal: 10^-storedDecimals of the currency. */
export type Denomination = {
  currencyCode: CurrencyCode;
  /** The currency's own decimals, or 2 while amounts entered in another currency need them. */
  storedDecimals: DecimalCount;
};

/** The cap on a new amount, in the currency's own minor units. */
const MAX_NEW_AMOUNT = 999_999_999;

/** The ratio between units of 0 and of 2 stored decimals. */
export const RESCALE_FACTOR = 100;

/** The largest amount a currency change can produce. */
export const MAX_STORED_AMOUNT_MINOR = MAX_NEW_AMOUNT * RESCALE_FACTOR;

export function rescaleAmount(
  amountMinor: number,
  sourceDecimals: DecimalCount,
  targetDecimals: DecimalCount,
): number {
  if (sourceDecimals === targetDecimals) return amountMinor;
  return targetDecimals === 0 ? amountMinor / RESCALE_FACTOR : amountMinor * RESCALE_FACTOR;
}

export function getMaxNewAmountMinor({ currencyCode, storedDecimals }: Denomination): number {
  return MAX_NEW_AMOUNT * 10 ** (storedDecimals - getCurrency(currencyCode).decimals);
}

export type AmountBounds = {
  denomination: Denomination;
  allowZero?: boolean;
  allowNegative?: boolean;
  /** Amounts the edited record already holds. The cap does not apply to them. */
  existingAmountsMinor?: readonly number[];
};

export type AmountBoundsIssue = 'zero' | 'negative' | 'tooLarge';

export function findAmountBoundsIssue(
  amountMinor: number,
  bounds: AmountBounds,
): AmountBoundsIssue | null {
  if (amountMinor === 0 && !bounds.allowZero) return 'zero';
  if (amountMinor < 0 && !bounds.allowNegative) return 'negative';
  if (bounds.existingAmountsMinor?.includes(amountMinor)) return null;
  return Math.abs(amountMinor) > getMaxNewAmountMinor(bounds.denomination) ? 'tooLarge' : null;
}

/** Returns `amountMinor`, or throws `invalidInput`. */
export function validateAmount(
  fieldName: string,
  amountMinor: number,
  bounds: AmountBounds,
): number {
  assertInput(Number.isSafeInteger(amountMinor), `${fieldName} ${amountMinor} is not an integer`);
  const issue = findAmountBoundsIssue(amountMinor, bounds);
  assertInput(issue === null, `${fieldName} ${amountMinor} is out of bounds: ${issue}`);
  return amountMinor;
}

export function sumAmounts(amountsMinor: readonly number[]): number {
  return amountsMinor.reduce((total, amountMinor) => total + amountMinor, 0);
}

/** A currency with no decimals shows them only on an amount that has a fraction. */
function getDisplayDecimals(amountMinor: number, denomination: Denomination): DecimalCount {
  const hasFraction = amountMinor % 10 ** denomination.storedDecimals !== 0;
  return hasFraction
    ? denomination.storedDecimals
    : getCurrency(denomination.currencyCode).decimals;
}

/** Formats without symbol or grouping, for input fields and CSV: "1234.50". */
export function formatPlainAmount(
  amountMinor: number,
  denomination: Denomination,
  decimalSeparator = '.',
): string {
  const scale = 10 ** denomination.storedDecimals;
  const magnitude = Math.abs(amountMinor);
  const integerPart = `${amountMinor < 0 ? '-' : ''}${Math.floor(magnitude / scale)}`;
  const decimals = getDisplayDecimals(amountMinor, denomination);
  if (decimals === 0) return integerPart;
  return integerPart + decimalSeparator + String(magnitude % scale).padStart(decimals, '0');
}

/** Returns a reusable formatter, because constructing Intl.NumberFormat is slow on Android. */
export function createMoneyFormatter(
  denomination: Denomination,
  locale: string,
): (amountMinor: number) => string {
  const { currencyCode, storedDecimals } = denomination;
  const numberFormats: Partial<Record<DecimalCount, Intl.NumberFormat>> = {};

  return function formatMoney(amountMinor) {
    const decimals = getDisplayDecimals(amountMinor, denomination);
    numberFormats[decimals] ??= new Intl.NumberFormat(locale, {
      style: 'currency',
      currency: currencyCode,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    // The explicit 0 prevents "-0.00".
    const faceValue = amountMinor === 0 ? 0 : amountMinor / 10 ** storedDecimals;
    // Intl prints the ISO code when the locale has no symbol for the currency.
    return numberFormats[decimals]
      .format(faceValue)
      .replace(currencyCode, () => getCurrency(currencyCode).symbol);
  };
}
