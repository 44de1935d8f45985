import { useTranslation } from 'react-i18next';

import { YearList } from '@/components/journal/YearList';
import { BackButton } from '@/components/ui/screen/LeaveButton';
import { ScrollScreen } from '@/components/ui/screen/ScrollScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useJournalQuery } from '@/hooks/useJournalQuery';
import { listRecordedYears } from '@/lib/journal/history';

export default function JournalRoute() {
  const { t } = useTranslation();
  const years = useJournalQuery(listRecordedYears);

  return (
    <ScrollScreen title={t('journal.title')} headerLeft={<BackButton />}>
      {years ? <YearList years={years} /> : <Skeleton />}
    </ScrollScreen>
  );
}
