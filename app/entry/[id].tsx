import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EntryEditor } from '@/components/entry/EntryEditor';
import { LoadingScreen } from '@/components/ui/screen/LoadingScreen';
import { useInitialQuery } from '@/hooks/useJournalQuery';
import { getEntry } from '@/lib/journal/entries';

export default function EditEntryRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useInitialQuery(getEntry, id);

  if (entry === undefined) return <LoadingScreen title={t('entry.editTitle')} />;
  return entry ? <EntryEditor key={entry.id} entry={entry} /> : <Redirect href="/" />;
}
