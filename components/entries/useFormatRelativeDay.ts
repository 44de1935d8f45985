import { useTranslation } from 'react-i18next';

import { useFormats } from '@/hooks/useFormats';
import { useToday } from '@/hooks/useToday';
import { shiftDay, type Day } from '@/lib/kakeibo/calendar';

export function useFormatRelativeDay(): (day: Day) => string {
  const { t } = useTranslation();
  const { formatDayWithWeekday } = useFormats();
  const today = useToday();
  const yesterday = shiftDay(today, -1);

  return function formatRelativeDay(day) {
    if (day === today) return t('common.today');
    if (day === yesterday) return t('common.yesterday');
    return formatDayWithWeekday(day);
  };
}
