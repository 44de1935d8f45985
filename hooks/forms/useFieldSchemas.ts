import { useTranslation } from 'react-i18next';
import { string } from 'yup';

import { parseAmount, type AmountResult } from '@/lib/kakeibo/amountParser';
import { getMaxNewAmountMinor, type AmountBounds } from '@/lib/kakeibo/money';
import { countCharacters } from '@/lib/kakeibo/text';

import { useFormats } from '../useFormats';

export type AmountOptions = Omit<AmountBounds, 'denomination'> & { isOptional?: boolean };

/** Builds a Yup string schema from a function that returns an error message, or null if valid. */
export function createStringSchema(findError: (text: string) => string | null) {
  return string().test((text = '', context) => {
    const message = findError(text);
    // A function message stops Yup from interpolating "${…}" inside it.
    return message === null || context.createError({ message: () => message });
  });
}

/** Yup schemas that apply the rules of lib/kakeibo, with translated messages. */
export function useFieldSchemas() {
  const { t } = useTranslation();
  const { amountSyntax, formatVisibleMoney } = useFormats();
  const { denomination } = amountSyntax;

  function parseAmountText(text: string, options: AmountOptions): AmountResult {
    return parseAmount(text, { ...amountSyntax, ...options });
  }

  function findAmountError(text: string, options: AmountOptions): string | null {
    const result = parseAmountText(text, options);
    if (result.ok || (result.issue === 'empty' && options.isOptional)) return null;
    if (result.issue === 'tooLarge') {
      const max = formatVisibleMoney(getMaxNewAmountMinor(denomination));
      return t('validation.amount.tooLarge', { max });
    }
    if (result.issue === 'tooManyDecimals' && denomination.storedDecimals === 0) {
      return t('validation.amount.noDecimals');
    }
    return t(`validation.amount.${result.issue}`);
  }

  return {
    /** Returns null for text that is empty or invalid. */
    readAmount(text: string, options: AmountOptions): number | null {
      const result = parseAmountText(text, options);
      return result.ok ? result.amountMinor : null;
    },

    createAmountSchema: (options: AmountOptions) =>
      createStringSchema((text) => findAmountError(text, options)),

    createTextSchema: (maxLength: number) =>
      createStringSchema((text) => {
        const length = countCharacters(text.trim());
        return length > maxLength ? t('validation.tooLong', { length, max: maxLength }) : null;
      }),
  };
}
