import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { sharedStyles } from '@/components/ui/sharedStyles';
import { Stepper } from '@/components/ui/Stepper';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { selectMonth } from '@/hooks/navigation';
import { useFormats } from '@/hooks/useFormats';
import { useToday } from '@/hooks/useToday';
import { shiftMonth, type Month } from '@/lib/kakeibo/calendar';
import { CORNER_RADIUS, SPACING } from '@/lib/theme/metrics';

import { MonthPickerDialog } from './MonthPickerDialog';

type Props = { month: Month };

/** Changes the `month` parameter of the current route. */
export function MonthStepper({ month }: Props) {
  const { t } = useTranslation();
  const { formatMonthTitle } = useFormats();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function showMonth(newMonth: Month) {
    setIsPickerOpen(false);
    selectMonth(newMonth, today);
  }

  return (
    <Stepper
      periodName={formatMonthTitle(month)}
      previous={{
        label: t('previousPeriod.month'),
        onPress: () => showMonth(shiftMonth(month, -1)),
      }}
      next={{ label: t('nextPeriod.month'), onPress: () => showMonth(shiftMonth(month, 1)) }}
    >
      <Touchable
        testID="month-name"
        accessibilityHint={t('month.pickerTitle')}
        onPress={() => setIsPickerOpen(true)}
        style={styles.name}
      >
        <Typography variant="heading" isCentered style={sharedStyles.shrink}>
          {formatMonthTitle(month)}
        </Typography>
        <Icon name="menu-down" color="muted" />
      </Touchable>
      {isPickerOpen && (
        <MonthPickerDialog
          selectedMonth={month}
          onSelect={showMonth}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Stepper>
  );
}

const styles = StyleSheet.create({
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    paddingLeft: 26,
    paddingRight: SPACING.tight,
    borderRadius: CORNER_RADIUS,
  },
});
