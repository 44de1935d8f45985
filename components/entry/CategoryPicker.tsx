import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldError } from '@/components/ui/form/FieldError';
import { Icon } from '@/components/ui/Icon';
import { sharedStyles } from '@/components/ui/sharedStyles';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useColors } from '@/hooks/useColors';
import { CATEGORIES, type Category } from '@/lib/kakeibo/category';
import { CORNER_RADIUS, SPACING } from '@/lib/theme/metrics';

import { CategoryIcon } from './CategoryIcon';

/** Above this text scale a category's name needs the full width. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.15;

type TileProps = { category: Category; isSelected: boolean; onPress: () => void };

function CategoryTile({ category, isSelected, onPress }: TileProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const flexBasis = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '45%';
  const fill = isSelected
    ? { backgroundColor: colors[category], borderColor: colors[category] }
    : { backgroundColor: colors.card, borderColor: colors.border };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t(`categories.${category}`)}
      accessibilityHint={t(`categoryExamples.${category}`)}
      onPress={onPress}
      style={[styles.tile, fill, { flexBasis }]}
    >
      <View style={styles.name}>
        {isSelected ? (
          <Icon name="check" size={20} color="onAccent" />
        ) : (
          <CategoryIcon category={category} />
        )}
        <Typography
          variant="label"
          color={isSelected ? 'onAccent' : 'text'}
          style={sharedStyles.shrink}
        >
          {t(`categories.${category}`)}
        </Typography>
      </View>
      <Typography variant="caption" color={isSelected ? 'onAccent' : 'muted'}>
        {t(`categoryExamples.${category}`)}
      </Typography>
    </Touchable>
  );
}

type Props = { value: Category | null; error?: string; onChange: (category: Category) => void };

export function CategoryPicker({ value, error, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <View style={sharedStyles.stack}>
      <ChipGroup role="radiogroup" label={t('common.category')}>
        {CATEGORIES.map((category) => (
          <CategoryTile
            key={category}
            category={category}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </ChipGroup>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: SPACING.item,
    paddingVertical: 10,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
