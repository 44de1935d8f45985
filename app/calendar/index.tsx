import { useTranslation } from 'react-i18next';

import { CalendarGrid } from '@/components/calendar/CalendarGrid';
import { MonthStepper } from '@/components/month/MonthStepper';
import { BackButton } from '@/components/ui/screen/LeaveButton';
import { ScrollScreen } from '@/components/ui/screen/ScrollScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useJournalQuery } from '@/hooks/useJournalQuery';
import { useMonthParam } from '@/hooks/useRouteParams';
import { getSpendingCalendar } from '@/lib/journal/calendar';

export default function CalendarRoute() {
  const { t } = useTranslation();
  const month = useMonthParam();
  const weeks = useJournalQuery(getSpendingCalendar, month);

  return (
    <ScrollScreen title={t('calendar.title')} headerLeft={<BackButton />}>
      <MonthStepper month={month} />
      {weeks ? <CalendarGrid weeks={weeks} /> : <Skeleton />}
    </ScrollScreen>
  );
}
