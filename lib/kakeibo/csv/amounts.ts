import { normalizeAmountText, parseUnsignedAmount } from '../amountParser';
import { CURRENCY_CODES, getCurrency, type CurrencyCode } from '../currencies';
import type { Denomination } from '../money';

export const DECIMAL_SEPARATORS = ['.', ','] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

export type AmountCell = {
  text: string;
  /** Digits and separators only. */
  numberText: string;
  isNegative: boolean;
  /** The symbol or code beside the number; empty if there is none. */
  currencyLabel: string;
};

export type MagnitudeIssue = 'invalidAmount' | 'tooManyDecimals' | 'amountTooLarge';

const PLAIN_NUMBER = /^-?\d+(?:[.,]\d+)?$/;
const SCIENTIFIC_NUMBER = /^(-?)(\d)[.,](\d+)e([+-]?\d{1,2})$/i;
// A dot after a letter belongs to the symbol ("Fr.5"), not to the number (".5").
const AMOUNT_PARTS = /^((?:[a-z]\.|[^\d.,])*)([.,]?\d(?:[\d., ']*\d)?)(\D*)$/i;
const SIGN_MARKS = /[-+()▲△]|\b[CD]R\b/gi;
const NEGATIVE_SIGNS = ['-', '()', '▲', '△', 'DR'];
const POSITIVE_SIGNS = ['', '+', 'CR'];
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
// In "12,-" the dash stands for zero cents and is not a sign.
const DASH_FRACTION = /(\d[.,])-{1,2}(?!\d)/;
// A double is exact to 15 significant digits, so its error appears only in a number that long.
const MIN_FLOAT_DIGIT_COUNT = 15;
// Excess decimals that put a number within a millionth of a minor unit of a valid amount.
const FLOAT_ERROR_DIGITS = /^(?:0{6}|9{6})/;

const CURRENCY_NAMES: Partial<Record<CurrencyCode, string[]>> = {
  EUR: ['euro', 'euros'],
  // Japanese Windows stores the yen sign as a backslash.
  JPY: ['yen', '\\'],
};

function normalizeLabel(label: string): string {
  return normalizeAmountText(label).replace(/[.' ]/g, '').toUpperCase();
}

function listCurrencyLabels(code: CurrencyCode): string[] {
  const { symbol, localSymbol = symbol } = getCurrency(code);
  const country = code.slice(0, 2);
  const symbols = [symbol, localSymbol, country + symbol, symbol + country];
  return [code, ...symbols, ...(CURRENCY_NAMES[code] ?? [])].map(normalizeLabel);
}

const LABELS_BY_CURRENCY = new Map(CURRENCY_CODES.map((code) => [code, listCurrencyLabels(code)]));
const CURRENCY_LABELS = new Set([...LABELS_BY_CURRENCY.values()].flat());

export function isCurrencyLabel(label: string): boolean {
  return CURRENCY_LABELS.has(normalizeLabel(label)) || /^\p{Sc}$/u.test(label);
}

export function isOtherCurrency(label: string, currencyCode: CurrencyCode): boolean {
  if (label === '' || label === currencyCode) return false;
  return !LABELS_BY_CURRENCY.get(currencyCode)?.includes(normalizeLabel(label));
}

/** Expands "1.25E7", as exporters print large floats, by moving the separator between digits. */
function splitScientificCell(text: string): AmountCell | null {
  const match = SCIENTIFIC_NUMBER.exec(text);
  if (!match) return null;
  const [, sign, integerDigit, fractionDigits, exponentText] = match;
  const exponent = Number(exponentText);
  const digits = `${'0'.repeat(Math.max(0, -exponent))}${integerDigit}${fractionDigits}`;
  const integerLength = 1 + Math.max(0, exponent);
  const integerPart = digits.slice(0, integerLength).padEnd(integerLength, '0');
  // Four decimals cannot be mistaken for a group of thousands.
  const numberText = `${integerPart}.${digits.slice(integerLength).padEnd(4, '0')}`;
  return { text, numberText, isNegative: sign === '-', currencyLabel: '' };
}

/** Separates sign, currency and number. Returns null when `text` holds anything else. */
export function splitAmountCell(text: string): AmountCell | null {
  if (PLAIN_NUMBER.test(text)) {
    const isNegative = text.startsWith('-');
    return { text, numberText: isNegative ? text.slice(1) : text, isNegative, currencyLabel: '' };
  }

  const match = AMOUNT_PARTS.exec(
    normalizeAmountText(text).replace(DASH_FRACTION, (_, integerEnd: string) => `${integerEnd}00`),
  );
  if (!match) return splitScientificCell(text);
  const [, prefix = '', numberText = '', suffix = ''] = match;
  const affixes = `${prefix} ${suffix}`;
  const sign = (affixes.match(SIGN_MARKS) ?? []).join('').toUpperCase();
  const isNegative = NEGATIVE_SIGNS.includes(sign);
  if (!isNegative && !POSITIVE_SIGNS.includes(sign)) return null;

  const currencyLabel = normalizeLabel(affixes.replace(SIGN_MARKS, ''));
  if (currencyLabel !== '' && !isCurrencyLabel(currencyLabel)) return null;
  return { text, numberText, isNegative, currencyLabel };
}

/** An unused amount column holds nothing, a dash or a zero. */
export function hasNonZeroDigit(text: string): boolean {
  return /[1-9１-９]/.test(text);
}

/** Whether the only separator could be decimal or grouping, as in "1.500". */
export function isAmbiguousNumber(numberText: string): boolean {
  return AMBIGUOUS_NUMBER.test(numberText);
}

function getOtherSeparator(separator: DecimalSeparator): DecimalSeparator {
  return separator === '.' ? ',' : '.';
}

/** Returns the decimal separator that `numberText` proves on its own, if any. */
export function findDecimalSeparator(numberText: string): DecimalSeparator | null {
  const lastIndex = Math.max(numberText.lastIndexOf('.'), numberText.lastIndexOf(','));
  if (lastIndex === -1 || isAmbiguousNumber(numberText)) return null;
  const lastSeparator = numberText[lastIndex] === '.' ? '.' : ',';
  const isRepeated = numberText.indexOf(lastSeparator) !== lastIndex;
  return isRepeated ? getOtherSeparator(lastSeparator) : lastSeparator;
}

/** Whether `excessDigits`, the decimals beyond those allowed, are a floating-point error. */
function isFloatError(numberText: string, excessDigits: string): boolean {
  const significantDigits = numberText.replace(/\D/g, '').replace(/^0+/, '');
  return significantDigits.length >= MIN_FLOAT_DIGIT_COUNT && FLOAT_ERROR_DIGITS.test(excessDigits);
}

/** Returns minor units. `columnSeparator` applies only where `numberText` is ambiguous. */
export function parseMagnitude(
  numberText: string,
  columnSeparator: DecimalSeparator,
  denomination: Denomination,
): number | MagnitudeIssue {
  const separator = findDecimalSeparator(numberText) ?? columnSeparator;
  const [integerPart, paddedFraction = '', ...extraParts] = numberText.split(separator);
  if (extraParts.length > 0 || /\D/.test(paddedFraction)) return 'invalidAmount';
  const fractionDigits = paddedFraction.replace(/0+$/, '');
  const fractionPart = fractionDigits.slice(0, denomination.storedDecimals);
  const excessDigits = fractionDigits.slice(denomination.storedDecimals);
  if (excessDigits !== '' && !isFloatError(numberText, excessDigits)) return 'tooManyDecimals';

  // The explicit separator forces any other mark to be read as grouping.
  const result = parseUnsignedAmount(`${integerPart || '0'}${separator}${fractionPart}`, {
    denomination,
    groupingSeparator: getOtherSeparator(separator),
  });
  if (result.ok) return result.amountMinor + (excessDigits.startsWith('9') ? 1 : 0);
  return result.issue === 'tooLarge' ? 'amountTooLarge' : 'invalidAmount';
}
