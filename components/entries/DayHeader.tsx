import { StyleSheet, View } from 'react-native';

import { sharedStyles } from '@/components/ui/sharedStyles';
import { Typography } from '@/components/ui/Typography';
import { useColors } from '@/hooks/useColors';
import { useFormats } from '@/hooks/useFormats';
import { getSpentMinor, type DayTotals } from '@/lib/kakeibo/totals';
import { SPACING } from '@/lib/theme/metrics';

import { useFormatRelativeDay } from './useFormatRelativeDay';

type Props = { totals: DayTotals };

export function DayHeader({ totals }: Props) {
  const colors = useColors();
  const formatRelativeDay = useFormatRelativeDay();
  const { formatMoney, formatMoneyChange } = useFormats();
  const spentMinor = getSpentMinor(totals);

  return (
    <View
      accessible
      role="heading"
      testID="day-header"
      style={[sharedStyles.spreadRow, styles.header, { backgroundColor: colors.page }]}
    >
      <Typography variant="label" style={styles.day}>
        {formatRelativeDay(totals.date)}
      </Typography>
      {totals.incomeMinor > 0 && (
        <Typography variant="label" color="positive" isNumeric>
          {formatMoneyChange(totals.incomeMinor)}
        </Typography>
      )}
      {spentMinor > 0 && (
        <Typography variant="label" color="muted" isNumeric>
          {formatMoney(spentMinor)}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.section, paddingBottom: SPACING.inner },
  day: { flexGrow: 1 },
});
