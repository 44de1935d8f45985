import { useTranslation } from 'react-i18next';

import { CategoryCards } from '@/components/month/CategoryCards';
import { FigurePair } from '@/components/ui/FigurePair';
import { useFormats } from '@/hooks/useFormats';
import type { MonthReview } from '@/lib/journal/reflections';
import type { Category } from '@/lib/kakeibo/category';

type Props = { review: MonthReview; onSelectCategory?: (category: Category) => void };

/** Planned against actual, in total and per category. */
export function MonthNumbers({ review: { figures, categories }, onSelectCategory }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  return (
    <>
      <FigurePair
        first={{ label: t('figures.available'), value: formatMoney(figures.availableMinor) }}
        second={{ label: t('figures.spent'), value: formatMoney(figures.spentMinor) }}
      />
      <CategoryCards categories={categories} onSelect={onSelectCategory} />
    </>
  );
}
