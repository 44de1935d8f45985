import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { DateTimeField } from '@/components/ui/form/DateTimeField';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useFormats } from '@/hooks/useFormats';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import {
  getMonthOf,
  getMonthRange,
  getWeekRange,
  getYearOf,
  getYearRange,
  shiftMonth,
  type DateRange,
} from '@/lib/kakeibo/calendar';
import { isDateRangeReversed } from '@/lib/kakeibo/entryFilter';

type Props = { range: Partial<DateRange>; onChange: (changes: Partial<DateRange>) => void };

export function DateRangeFields({ range, onChange }: Props) {
  const { t } = useTranslation();
  const { formatDay } = useFormats();
  const { weekStart } = useSettings();
  const today = useToday();
  const month = getMonthOf(today);
  const shortcuts = [
    { label: t('filters.anyTime'), from: undefined, to: undefined },
    { label: t('filters.thisWeek'), ...getWeekRange(today, weekStart) },
    { label: t('filters.thisMonth'), ...getMonthRange(month) },
    { label: t('filters.lastMonth'), ...getMonthRange(shiftMonth(month, -1)) },
    { label: t('filters.thisYear'), ...getYearRange(getYearOf(today)) },
  ];

  function renderField(name: keyof DateRange, error?: string) {
    const day = range[name];
    return (
      <DateTimeField
        mode="date"
        label={t(`filters.${name}`)}
        value={day ?? null}
        valueText={day ? formatDay(day) : t('filters.anyDate')}
        fallbackValue={today}
        error={error}
        onChange={(value) => onChange({ [name]: value })}
      />
    );
  }

  return (
    <Section title={t('filters.dates')}>
      <ChipGroup role="radiogroup" label={t('filters.dates')}>
        {shortcuts.map(({ label, from, to }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={from === range.from && to === range.to}
            onPress={() => onChange({ from, to })}
          />
        ))}
      </ChipGroup>
      <RowGroup>
        {renderField('from')}
        {renderField('to', isDateRangeReversed(range) ? t('validation.reversedRange') : undefined)}
      </RowGroup>
    </Section>
  );
}
