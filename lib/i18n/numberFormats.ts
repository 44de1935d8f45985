import type { AmountSyntax } from '@/lib/kakeibo/amountParser';
import { createMoneyFormatter, formatPlainAmount, type Denomination } from '@/lib/kakeibo/money';

/** Replaces every amount while amounts are hidden. */
export const AMOUNT_MASK = '••••';

export type NumberLocale = { tag: string; decimalSeparator: string; groupingSeparator: string };

type DeviceLocale = {
  languageCode: string | null;
  regionCode: string | null;
  decimalSeparator: string | null;
  digitGroupingSeparator: string | null;
};

/** Uses the region rather than the language tag: on iOS the two are separate settings. */
export function getNumberLocale(device: DeviceLocale): NumberLocale {
  return {
    tag: [device.languageCode ?? 'en', device.regionCode].filter(Boolean).join('-'),
    decimalSeparator: device.decimalSeparator === ',' ? ',' : '.',
    groupingSeparator: device.digitGroupingSeparator ?? ',',
  };
}

// Hermes on iOS ignores Intl's compact notation.
const COMPACT_UNITS = [
  { threshold: 999_500_000, divisor: 1e9, suffix: 'G' },
  { threshold: 999_500, divisor: 1e6, suffix: 'M' },
  { threshold: 9_999.5, divisor: 1e3, suffix: 'k' },
];

export function createNumberFormats(
  denomination: Denomination,
  locale: NumberLocale,
  hideAmounts: boolean,
) {
  const formatVisibleMoney = createMoneyFormatter(denomination, locale.tag);
  const integerFormat = new Intl.NumberFormat(locale.tag, { maximumFractionDigits: 0 });
  const compactFormat = new Intl.NumberFormat(locale.tag, { maximumSignificantDigits: 3 });
  const percentFormat = new Intl.NumberFormat(locale.tag, { style: 'percent' });

  function maskFormatter(format: (amountMinor: number) => string): (amountMinor: number) => string {
    return hideAmounts ? () => AMOUNT_MASK : format;
  }

  function formatPercent(percent: number): string {
    // Adding 0 turns the -0 that Math.round can return into 0.
    return percentFormat.format(Math.round(percent) / 100 + 0);
  }

  const amountSyntax: AmountSyntax = { denomination, groupingSeparator: locale.groupingSeparator };

  return {
    locale,
    amountSyntax,

    /** Ignores `hideAmounts`, for what the user is typing and for fixed limits. */
    formatVisibleMoney,

    maskAmountText: (text: string) => (hideAmounts ? AMOUNT_MASK : text),

    formatMoney: maskFormatter(formatVisibleMoney),

    formatMoneyChange: maskFormatter(
      (amountMinor) => (amountMinor > 0 ? '+' : '') + formatVisibleMoney(amountMinor),
    ),

    /** Rounded and without a symbol, for calendar cells and bar labels: "46", "12.5k". */
    formatCompactAmount: maskFormatter((amountMinor) => {
      const faceValue = amountMinor / 10 ** denomination.storedDecimals;
      const unit = COMPACT_UNITS.find(({ threshold }) => faceValue >= threshold);
      if (unit) return compactFormat.format(faceValue / unit.divisor) + unit.suffix;
      return faceValue < 1
        ? compactFormat.format(faceValue)
        : integerFormat.format(Math.round(faceValue));
    }),

    /** The text that an amount field starts with. The field masks it when amounts are hidden. */
    formatAmountInput: (amountMinor: number) =>
      formatPlainAmount(amountMinor, denomination, locale.decimalSeparator),

    formatInteger: (value: number) => integerFormat.format(value),

    formatPercent,

    formatPercentChange: (percent: number) =>
      (Math.round(percent) > 0 ? '+' : '') + formatPercent(percent),
  };
}

export type NumberFormats = ReturnType<typeof createNumberFormats>;
