import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/ui/form/DateTimeField';
import { SelectRow } from '@/components/ui/form/SelectRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useFormats } from '@/hooks/useFormats';
import { MAX_REMINDER_DAY, REMINDER_MODES, type ReminderSettings } from '@/lib/kakeibo/reminder';
import type { Settings } from '@/lib/kakeibo/settings';

const DAY_OPTIONS = Array.from({ length: MAX_REMINDER_DAY }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

type Props = { settings: Settings; onChange: (changes: Partial<ReminderSettings>) => void };

export function ReminderFields({ settings, onChange }: Props) {
  const { t } = useTranslation();
  const { formatTime, formatWeekday } = useFormats();
  const weekdays = Array.from({ length: 7 }, (_, index) => (settings.weekStart + index) % 7);

  return (
    <>
      <SegmentedControl
        label={t('reminders.frequency')}
        options={REMINDER_MODES.filter((mode) => mode !== 'off').map((value) => ({
          value,
          label: t(`reminders.modes.${value}`),
        }))}
        value={settings.reminderMode}
        onChange={(reminderMode) => onChange({ reminderMode })}
      />
      <RowGroup>
        {settings.reminderMode === 'weekly' && (
          <SelectRow
            icon="calendar-week-outline"
            title={t('reminders.weekday')}
            options={weekdays.map((value) => ({ value, label: formatWeekday(value) }))}
            value={settings.reminderWeekday}
            onChange={(reminderWeekday) => onChange({ reminderWeekday })}
          />
        )}
        {settings.reminderMode === 'monthly' && (
          <SelectRow
            icon="calendar-month-outline"
            title={t('reminders.day')}
            options={DAY_OPTIONS}
            value={settings.reminderDay}
            onChange={(reminderDay) => onChange({ reminderDay })}
          />
        )}
        <DateTimeField
          mode="time"
          label={t('reminders.time')}
          value={settings.reminderTime}
          valueText={formatTime(settings.reminderTime)}
          fallbackValue={settings.reminderTime}
          onChange={(reminderTime) => onChange({ reminderTime })}
        />
      </RowGroup>
    </>
  );
}
