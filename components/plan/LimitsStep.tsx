import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '@/components/entry/CategoryIcon';
import { FigurePair } from '@/components/ui/FigurePair';
import { AmountField } from '@/components/ui/form/AmountField';
import { RowGroup } from '@/components/ui/RowGroup';
import { getTextFieldProps, type Form } from '@/hooks/forms/fieldProps';
import type { PlanFormValues } from '@/hooks/forms/planFormValues';
import type { AmountOptions } from '@/hooks/forms/useFieldSchemas';
import { useFormats } from '@/hooks/useFormats';
import { CATEGORIES } from '@/lib/kakeibo/category';
import { calculatePlanFigures, sumLimits } from '@/lib/kakeibo/figures';
import type { PlanInput } from '@/lib/kakeibo/plan';

import { LimitsWarning } from './LimitsWarning';

type Props = { form: Form<PlanFormValues>; plan: PlanInput; amountOptions: AmountOptions };

export function LimitsStep({ form, plan, amountOptions }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();

  return (
    <>
      <FigurePair
        first={{
          label: t('figures.available'),
          value: formatMoney(calculatePlanFigures(plan).availableMinor),
        }}
        second={{ label: t('plan.limits'), value: formatMoney(sumLimits(plan)) }}
      />
      <RowGroup>
        {CATEGORIES.map((category) => (
          <AmountField
            key={category}
            label={t(`categories.${category}`)}
            placeholder={t('plan.noLimit')}
            trailing={<CategoryIcon category={category} />}
            amountOptions={amountOptions}
            {...getTextFieldProps(form, `limitTexts.${category}`)}
          />
        ))}
      </RowGroup>
      <LimitsWarning plan={plan} />
    </>
  );
}
