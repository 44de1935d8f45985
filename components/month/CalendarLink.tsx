import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { sharedStyles } from '@/components/ui/sharedStyles';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useFormats } from '@/hooks/useFormats';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { calculateAllowance } from '@/lib/kakeibo/allowance';
import { getMonthOf, type Month } from '@/lib/kakeibo/calendar';
import { CORNER_RADIUS, SPACING } from '@/lib/theme/metrics';

type Props = {
  month: Month;
  /** null for a month with no plan. */
  remainingMinor: number | null;
};

/** The caption under the hero, which opens the calendar. */
export function CalendarLink({ month, remainingMinor }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  const { weekStart } = useSettings();
  const today = useToday();
  const isOverspent = remainingMinor !== null && remainingMinor < 0;
  const color = isOverspent ? 'negative' : 'muted';

  function describeAllowance(): string {
    if (isOverspent) return t('month.overPlan', { amount: formatMoney(-remainingMinor) });
    if (remainingMinor === null || month !== getMonthOf(today)) return t('month.dayByDay');
    const { perDayMinor, restOfWeekMinor } = calculateAllowance(remainingMinor, today, weekStart);
    return t('month.allowance', {
      perDay: formatMoney(perDayMinor),
      week: formatMoney(restOfWeekMinor),
    });
  }

  return (
    <Touchable
      testID="month-allowance"
      accessibilityHint={t('month.opensCalendar')}
      onPress={() => router.navigate({ pathname: '/calendar', params: { month } })}
      style={styles.link}
    >
      <Typography variant="caption" color={color} isCentered style={sharedStyles.shrink}>
        {describeAllowance()}
      </Typography>
      <Icon name="chevron-right" size={16} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: '100%',
    marginTop: -SPACING.tight,
    paddingLeft: SPACING.section,
    paddingRight: SPACING.inner,
    borderRadius: CORNER_RADIUS,
  },
});
