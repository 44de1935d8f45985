import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import {
  finishReflection,
  saveReflectionAnswers,
  type MonthReview,
} from '@/lib/journal/reflections';
import { MAX_ANSWER_LENGTH, type ReflectionAnswers } from '@/lib/kakeibo/reflection';

import { useFormats } from '../useFormats';
import { useJournal } from '../useJournal';
import { useFieldSchemas } from './useFieldSchemas';
import { useStepForm, type StepDraft } from './useStepForm';

export type ReflectionFormValues = Omit<ReflectionAnswers, 'actualSavedMinor'> & {
  savedText: string;
};

const REFLECTION_STEPS = [
  { name: 'review', fields: [] },
  { name: 'saving', fields: ['savedText'] },
  { name: 'promises', fields: ['promiseKept', 'promiseNote'] },
  { name: 'highlights', fields: ['wentWell', 'surprised'] },
  { name: 'change', fields: ['changeNext'] },
] as const;

export function useReflectionForm(review: MonthReview, onFinished: () => void) {
  const { plan, figures, reflection, existingAmountsMinor } = review;
  const { t } = useTranslation();
  const journal = useJournal();
  const { formatAmountInput } = useFormats();
  const { readAmount, createAmountSchema, createTextSchema } = useFieldSchemas();
  const amountOptions = { existingAmountsMinor, allowZero: true, allowNegative: true };

  // A month is reopened to change its entries, which outdates the saving confirmed before.
  const correctedMinor = reflection?.completedAt ? null : reflection?.actualSavedMinor;
  const [draft, setDraft] = useState<StepDraft<ReflectionFormValues>>({
    stepIndex: 0,
    values: {
      savedText: formatAmountInput(correctedMinor ?? figures.savedMinor),
      promiseKept: reflection?.promiseKept ?? null,
      promiseNote: reflection?.promiseNote ?? '',
      wentWell: reflection?.wentWell ?? '',
      surprised: reflection?.surprised ?? '',
      changeNext: reflection?.changeNext ?? '',
    },
  });

  function readAnswers({ savedText, ...answers }: ReflectionFormValues): ReflectionAnswers {
    return { ...answers, actualSavedMinor: readAmount(savedText, amountOptions) };
  }

  async function finishForm(values: ReflectionFormValues) {
    await finishReflection(journal, plan.month, readAnswers(values));
    return true;
  }

  const answerSchema = createTextSchema(MAX_ANSWER_LENGTH);
  const stepForm = useStepForm({
    steps: REFLECTION_STEPS,
    schema: object({
      savedText: createAmountSchema(amountOptions),
      promiseKept: string().required(t('validation.chooseAnswer')),
      promiseNote: answerSchema,
      wentWell: answerSchema,
      surprised: answerSchema,
      changeNext: answerSchema,
    }),
    draft,
    onDraftChange: setDraft,
    saveProgress: (values) => saveReflectionAnswers(journal, plan.month, readAnswers(values)),
    finishForm,
    onFinished,
  });

  return { ...stepForm, amountOptions };
}
