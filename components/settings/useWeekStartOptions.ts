import type { Option } from '@/components/ui/SegmentedControl';
import { useFormats } from '@/hooks/useFormats';
import type { WeekStart } from '@/lib/kakeibo/calendar';

const WEEK_STARTS: WeekStart[] = [1, 0];

export function useWeekStartOptions(): Option<WeekStart>[] {
  const { formatWeekday } = useFormats();
  return WEEK_STARTS.map((value) => ({ value, label: formatWeekday(value) }));
}
