import { array, lazy, object } from 'yup';

import { mapCategories } from '@/lib/kakeibo/category';
import {
  MAX_LINE_LABEL_LENGTH,
  MAX_PROMISE_LENGTH,
  MAX_SAVINGS_PURPOSE_LENGTH,
} from '@/lib/kakeibo/plan';

import type { LineFormValues } from './planFormValues';
import { useFieldSchemas } from './useFieldSchemas';

export function usePlanSchema(existingAmountsMinor: number[]) {
  const { createAmountSchema, createTextSchema } = useFieldSchemas();
  const optionalAmount = createAmountSchema({
    existingAmountsMinor,
    isOptional: true,
    allowZero: true,
  });

  // A line left wholly empty is dropped, but a label needs its amount.
  const line = lazy(({ label = '' }: Partial<LineFormValues>) =>
    object({
      label: createTextSchema(MAX_LINE_LABEL_LENGTH),
      amountText: createAmountSchema({ existingAmountsMinor, isOptional: label.trim() === '' }),
    }),
  );

  return object({
    incomeLines: array(line),
    fixedLines: array(line),
    savingsGoalText: optionalAmount,
    savingsPurpose: createTextSchema(MAX_SAVINGS_PURPOSE_LENGTH),
    promises: array(createTextSchema(MAX_PROMISE_LENGTH)),
    limitTexts: object(mapCategories(() => optionalAmount)),
  });
}
