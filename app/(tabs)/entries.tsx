import { useTranslation } from 'react-i18next';

import { EntryList } from '@/components/entries/EntryList';
import { FilterControls } from '@/components/entries/FilterControls';
import { AddEntryButton } from '@/components/entry/AddEntryButton';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { openNewEntry } from '@/hooks/navigation';
import { useEntryFilter } from '@/hooks/useEntryFilter';
import { useJournalQuery } from '@/hooks/useJournalQuery';
import { listTags } from '@/lib/journal/tags';
import { isFilterActive, type EntryFilter } from '@/lib/kakeibo/entryFilter';

export default function EntriesRoute() {
  const { t } = useTranslation();
  const tags = useJournalQuery(listTags);
  const { filter, setFilter } = useEntryFilter(tags);

  function renderEmpty(appliedFilter: EntryFilter) {
    return isFilterActive(appliedFilter) ? (
      <EmptyMessage
        icon="magnify"
        title={t('entries.noMatchesTitle')}
        message={t('entries.noMatchesMessage')}
        action={{ label: t('filters.clear'), onPress: () => setFilter({}) }}
      />
    ) : (
      <EmptyMessage
        icon="text-box-outline"
        title={t('entries.emptyTitle')}
        message={t('entries.emptyMessage')}
        action={{ label: t('entries.logFirst'), onPress: () => openNewEntry() }}
      />
    );
  }

  return (
    <EntryList
      title={t('tabs.entries')}
      filter={filter}
      tags={tags ?? []}
      controls={<FilterControls filter={filter} tags={tags ?? []} onChange={setFilter} />}
      floatingButton={<AddEntryButton />}
      renderEmpty={renderEmpty}
    />
  );
}
