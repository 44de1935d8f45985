import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FittedAmount } from '@/components/ui/FittedAmount';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useColors } from '@/hooks/useColors';
import { useFormats } from '@/hooks/useFormats';
import { useToday } from '@/hooks/useToday';
import { joinFacts } from '@/lib/i18n/facts';
import { getDayOfMonth } from '@/lib/kakeibo/calendar';
import type { CalendarDay } from '@/lib/kakeibo/spendingCalendar';
import { SPACING } from '@/lib/theme/metrics';

type Props = { day: CalendarDay; width: number };

/** Shows a day number and a rounded amount. A screen reader gets the full date and amount. */
export function DayCell({ day: { date, spentMinor, isSpendFree }, width }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatMoney, formatCompactAmount, formatDayWithWeekday, toSpokenText } = useFormats();
  const isToday = date === useToday();
  const dayName = joinFacts(
    formatDayWithWeekday(date),
    isToday && t('common.today'),
    isSpendFree && t('calendar.nothingSpent'),
  );

  return (
    <Touchable onPress={() => router.navigate(`/calendar/${date}`)} style={styles.cell}>
      <View
        role="img"
        collapsable={false}
        aria-label={dayName}
        style={[styles.number, isToday && { backgroundColor: colors.accent }]}
      >
        <Typography
          variant="caption"
          color={isToday ? 'onAccent' : 'muted'}
          maxFontSizeMultiplier={1.3}
        >
          {String(getDayOfMonth(date))}
        </Typography>
      </View>
      {isSpendFree && <Icon name="leaf" size={16} color="positive" />}
      {spentMinor > 0 && (
        <View
          role="img"
          collapsable={false}
          aria-label={toSpokenText(formatMoney(spentMinor))}
          style={[styles.amount, { backgroundColor: colors.track }]}
        >
          <FittedAmount variant="label" maxWidth={width - SPACING.inner}>
            {formatCompactAmount(spentMinor)}
          </FittedAmount>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: 64,
    paddingVertical: SPACING.inner,
    borderRadius: SPACING.item,
  },
  amount: {
    alignSelf: 'stretch',
    marginHorizontal: 3,
    paddingVertical: 2,
    borderRadius: SPACING.inner,
  },
  number: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
});
