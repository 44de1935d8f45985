import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFieldSchemas, type AmountOptions } from '@/hooks/forms/useFieldSchemas';
import { useFormats } from '@/hooks/useFormats';
import { useSettings } from '@/hooks/useSettings';
import { AMOUNT_MASK } from '@/lib/i18n/numberFormats';

import { TextField, type TextFieldProps } from './TextField';

type Props = TextFieldProps & { amountOptions: AmountOptions };

/** Shows the amount as it was understood. While amounts are hidden, it is masked until focused. */
export function AmountField({ value, amountOptions, ...fieldProps }: Props) {
  const { t } = useTranslation();
  const { hideAmounts } = useSettings();
  const { formatVisibleMoney, formatAmountInput } = useFormats();
  const { readAmount } = useFieldSchemas();
  const [isFocused, setIsFocused] = useState(false);

  const isMasked = hideAmounts && !isFocused && value !== '';
  const amountMinor = isMasked ? null : readAmount(value, amountOptions);

  return (
    <TextField
      value={isMasked ? AMOUNT_MASK : value}
      caption={amountMinor === null ? undefined : `= ${formatVisibleMoney(amountMinor)}`}
      placeholder={formatAmountInput(0)}
      inputMode="decimal"
      returnKeyType="done"
      inputAccessoryViewButtonLabel={t('common.done')}
      onFocusChange={setIsFocused}
      {...fieldProps}
    />
  );
}
