import { useTranslation } from 'react-i18next';

import { FigureRow } from '@/components/ui/FigureRow';
import { AmountField } from '@/components/ui/form/AmountField';
import { IconButton } from '@/components/ui/IconButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { getTextFieldProps, type Form } from '@/hooks/forms/fieldProps';
import type { AmountOptions } from '@/hooks/forms/useFieldSchemas';
import type { ReflectionFormValues } from '@/hooks/forms/useReflectionForm';
import { useFormats } from '@/hooks/useFormats';
import type { MonthFigures } from '@/lib/kakeibo/figures';

import { SavingPair } from './SavingPair';

function toggleSign(amountText: string): string {
  return amountText.startsWith('-') ? amountText.slice(1) : `-${amountText}`;
}

type Props = {
  form: Form<ReflectionFormValues>;
  figures: MonthFigures;
  amountOptions: AmountOptions;
};

export function SavingStep({ form, figures, amountOptions }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  const field = getTextFieldProps(form, 'savedText');

  return (
    <>
      <SavingPair
        saving={{ goalMinor: figures.savingsGoalMinor, savedMinor: figures.savedMinor }}
      />
      <RowGroup>
        <AmountField
          label={t('reflection.actualSaving')}
          amountOptions={amountOptions}
          // Number pads have no minus key.
          trailing={
            <IconButton
              icon="plus-minus-variant"
              label={t('reflection.changeSign')}
              onPress={() => field.onChangeText(toggleSign(field.value))}
            />
          }
          {...field}
        />
      </RowGroup>
      <Section title={t('reflection.calculation')}>
        <RowGroup>
          <FigureRow label={t('figures.income')} value={formatMoney(figures.plannedIncomeMinor)} />
          {figures.extraIncomeMinor > 0 && (
            <FigureRow
              label={t('figures.extraIncome')}
              value={formatMoney(figures.extraIncomeMinor)}
            />
          )}
          <FigureRow
            label={t('figures.fixedCosts')}
            value={formatMoney(-figures.fixedCostsMinor)}
          />
          <FigureRow label={t('figures.spent')} value={formatMoney(-figures.spentMinor)} />
        </RowGroup>
      </Section>
    </>
  );
}
