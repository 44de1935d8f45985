import { useTranslation } from 'react-i18next';

import { FigureRow } from '@/components/ui/FigureRow';
import { HeroFigure } from '@/components/ui/HeroFigure';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { useFormats } from '@/hooks/useFormats';
import { calculatePlanFigures } from '@/lib/kakeibo/figures';
import type { PlanInput } from '@/lib/kakeibo/plan';

import { LimitsWarning } from './LimitsWarning';
import { PromisesCard } from './PromisesCard';

type Props = { plan: PlanInput };

export function SummaryStep({ plan }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  const { plannedIncomeMinor, fixedCostsMinor, savingsGoalMinor, availableMinor } =
    calculatePlanFigures(plan);
  const isNegative = availableMinor < 0;

  return (
    <>
      <HeroFigure
        label={t('figures.available')}
        value={formatMoney(availableMinor)}
        color={isNegative ? 'negative' : 'positive'}
        testID="plan-available"
      />
      {isNegative ? (
        <Notice
          isWarning
          message={t('plan.negativeWarning', { amount: formatMoney(-availableMinor) })}
        />
      ) : (
        <LimitsWarning plan={plan} />
      )}
      <RowGroup>
        <FigureRow label={t('figures.income')} value={formatMoney(plannedIncomeMinor)} />
        <FigureRow label={t('figures.fixedCosts')} value={formatMoney(-fixedCostsMinor)} />
        <FigureRow label={t('figures.savingsGoal')} value={formatMoney(-savingsGoalMinor)} />
      </RowGroup>
      <PromisesCard plan={plan} />
    </>
  );
}
