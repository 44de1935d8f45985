import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '@/components/entry/CategoryIcon';
import { formatTag } from '@/components/tags/formatTag';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useFigureLinks } from '@/hooks/useEntryFilter';
import type { PeriodStats } from '@/lib/journal/stats';
import { CATEGORIES } from '@/lib/kakeibo/category';

import { ComparisonRow } from './ComparisonRow';
import { usePeriodName } from './usePeriodName';

type Props = { stats: PeriodStats };

export function PeriodComparison({ stats }: Props) {
  const { t } = useTranslation();
  const { openCategory, openTag } = useFigureLinks(stats.period);
  const previousPeriodName = usePeriodName(stats.previousPeriod);

  return (
    <Section title={t(`stats.comparedWith.${stats.period.unit}`)} caption={previousPeriodName}>
      <RowGroup testID="category-comparison">
        {CATEGORIES.map((category) => (
          <ComparisonRow
            key={category}
            icon={<CategoryIcon category={category} />}
            name={t(`categories.${category}`)}
            comparison={stats.categoryComparisons[category]}
            onPress={() => openCategory(category)}
          />
        ))}
      </RowGroup>
      <RowGroup testID="tag-comparison">
        {stats.tagComparisons.map(({ tag, ...comparison }) => (
          <ComparisonRow
            key={tag.id}
            name={formatTag(tag)}
            comparison={comparison}
            onPress={() => openTag(tag)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
