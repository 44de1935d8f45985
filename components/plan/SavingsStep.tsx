import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { AmountField } from '@/components/ui/form/AmountField';
import { TextField } from '@/components/ui/form/TextField';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { getTextFieldProps, type Form } from '@/hooks/forms/fieldProps';
import type { PlanFormValues } from '@/hooks/forms/planFormValues';
import type { AmountOptions } from '@/hooks/forms/useFieldSchemas';
import type { PlanningContext } from '@/lib/journal/plans';
import { MAX_PROMISE_COUNT } from '@/lib/kakeibo/plan';

import { ResolutionCard } from './ResolutionCard';

type Props = { form: Form<PlanFormValues>; context: PlanningContext; amountOptions: AmountOptions };

export function SavingsStep({
  form,
  context: { previousPlan, previousResolution },
  amountOptions,
}: Props) {
  const { t } = useTranslation();
  const [hasAddedPromise, setHasAddedPromise] = useState(false);
  const { promises } = form.values;
  const setPromises = (newPromises: string[]) => void form.setFieldValue('promises', newPromises);

  function addPromise() {
    setHasAddedPromise(true);
    setPromises([...promises, '']);
  }

  return (
    <>
      <RowGroup>
        <AmountField
          label={t('figures.savingsGoal')}
          amountOptions={amountOptions}
          {...getTextFieldProps(form, 'savingsGoalText')}
        />
        <TextField
          label={t('plan.purpose')}
          placeholder={t('common.optional')}
          {...getTextFieldProps(form, 'savingsPurpose')}
        />
      </RowGroup>
      <Section title={t('plan.promises')} caption={t('plan.promisesHint')}>
        {previousPlan && previousResolution !== '' && (
          <ResolutionCard
            month={previousPlan.month}
            resolution={previousResolution}
            promises={promises}
            onChange={setPromises}
          />
        )}
        <RowGroup>
          {promises.map((_promise, index) => (
            <TextField
              key={index}
              multiline
              label={t('plan.promise', { number: index + 1 })}
              placeholder={t('common.optional')}
              autoFocus={hasAddedPromise}
              {...getTextFieldProps(form, `promises[${index}]`)}
            />
          ))}
        </RowGroup>
        {promises.length < MAX_PROMISE_COUNT && (
          <Button
            variant="outlined"
            icon="plus"
            label={t('plan.addPromise')}
            onPress={addPromise}
          />
        )}
      </Section>
    </>
  );
}
