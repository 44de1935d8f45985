import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { useColors } from '@/hooks/useColors';
import { useFormats } from '@/hooks/useFormats';
import { getMonthRange, listMonths, type Month, type Period } from '@/lib/kakeibo/calendar';
import { getSpentMinor, sumDayTotals, type DayTotals } from '@/lib/kakeibo/totals';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/metrics';

import { BarChartCard, CategoryLegend, useChartWidth } from './BarChartCard';
import { CHART_LABEL_HEIGHT, ChartLabel } from './ChartLabel';
import { StackedBar } from './StackedBar';
import { useDescribeSpending } from './useDescribeSpending';

const PLOT_HEIGHT = 84;
const CELL_HEIGHT = PLOT_HEIGHT + 2 * CHART_LABEL_HEIGHT;
const BAR_WIDTH = 24;

type Props = { period: Period; dayTotals: DayTotals[]; onSelect: (month: Month) => void };

export function MonthlyBars({ period, dayTotals, onSelect }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const width = useChartWidth();
  const describeSpending = useDescribeSpending();
  const { formatCompactAmount, formatMonthTitle, formatShortMonth } = useFormats();

  const bars = listMonths(period).map((month) => {
    const totals = sumDayTotals(dayTotals, getMonthRange(month));
    return { month, totals, spentMinor: getSpentMinor(totals) };
  });
  const maxMinor = Math.max(...bars.map((bar) => bar.spentMinor));
  // Twelve touch targets do not fit across a phone, so there the year takes two rows on one scale.
  const columnCount = width / bars.length >= MIN_TOUCH_SIZE ? bars.length : bars.length / 2;
  const cellWidth = Math.floor(width / columnCount);

  return (
    <Section title={t('stats.byMonth')}>
      <BarChartCard>
        <View style={styles.grid}>
          {bars.map(({ month, totals, spentMinor }) => (
            <Touchable
              key={month}
              aria-label={describeSpending(formatMonthTitle(month), totals)}
              onPress={() => onSelect(month)}
            >
              <Svg
                width={cellWidth}
                height={CELL_HEIGHT}
                viewBox={`0 ${-CHART_LABEL_HEIGHT} ${cellWidth} ${CELL_HEIGHT}`}
              >
                <Line x2={cellWidth} y1={PLOT_HEIGHT} y2={PLOT_HEIGHT} stroke={colors.border} />
                <StackedBar
                  totals={totals}
                  maxMinor={maxMinor}
                  left={(cellWidth - BAR_WIDTH) / 2}
                  width={BAR_WIDTH}
                  height={PLOT_HEIGHT}
                />
                {spentMinor > 0 && (
                  <ChartLabel
                    centerX={cellWidth / 2}
                    top={PLOT_HEIGHT * (1 - spentMinor / maxMinor) - CHART_LABEL_HEIGHT}
                  >
                    {formatCompactAmount(spentMinor)}
                  </ChartLabel>
                )}
                <ChartLabel centerX={cellWidth / 2} top={PLOT_HEIGHT + 2}>
                  {formatShortMonth(month)}
                </ChartLabel>
              </Svg>
            </Touchable>
          ))}
        </View>
        <CategoryLegend />
      </BarChartCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: SPACING.inner },
});
