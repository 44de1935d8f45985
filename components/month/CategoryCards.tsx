import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryIcon } from '@/components/entry/CategoryIcon';
import { BarFigure } from '@/components/ui/BarFigure';
import { Card } from '@/components/ui/Card';
import { useFormats } from '@/hooks/useFormats';
import type { Category } from '@/lib/kakeibo/category';
import type { CategoryFigures } from '@/lib/kakeibo/figures';
import { SPACING } from '@/lib/theme/metrics';

type CardProps = { figures: CategoryFigures; onPress?: () => void };

function CategoryCard({ figures, onPress }: CardProps) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormats();
  const { category, spentMinor, limitMinor, remainingMinor, shareOfSpent } = figures;
  const isOverspent = remainingMinor !== null && remainingMinor < 0;

  function describeStatus(): string {
    if (remainingMinor === null)
      return t('month.noLimit', { percent: formatPercent(shareOfSpent * 100) });
    if (remainingMinor < 0) return t('month.overLimit', { amount: formatMoney(-remainingMinor) });
    if (remainingMinor === 0) return t('month.atLimit');
    return t('month.underLimit', { amount: formatMoney(remainingMinor) });
  }

  return (
    <Card
      testID={`category-${category}`}
      background={isOverspent ? 'negativeTint' : 'card'}
      onPress={onPress}
      style={styles.card}
    >
      <BarFigure
        icon={<CategoryIcon category={category} />}
        name={t(`categories.${category}`)}
        value={
          limitMinor === null
            ? formatMoney(spentMinor)
            : `${formatMoney(spentMinor)} / ${formatMoney(limitMinor)}`
        }
        fraction={limitMinor === null ? shareOfSpent : spentMinor / Math.max(limitMinor, 1)}
        color={isOverspent ? 'negative' : category}
        caption={describeStatus()}
        captionColor={isOverspent ? 'negative' : 'muted'}
      />
    </Card>
  );
}

type Props = { categories: CategoryFigures[]; onSelect?: (category: Category) => void };

export function CategoryCards({ categories, onSelect }: Props) {
  return (
    <View style={styles.cards}>
      {categories.map((figures) => (
        <CategoryCard
          key={figures.category}
          figures={figures}
          onPress={onSelect && (() => onSelect(figures.category))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.item },
  card: { paddingVertical: SPACING.item },
});
