import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Dialog } from '@/components/ui/overlay/Dialog';
import { Stepper } from '@/components/ui/Stepper';
import { Typography } from '@/components/ui/Typography';
import { useFormats } from '@/hooks/useFormats';
import { useToday } from '@/hooks/useToday';
import {
  getMonthOf,
  getYearOf,
  getYearRange,
  listMonths,
  type Month,
} from '@/lib/kakeibo/calendar';

type Props = { selectedMonth: Month; onSelect: (month: Month) => void; onDismiss: () => void };

export function MonthPickerDialog({ selectedMonth, onSelect, onDismiss }: Props) {
  const { t } = useTranslation();
  const { formatShortMonth, formatMonthTitle } = useFormats();
  const today = useToday();
  const [year, setYear] = useState(getYearOf(selectedMonth));

  return (
    <Dialog
      title={t('month.pickerTitle')}
      onDismiss={onDismiss}
      actions={
        <>
          <Button label={t('common.cancel')} onPress={onDismiss} />
          <Button
            variant="filled"
            label={t('filters.thisMonth')}
            onPress={() => onSelect(getMonthOf(today))}
          />
        </>
      }
    >
      <Stepper
        periodName={String(year)}
        previous={{ label: t('previousPeriod.year'), onPress: () => setYear(year - 1) }}
        next={{ label: t('nextPeriod.year'), onPress: () => setYear(year + 1) }}
      >
        <Typography variant="heading">{String(year)}</Typography>
      </Stepper>
      <ChipGroup role="radiogroup" label={t('periods.month')}>
        {listMonths(getYearRange(year)).map((month) => (
          <Chip
            key={month}
            role="radio"
            label={formatShortMonth(month)}
            accessibleName={formatMonthTitle(month)}
            isSelected={month === selectedMonth}
            onPress={() => onSelect(month)}
            style={styles.month}
          />
        ))}
      </ChipGroup>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  month: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: 0 },
});
