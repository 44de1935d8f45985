import { useFormats } from '@/hooks/useFormats';
import { getMonthOf, getYearOf, type Period } from '@/lib/kakeibo/calendar';

export function usePeriodName(period: Period): string {
  const { formatDateRange, formatMonthTitle } = useFormats();
  switch (period.unit) {
    case 'week':
      return formatDateRange(period);
    case 'month':
      return formatMonthTitle(getMonthOf(period.from));
    case 'year':
      return String(getYearOf(period.from));
  }
}
