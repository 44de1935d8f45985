import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PromisesCard } from '@/components/plan/PromisesCard';
import { FieldError } from '@/components/ui/form/FieldError';
import { TextField } from '@/components/ui/form/TextField';
import { RowGroup } from '@/components/ui/RowGroup';
import { StepFrame } from '@/components/ui/screen/StepFrame';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { sharedStyles } from '@/components/ui/sharedStyles';
import { getFieldError, getTextFieldProps } from '@/hooks/forms/fieldProps';
import { useReflectionForm } from '@/hooks/forms/useReflectionForm';
import { useFormats } from '@/hooks/useFormats';
import type { MonthReview } from '@/lib/journal/reflections';
import { PROMISE_OUTCOMES, type TextAnswerName } from '@/lib/kakeibo/reflection';

import { MonthNumbers } from './MonthNumbers';
import { SavingStep } from './SavingStep';

type Props = { review: MonthReview; onFinished: () => void };

export function ReflectionSteps({ review, onFinished }: Props) {
  const { t } = useTranslation();
  const { formatMonthTitle } = useFormats();
  const { form, stepName, stepProps, amountOptions } = useReflectionForm(review, onFinished);
  const question = t(`reflection.questions.${stepName}`);

  function renderAnswerField(name: TextAnswerName) {
    return (
      <RowGroup>
        <TextField
          multiline
          label={t(`reflection.answers.${name}`)}
          placeholder={t('common.optional')}
          style={styles.answer}
          {...getTextFieldProps(form, name)}
        />
      </RowGroup>
    );
  }

  return (
    <StepFrame
      title={formatMonthTitle(review.plan.month)}
      preface={stepName === 'promises' && <PromisesCard plan={review.plan} />}
      question={question}
      hint={t(`reflection.hints.${stepName}`)}
      {...stepProps}
    >
      {stepName === 'review' && <MonthNumbers review={review} />}
      {stepName === 'saving' && (
        <SavingStep form={form} figures={review.figures} amountOptions={amountOptions} />
      )}
      {stepName === 'promises' && (
        <>
          <View style={sharedStyles.stack}>
            <SegmentedControl
              label={question}
              options={PROMISE_OUTCOMES.map((value) => ({
                value,
                label: t(`reflection.outcomes.${value}`),
              }))}
              value={form.values.promiseKept}
              onChange={(outcome) => form.setFieldValue('promiseKept', outcome)}
            />
            <FieldError message={getFieldError(form, 'promiseKept')} />
          </View>
          {renderAnswerField('promiseNote')}
        </>
      )}
      {stepName === 'highlights' && (
        <>
          {renderAnswerField('wentWell')}
          {renderAnswerField('surprised')}
        </>
      )}
      {stepName === 'change' && renderAnswerField('changeNext')}
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  answer: { minHeight: 120 },
});
