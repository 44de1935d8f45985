import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateTimeField } from '@/components/ui/form/DateTimeField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useFormats } from '@/hooks/useFormats';
import { useToday } from '@/hooks/useToday';
import { isValidDay, shiftDay, type Day } from '@/lib/kakeibo/calendar';
import { getLatestEntryDate } from '@/lib/kakeibo/entry';
import { SPACING } from '@/lib/theme/metrics';

type Props = { value: Day; error?: string; onChange: (date: Day) => void };

export function EntryDateField({ value, error, onChange }: Props) {
  const { t } = useTranslation();
  const { formatDayWithWeekday } = useFormats();
  const today = useToday();
  const shortcuts = [
    { value: today, label: t('common.today') },
    { value: shiftDay(today, -1), label: t('common.yesterday') },
  ];

  return (
    <View>
      <DateTimeField
        mode="date"
        label={t('common.date')}
        value={value}
        valueText={isValidDay(value) ? formatDayWithWeekday(value) : value}
        fallbackValue={today}
        maximumDay={getLatestEntryDate(today)}
        error={error}
        onChange={onChange}
      />
      <View style={styles.shortcuts}>
        <SegmentedControl
          label={t('entry.dayShortcuts')}
          options={shortcuts}
          value={value}
          onChange={onChange}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { paddingHorizontal: SPACING.rowInset, paddingBottom: SPACING.item },
});
