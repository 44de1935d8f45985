import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { sharedStyles } from '@/components/ui/sharedStyles';
import { Typography } from '@/components/ui/Typography';
import { useColumn } from '@/hooks/useColumn';
import { useFormats } from '@/hooks/useFormats';
import type { CalendarWeek } from '@/lib/kakeibo/spendingCalendar';
import { MIN_TOUCH_SIZE } from '@/lib/theme/metrics';

import { DayCell } from './DayCell';
import { WeekTotal } from './WeekTotal';

const DAYS_PER_WEEK = 7;
/** Seven touch targets and the card's borders. On the narrowest phones this uses the margins. */
const MIN_GRID_WIDTH = DAYS_PER_WEEK * MIN_TOUCH_SIZE + 2;

type Props = { weeks: CalendarWeek[] };

export function CalendarGrid({ weeks }: Props) {
  const { t } = useTranslation();
  const { formatShortWeekday } = useFormats();
  const width = Math.min(Math.max(useColumn().width, MIN_GRID_WIDTH), useWindowDimensions().width);
  const spendFreeCount = weeks.flatMap((week) => week.days).filter((day) => day.isSpendFree).length;

  return (
    <View style={[sharedStyles.stack, styles.centered, { width }]}>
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
        <View style={[sharedStyles.tightRow, styles.centered]}>
          <Icon name="leaf" size={16} color="positive" />
          <Typography color="muted" style={sharedStyles.shrink}>
            {t('calendar.spendFreeDays', { count: spendFreeCount })}
          </Typography>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignSelf: 'center' },
  days: { flexDirection: 'row' },
});
