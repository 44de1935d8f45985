import { getCurrency, type CurrencyCode } from './currencies';
import {
  findAmountBoundsIssue,
  sumAmounts,
  type AmountBounds,
  type AmountBoundsIssue,
  type Denomination,
} from './money';

export type AmountIssue = AmountBoundsIssue | 'empty' | 'malformed' | 'tooManyDecimals';

export type AmountResult = { ok: true; amountMinor: number } | { ok: false; issue: AmountIssue };

export type AmountSyntax = {
  denomination: Denomination;
  /** The locale's grouping separator, which decides whether "2,000" is two thousand. */
  groupingSeparator: string;
};

export type AmountRules = AmountSyntax & AmountBounds;

const UNGROUPED_INTEGER = /^\d*$/;
const THOUSANDS_GROUPING = /^[1-9]\d{0,2}([., '])\d{3}(?:\1\d{3})*$/;
const INDIAN_GROUPING = /^[1-9]\d?([., '])(?:\d{2}\1)+\d{3}$/;
const CURRENCY_SIGN = '[$€£¥₩₹฿₱₺]';
const REGEXP_SPECIAL_CHARACTERS = /[$.]/g;
// Invisible, and present in amounts copied from right-to-left text.
const DIRECTION_MARKS = /[\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

/** Maps full-width characters, typographic spaces, apostrophes and dashes to ASCII. */
export function normalizeAmountText(text: string): string {
  return text
    .replace(/[\uFF01-\uFF5E\uFFE0-\uFFE6]/g, (character) => character.normalize('NFKC'))
    .replace(DIRECTION_MARKS, '')
    .replace(/\s/g, ' ')
    .replace(/[’ʼ]/g, "'")
    .replace(/[−–]/g, '-')
    .replace(/。/g, '.')
    .replace(/、/g, ',')
    .trim();
}

const symbolPatterns = new Map<CurrencyCode, RegExp>();

/** Matches one leading or trailing symbol: "€", "EUR", "kr", "US$" or "$ US". */
function getSymbolPattern(currencyCode: CurrencyCode): RegExp {
  const cachedPattern = symbolPatterns.get(currencyCode);
  if (cachedPattern) return cachedPattern;

  const { symbol, localSymbol = symbol, foreignSymbol = symbol } = getCurrency(currencyCode);
  const countryCode = currencyCode.slice(0, 2);
  const alternatives = [
    currencyCode,
    `${countryCode} ?${CURRENCY_SIGN}`,
    `${CURRENCY_SIGN} ?${countryCode}`,
    ...[localSymbol, foreignSymbol, symbol].map((spelling) =>
      spelling.replace(REGEXP_SPECIAL_CHARACTERS, '\\$&'),
    ),
    CURRENCY_SIGN,
  ].join('|');
  const pattern = new RegExp(`^(?:${alternatives}) *| *(?:${alternatives})$`, 'i');
  symbolPatterns.set(currencyCode, pattern);
  return pattern;
}

/** Expects the output of `normalizeAmountText`. */
function stripCurrencySymbol(text: string, currencyCode: CurrencyCode): string {
  return text.trim().replace(getSymbolPattern(currencyCode), '');
}

function findGroupingSeparator(text: string): string | undefined {
  return (THOUSANDS_GROUPING.exec(text) ?? INDIAN_GROUPING.exec(text))?.[1];
}

function isGroupedInteger(text: string, syntax: AmountSyntax): boolean {
  const separator = findGroupingSeparator(text);
  if (separator === undefined) return false;
  const couldBeDecimalSeparator = /^\d+[.,]\d+$/.test(text);
  return (
    !couldBeDecimalSeparator ||
    separator === syntax.groupingSeparator ||
    getCurrency(syntax.denomination.currencyCode).decimals === 0
  );
}

type NumberParts = { integerPart: string; fractionPart: string };

function splitNumber(text: string, syntax: AmountSyntax): NumberParts | null {
  if (!/\d/.test(text)) return null;
  if (UNGROUPED_INTEGER.test(text) || isGroupedInteger(text, syntax)) {
    return { integerPart: text, fractionPart: '' };
  }

  const match = /^(.*)([.,])(\d*)$/.exec(text);
  if (!match) return null;
  const [, integerPart = '', decimalSeparator, fractionPart = ''] = match;
  const groupingSeparator = findGroupingSeparator(integerPart);
  const isIntegerWellFormed =
    UNGROUPED_INTEGER.test(integerPart) ||
    (groupingSeparator !== undefined && groupingSeparator !== decimalSeparator);
  return isIntegerWellFormed ? { integerPart, fractionPart } : null;
}

/** Parses one unsigned number from the output of `normalizeAmountText`, with no bounds check. */
export function parseUnsignedAmount(text: string, syntax: AmountSyntax): AmountResult {
  const { currencyCode, storedDecimals } = syntax.denomination;
  const parts = splitNumber(stripCurrencySymbol(text, currencyCode), syntax);
  if (!parts) return { ok: false, issue: 'malformed' };
  if (parts.fractionPart.length > storedDecimals) return { ok: false, issue: 'tooManyDecimals' };

  const integerDigits = parts.integerPart.replace(/\D/g, '');
  const amountMinor = Number(integerDigits + parts.fractionPart.padEnd(storedDecimals, '0'));
  if (!Number.isSafeInteger(amountMinor)) return { ok: false, issue: 'tooLarge' };
  return { ok: true, amountMinor };
}

/** Parses a typed amount or sum ("12,50 + 3,20 - 1") to minor units, with no float in between. */
export function parseAmount(text: string, rules: AmountRules): AmountResult {
  const normalizedText = normalizeAmountText(text);
  if (normalizedText === '') return { ok: false, issue: 'empty' };

  const expression = stripCurrencySymbol(normalizedText, rules.denomination.currencyCode);
  const termsMinor: number[] = [];
  for (const term of expression.split(/(?=[+-])/)) {
    const result = parseUnsignedAmount(term.replace(/^[+-]/, ''), rules);
    if (!result.ok) return result;
    termsMinor.push(term.startsWith('-') ? -result.amountMinor : result.amountMinor);
  }

  const amountMinor = sumAmounts(termsMinor);
  const issue = findAmountBoundsIssue(amountMinor, rules);
  return issue ? { ok: false, issue } : { ok: true, amountMinor };
}
