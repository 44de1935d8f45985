import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useFormats } from '@/hooks/useFormats';
import { calculateLimitExcessMinor } from '@/lib/kakeibo/figures';
import type { PlanInput } from '@/lib/kakeibo/plan';

type Props = { plan: PlanInput };

export function LimitsWarning({ plan }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  const excessMinor = calculateLimitExcessMinor(plan);
  if (excessMinor === 0) return null;
  return (
    <Notice isWarning message={t('plan.limitsWarning', { amount: formatMoney(excessMinor) })} />
  );
}
