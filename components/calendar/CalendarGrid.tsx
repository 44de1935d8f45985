import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RowGroup } from '@/components/ui/RowGroup';
import { sharedStyles } from '@/components/ui/sharedStyles';
import { Typography } from '@/components/ui/Typography';
import { useColumn } from '@/hooks/useColumn';
import { useFormats } from '@/hooks/useFormats';
import { joinFacts } from '@/lib/i18n/facts';
import type { CalendarWeek } from '@/lib/kakeibo/spendingCalendar';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/metrics';

import { DayCell } from './DayCell';

const DAYS_PER_WEEK = 7;
/** Seven touch targets and the card's borders. On the narrowest phones this uses the margins. */
const MIN_GRID_WIDTH = DAYS_PER_WEEK * MIN_TOUCH_SIZE + 2;

function WeekTotal({ week: { spentMinor, shareMinor } }: { week: CalendarWeek }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  const spent = formatMoney(spentMinor);
  const excessMinor = shareMinor === null ? 0 : spentMinor - shareMinor;

  return (
    <Typography
      testID="week-total"
      variant="caption"
      color={excessMinor > 0 ? 'negative' : 'muted'}
      style={styles.weekTotal}
    >
      {joinFacts(
        shareMinor === null
          ? t('entries.spent', { amount: spent })
          : t('calendar.weekTotal', { spent, share: formatMoney(shareMinor) }),
        excessMinor > 0 && t('calendar.weekOver', { amount: formatMoney(excessMinor) }),
      )}
    </Typography>
  );
}

type Props = { weeks: CalendarWeek[] };

export function CalendarGrid({ weeks }: Props) {
  const { t } = useTranslation();
  const { formatShortWeekday } = useFormats();
  const width = Math.min(Math.max(useColumn().width, MIN_GRID_WIDTH), useWindowDimensions().width);
  const spendFreeCount = weeks.flatMap((week) => week.days).filter((day) => day.isSpendFree).length;

  return (
    <View style={[sharedStyles.stack, styles.grid, { width }]}>
      <View aria-hidden style={styles.days}>
        {weeks[0]?.days.map(({ date }) => (
          <Typography
            key={date}
            variant="caption"
            isCentered
            maxFontSizeMultiplier={1.3}
            style={sharedStyles.fill}
          >
            {formatShortWeekday(date)}
          </Typography>
        ))}
      </View>
      <RowGroup>
        {weeks.map((week) => (
          <View key={week.range.from}>
            <View style={styles.days}>
              {week.days.map((day) =>
                day.isInMonth ? (
                  <DayCell key={day.date} day={day} width={width / DAYS_PER_WEEK} />
                ) : (
                  <View key={day.date} style={sharedStyles.fill} />
                ),
              )}
            </View>
            <WeekTotal week={week} />
          </View>
        ))}
      </RowGroup>
      {spendFreeCount > 0 && (
        <Typography color="muted" isCentered>
          {t('calendar.spendFreeDays', { count: spendFreeCount })}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { alignSelf: 'center' },
  days: { flexDirection: 'row' },
  weekTotal: { paddingHorizontal: SPACING.rowInset, paddingBottom: 10, textAlign: 'right' },
});
