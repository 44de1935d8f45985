import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '@/components/entry/CategoryIcon';
import { formatTag } from '@/components/tags/formatTag';
import { BarFigure } from '@/components/ui/BarFigure';
import { RowGroup } from '@/components/ui/RowGroup';
import { sharedStyles } from '@/components/ui/sharedStyles';
import { Touchable } from '@/components/ui/Touchable';
import { useFigureLinks } from '@/hooks/useEntryFilter';
import { useFormats } from '@/hooks/useFormats';
import type { DateRange } from '@/lib/kakeibo/calendar';
import type { CategoryFigures } from '@/lib/kakeibo/figures';
import type { TagComparison } from '@/lib/kakeibo/stats';

type CategoryProps = { range: DateRange; categories: CategoryFigures[] };

export function CategoryShareRows({ range, categories }: CategoryProps) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormats();
  const { openCategory } = useFigureLinks(range);

  return (
    <RowGroup testID="category-shares">
      {categories.map(({ category, spentMinor, shareOfSpent }) => (
        <Touchable
          key={category}
          onPress={() => openCategory(category)}
          style={sharedStyles.rowPadding}
        >
          <BarFigure
            icon={<CategoryIcon category={category} />}
            name={t(`categories.${category}`)}
            value={formatMoney(spentMinor)}
            fraction={shareOfSpent}
            color={category}
            caption={t('stats.share', { percent: formatPercent(shareOfSpent * 100) })}
          />
        </Touchable>
      ))}
    </RowGroup>
  );
}

type TagProps = { range: DateRange; tags: TagComparison[] };

export function TagShareRows({ range, tags }: TagProps) {
  const { formatMoney } = useFormats();
  const { openTag } = useFigureLinks(range);
  const maxMinor = Math.max(...tags.map(({ currentMinor }) => currentMinor));

  return (
    <RowGroup testID="tag-shares">
      {tags.map(({ tag, currentMinor }) => (
        <Touchable key={tag.id} onPress={() => openTag(tag)} style={sharedStyles.rowPadding}>
          <BarFigure
            name={formatTag(tag)}
            value={formatMoney(currentMinor)}
            fraction={currentMinor / maxMinor}
            color="accent"
          />
        </Touchable>
      ))}
    </RowGroup>
  );
}
