import { arc, pie } from 'd3-shape';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { FittedAmount } from '@/components/ui/FittedAmount';
import { Typography } from '@/components/ui/Typography';
import { useColors } from '@/hooks/useColors';
import { useFormats } from '@/hooks/useFormats';
import type { CategoryFigures } from '@/lib/kakeibo/figures';

import { ChartImage } from './ChartImage';

const OUTER_RADIUS = 92;
const INNER_RADIUS = 58;
const DIAMETER = 2 * OUTER_RADIUS;
const VIEW_BOX = `${-OUTER_RADIUS} ${-OUTER_RADIUS} ${DIAMETER} ${DIAMETER}`;
const CENTER_TEXT_WIDTH = 104;
const SLICE_GAP_RADIANS = 0.025;

const createSlices = pie<CategoryFigures>()
  .value((figures) => figures.spentMinor)
  .sort(null)
  .padAngle(SLICE_GAP_RADIANS);
const createSlicePath = arc();

type Props = { categories: CategoryFigures[]; spentMinor: number };

export function CategoryDonut({ categories, spentMinor }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatMoney, formatPercent } = useFormats();
  const usedCategories = categories.filter((figures) => figures.spentMinor > 0);
  const facts = usedCategories.map(
    ({ category, shareOfSpent }) =>
      `${t(`categories.${category}`)} ${formatPercent(shareOfSpent * 100)}`,
  );

  return (
    <ChartImage title={t('stats.byCategory')} facts={facts} style={styles.chart}>
      <Svg width={DIAMETER} height={DIAMETER} viewBox={VIEW_BOX}>
        {createSlices(usedCategories).map((slice) => (
          <Path
            key={slice.data.category}
            d={
              createSlicePath({ ...slice, innerRadius: INNER_RADIUS, outerRadius: OUTER_RADIUS }) ??
              ''
            }
            fill={colors[slice.data.category]}
          />
        ))}
      </Svg>
      <View style={styles.center}>
        <Typography variant="caption" isCentered maxFontSizeMultiplier={1.3}>
          {t('figures.spent')}
        </Typography>
        <FittedAmount variant="title" maxWidth={CENTER_TEXT_WIDTH}>
          {formatMoney(spentMinor)}
        </FittedAmount>
      </View>
    </ChartImage>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'center', justifyContent: 'center', paddingVertical: 8 },
  center: { position: 'absolute' },
});
