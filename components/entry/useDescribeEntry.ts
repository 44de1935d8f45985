import { useTranslation } from 'react-i18next';

import { useFormats } from '@/hooks/useFormats';
import type { EntryInput } from '@/lib/kakeibo/entry';

type DescribedEntry = Pick<EntryInput, 'category' | 'note' | 'amountMinor'>;

/** Returns a function that gives the texts by which an entry is shown in any list. */
export function useDescribeEntry() {
  const { t } = useTranslation();
  const { formatMoney, formatMoneyChange } = useFormats();

  return function describeEntry({ category, note, amountMinor }: DescribedEntry) {
    const categoryName = category ? t(`categories.${category}`) : t('entryTypes.income');
    return {
      categoryName,
      title: note.replace(/\s+/g, ' ') || categoryName,
      amountText: category ? formatMoney(amountMinor) : formatMoneyChange(amountMinor),
    };
  };
}
