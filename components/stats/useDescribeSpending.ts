import { useTranslation } from 'react-i18next';

import { useFormats } from '@/hooks/useFormats';
import { CATEGORIES } from '@/lib/kakeibo/category';
import { getSpentMinor, type EntryTotals } from '@/lib/kakeibo/totals';

/** Returns a function that gives the text equivalent of one stacked bar. */
export function useDescribeSpending(): (label: string, totals: EntryTotals) => string {
  const { t } = useTranslation();
  const { formatMoney, toSpokenText } = useFormats();

  return function describeSpending(label, totals) {
    const parts = CATEGORIES.filter((category) => totals.spentByCategory[category] > 0).map(
      (category) =>
        `${t(`categories.${category}`)} ${formatMoney(totals.spentByCategory[category])}`,
    );
    return toSpokenText([label, formatMoney(getSpentMinor(totals)), ...parts].join(', '));
  };
}
