import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { finishPlan, savePlanDraft, type PlanningContext } from '@/lib/journal/plans';
import { isPlanFinished, type MonthPlan } from '@/lib/kakeibo/plan';

import { returnToMonth } from '../navigation';
import type { UiState } from '../store';
import { discardDraft, selectDraft, storeDraft } from '../store/wizardDraftSlice';
import { useRequestConfirmation } from '../useConfirm';
import { useFormats } from '../useFormats';
import { useJournal } from '../useJournal';
import { useReopenPrompt } from '../useReopenPrompt';
import { useShowToast } from '../useToast';
import { useToday } from '../useToday';
import { toPlanFormValues, toPlanInput, type PlanFormValues } from './planFormValues';
import { useFieldSchemas } from './useFieldSchemas';
import { usePlanSchema } from './usePlanSchema';
import { useStepForm } from './useStepForm';

const WIZARD_STEPS = [
  { name: 'income', fields: ['incomeLines'] },
  { name: 'fixed', fields: ['fixedLines'] },
  { name: 'savings', fields: ['savingsGoalText', 'savingsPurpose', 'promises'] },
  { name: 'limits', fields: ['limitTexts'] },
  { name: 'summary', fields: [] },
] as const;

export function useWizardForm({ month, plan, existingAmountsMinor }: PlanningContext) {
  const { t } = useTranslation();
  const journal = useJournal();
  const today = useToday();
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const requestConfirmation = useRequestConfirmation();
  const { runWithReopenPrompt } = useReopenPrompt();
  const { formatAmountInput, formatMonthName } = useFormats();
  const { readAmount } = useFieldSchemas();

  const storedDraft = useSelector((state: UiState) => selectDraft(state, month));
  useEffect(() => () => void dispatch(discardDraft(month)), [dispatch, month]);

  const amountOptions = { existingAmountsMinor, allowZero: true };
  const readPlan = (values: PlanFormValues) =>
    toPlanInput(values, (text) => readAmount(text, amountOptions));
  const saveDraft = (values: PlanFormValues) => savePlanDraft(journal, month, readPlan(values));

  async function finishForm(values: PlanFormValues) {
    const result = await runWithReopenPrompt((option) =>
      finishPlan(journal, month, readPlan(values), option),
    );
    if (result === null) return false;
    showToast({ message: t('plan.saved') });
    return true;
  }

  const { form, stepName, stepProps } = useStepForm({
    steps: WIZARD_STEPS,
    schema: usePlanSchema(existingAmountsMinor),
    draft: storedDraft ?? { stepIndex: 0, values: toPlanFormValues(plan, formatAmountInput) },
    onDraftChange: (draft) => dispatch(storeDraft({ month, draft })),
    saveProgress: plan && isPlanFinished(plan) ? undefined : saveDraft,
    finishForm,
    onFinished: () => returnToMonth(month, today),
  });

  async function copyPlan(source: MonthPlan): Promise<void> {
    const emptyValues = toPlanFormValues(null, formatAmountInput);
    const hasContent = plan !== null || JSON.stringify(form.values) !== JSON.stringify(emptyValues);
    const confirmation = {
      title: t('plan.replaceTitle'),
      message: t('plan.replaceMessage', { month: formatMonthName(source.month) }),
      confirmLabel: t('plan.replaceConfirm'),
    };
    if (hasContent && !(await requestConfirmation(confirmation))) return;

    // Promises are made anew each month.
    await form.setValues({
      ...toPlanFormValues(source, formatAmountInput),
      promises: form.values.promises,
    });
  }

  return { form, stepName, stepProps, amountOptions, planInput: readPlan(form.values), copyPlan };
}
