import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Line, Path } from 'react-native-svg';

import { BarChartCard, useChartWidth } from '@/components/stats/BarChartCard';
import { createBarPath } from '@/components/stats/barPath';
import { ChartImage } from '@/components/stats/ChartImage';
import { CHART_LABEL_HEIGHT, ChartLabel } from '@/components/stats/ChartLabel';
import { Typography } from '@/components/ui/Typography';
import { useColors } from '@/hooks/useColors';
import { useFormats } from '@/hooks/useFormats';
import { getYearRange, listMonths, type Month } from '@/lib/kakeibo/calendar';
import type { MonthRecord } from '@/lib/kakeibo/monthRecord';

import { useDescribeSaving } from './useDescribeSaving';

const PLOT_HEIGHT = 120;
const GOAL_LINE_WIDTH = 2;

type Props = { year: number; records: MonthRecord[] };

/** Each month's saving as a bar, with its goal as a line across it. */
export function SavingsChart({ year, records }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const width = useChartWidth();
  const describeSaving = useDescribeSaving();
  const { formatMonthTitle, formatMonthInitial } = useFormats();

  const months = listMonths(getYearRange(year));
  const bars = records.flatMap(({ month, saving }) => (saving ? [{ month, ...saving }] : []));
  const maxMinor = Math.max(1, ...bars.flatMap((bar) => [bar.goalMinor, bar.savedMinor]));
  const minMinor = Math.min(0, ...bars.map((bar) => bar.savedMinor));
  const slotWidth = width / months.length;
  const getX = (month: Month, slotFraction: number) =>
    (months.indexOf(month) + slotFraction) * slotWidth;
  const getY = (amountMinor: number) =>
    GOAL_LINE_WIDTH +
    ((maxMinor - amountMinor) / (maxMinor - minMinor)) * (PLOT_HEIGHT - GOAL_LINE_WIDTH);

  return (
    <BarChartCard>
      <ChartImage
        title={t('journal.savingsChart')}
        facts={bars.map((bar) => `${formatMonthTitle(bar.month)}, ${describeSaving(bar)}`)}
      >
        <Svg width={width} height={PLOT_HEIGHT + CHART_LABEL_HEIGHT}>
          <Line x2={width} y1={getY(0)} y2={getY(0)} stroke={colors.border} />
          {bars.map(({ month, goalMinor, savedMinor }) => (
            <Fragment key={month}>
              <Path
                fill={savedMinor >= goalMinor ? colors.positive : colors.muted}
                d={createBarPath({
                  left: getX(month, 0.25),
                  width: slotWidth / 2,
                  base: getY(0),
                  tip: getY(savedMinor),
                  isRounded: true,
                })}
              />
              <Line
                x1={getX(month, 0.1)}
                x2={getX(month, 0.9)}
                y1={getY(goalMinor)}
                y2={getY(goalMinor)}
                stroke={colors.text}
                strokeWidth={GOAL_LINE_WIDTH}
              />
            </Fragment>
          ))}
          {months.map((month) => (
            <ChartLabel key={month} centerX={getX(month, 0.5)} top={PLOT_HEIGHT + 2}>
              {formatMonthInitial(month)}
            </ChartLabel>
          ))}
        </Svg>
      </ChartImage>
      <Typography variant="caption" isCentered>
        {t('journal.savingsLegend')}
      </Typography>
    </BarChartCard>
  );
}
