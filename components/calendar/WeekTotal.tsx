import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { sharedStyles } from '@/components/ui/sharedStyles';
import { Typography } from '@/components/ui/Typography';
import { useFormats } from '@/hooks/useFormats';
import { joinFacts } from '@/lib/i18n/facts';
import type { CalendarWeek } from '@/lib/kakeibo/spendingCalendar';
import { SPACING } from '@/lib/theme/metrics';

type Props = { week: CalendarWeek };

export function WeekTotal({ week: { spentMinor, shareMinor } }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  const spent = formatMoney(spentMinor);
  const excessMinor = shareMinor === null ? 0 : spentMinor - shareMinor;
  const isOverspent = excessMinor > 0;

  return (
    <View style={[sharedStyles.row, styles.row]}>
      {shareMinor !== null && (
        <View style={styles.bar}>
          <ProgressBar
            fraction={spentMinor / Math.max(shareMinor, 1)}
            color={isOverspent ? 'negative' : 'positive'}
          />
        </View>
      )}
      <Typography
        testID="week-total"
        variant="caption"
        color={isOverspent ? 'negative' : 'muted'}
        style={styles.text}
      >
        {joinFacts(
          shareMinor === null
            ? t('entries.spent', { amount: spent })
            : t('calendar.weekTotal', { spent, share: formatMoney(shareMinor) }),
          isOverspent && t('calendar.weekOver', { amount: formatMoney(excessMinor) }),
        )}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: SPACING.rowInset,
    paddingTop: SPACING.tight,
    paddingBottom: SPACING.item,
  },
  bar: { width: '28%' },
  text: { flex: 1, textAlign: 'right' },
});
