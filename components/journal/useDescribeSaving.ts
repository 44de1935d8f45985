import { useTranslation } from 'react-i18next';

import { useFormats } from '@/hooks/useFormats';
import type { Saving } from '@/lib/kakeibo/monthRecord';

export function useDescribeSaving(): (saving: Saving) => string {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  return ({ savedMinor, goalMinor }) =>
    t('journal.savedAgainstGoal', { saved: formatMoney(savedMinor), goal: formatMoney(goalMinor) });
}
