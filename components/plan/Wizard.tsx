import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { StepFrame } from '@/components/ui/screen/StepFrame';
import { useWizardForm } from '@/hooks/forms/useWizardForm';
import { useFormats } from '@/hooks/useFormats';
import type { PlanningContext } from '@/lib/journal/plans';
import { shiftMonth } from '@/lib/kakeibo/calendar';
import { calculatePlanFigures } from '@/lib/kakeibo/figures';
import type { MonthPlan } from '@/lib/kakeibo/plan';

import { LimitsStep } from './LimitsStep';
import { LinesStep } from './LinesStep';
import { SavingsStep } from './SavingsStep';
import { SummaryStep } from './SummaryStep';

type Props = { context: PlanningContext };

export function Wizard({ context }: Props) {
  const { month, previousPlan } = context;
  const { t } = useTranslation();
  const { formatMonthTitle, formatMonthName } = useFormats();
  const { form, stepName, stepProps, amountOptions, planInput, copyPlan } = useWizardForm(context);
  const { plannedIncomeMinor, fixedCostsMinor } = calculatePlanFigures(planInput);
  const formProps = { form, amountOptions };

  function renderCopyButton(source: MonthPlan) {
    const isLastMonth = source.month === shiftMonth(month, -1);
    const label = isLastMonth
      ? t('plan.copyLastMonth')
      : t('plan.copyMonth', { month: formatMonthName(source.month) });
    return (
      <Button
        variant="outlined"
        icon="content-copy"
        label={label}
        onPress={() => copyPlan(source)}
      />
    );
  }

  return (
    <StepFrame
      title={formatMonthTitle(month)}
      question={t(`plan.questions.${stepName}`)}
      hint={t(`plan.hints.${stepName}`)}
      {...stepProps}
    >
      {stepName === 'income' && previousPlan && renderCopyButton(previousPlan)}
      {stepName === 'income' && (
        <LinesStep listName="incomeLines" totalMinor={plannedIncomeMinor} {...formProps} />
      )}
      {stepName === 'fixed' && (
        <LinesStep listName="fixedLines" totalMinor={fixedCostsMinor} {...formProps} />
      )}
      {stepName === 'savings' && <SavingsStep context={context} {...formProps} />}
      {stepName === 'limits' && <LimitsStep plan={planInput} {...formProps} />}
      {stepName === 'summary' && <SummaryStep plan={planInput} />}
    </StepFrame>
  );
}
