import { useTranslation } from 'react-i18next';
import Svg, { Line } from 'react-native-svg';

import { Section } from '@/components/ui/Section';
import { useColors } from '@/hooks/useColors';
import { useFormats } from '@/hooks/useFormats';
import { getDayOfMonth, listDays, type Day, type Period } from '@/lib/kakeibo/calendar';
import { getSpentMinor, type DayTotals } from '@/lib/kakeibo/totals';

import { BarChartCard, CategoryLegend, useChartWidth } from './BarChartCard';
import { ChartImage } from './ChartImage';
import { CHART_LABEL_HEIGHT, ChartLabel } from './ChartLabel';
import { StackedBar } from './StackedBar';
import { useDescribeSpending } from './useDescribeSpending';

const PLOT_HEIGHT = 132;
const MAX_BAR_WIDTH = 24;
const BAR_WIDTH_RATIO = 0.68;

type Props = { period: Period; dayTotals: DayTotals[] };

export function DailyBars({ period, dayTotals }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const width = useChartWidth();
  const describeSpending = useDescribeSpending();
  const { formatMoney, formatDayWithWeekday, formatShortWeekday } = useFormats();

  const days = listDays(period);
  const spendingDays = dayTotals.filter((totals) => getSpentMinor(totals) > 0);
  const maxMinor = Math.max(...spendingDays.map(getSpentMinor));
  const slotWidth = width / days.length;
  const barWidth = Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const getCenterX = (day: Day) => (days.indexOf(day) + 0.5) * slotWidth;

  const isWeek = period.unit === 'week';
  const labelledDays = isWeek ? days : days.filter((day) => getDayOfMonth(day) % 7 === 1);
  const facts = spendingDays.map((totals) =>
    describeSpending(formatDayWithWeekday(totals.date), totals),
  );

  return (
    <Section
      title={t('stats.byDay')}
      caption={t('stats.highestDay', { amount: formatMoney(maxMinor) })}
    >
      <BarChartCard>
        <ChartImage title={t('stats.byDay')} facts={facts}>
          <Svg width={width} height={PLOT_HEIGHT + CHART_LABEL_HEIGHT}>
            <Line x2={width} y1={PLOT_HEIGHT} y2={PLOT_HEIGHT} stroke={colors.border} />
            {spendingDays.map((totals) => (
              <StackedBar
                key={totals.date}
                totals={totals}
                maxMinor={maxMinor}
                left={getCenterX(totals.date) - barWidth / 2}
                width={barWidth}
                height={PLOT_HEIGHT}
              />
            ))}
            {labelledDays.map((day) => (
              <ChartLabel key={day} centerX={getCenterX(day)} top={PLOT_HEIGHT + 2}>
                {isWeek ? formatShortWeekday(day) : String(getDayOfMonth(day))}
              </ChartLabel>
            ))}
          </Svg>
        </ChartImage>
        <CategoryLegend />
      </BarChartCard>
    </Section>
  );
}
