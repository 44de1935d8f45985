import { useTranslation } from 'react-i18next';

import { EntryList } from '@/components/entries/EntryList';
import { AddEntryButton } from '@/components/entry/AddEntryButton';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { BackButton } from '@/components/ui/screen/LeaveButton';
import { openNewEntry } from '@/hooks/navigation';
import { useFormats } from '@/hooks/useFormats';
import { useJournalQuery } from '@/hooks/useJournalQuery';
import { useDateParam } from '@/hooks/useRouteParams';
import { listTags } from '@/lib/journal/tags';

export default function DayRoute() {
  const { t } = useTranslation();
  const { formatDay } = useFormats();
  const date = useDateParam();
  const tags = useJournalQuery(listTags);

  return (
    <EntryList
      title={formatDay(date)}
      filter={{ from: date, to: date }}
      tags={tags ?? []}
      headerLeft={<BackButton />}
      floatingButton={<AddEntryButton date={date} />}
      renderEmpty={() => (
        <EmptyMessage
          icon="leaf"
          title={t('calendar.emptyTitle')}
          message={t('calendar.emptyMessage')}
          action={{ label: t('entries.logFirst'), onPress: () => openNewEntry(date) }}
        />
      )}
    />
  );
}
