import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NavigationRow } from '@/components/ui/NavigationRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useEraseJournal } from '@/hooks/useEraseJournal';

export function DataRows() {
  const { t } = useTranslation();
  const eraseJournal = useEraseJournal();

  return (
    <Section title={t('settings.dataSection')}>
      <RowGroup>
        <NavigationRow
          icon="export-variant"
          title={t('export.title')}
          onPress={() => router.navigate('/settings/export')}
        />
        <NavigationRow
          icon="backup-restore"
          title={t('restore.title')}
          onPress={() => router.navigate('/settings/restore')}
        />
        <NavigationRow
          icon="file-table-outline"
          title={t('import.title')}
          onPress={() => router.navigate('/settings/import')}
        />
        <NavigationRow
          isDestructive
          icon="trash-can-outline"
          title={t('erase.title')}
          onPress={eraseJournal}
        />
      </RowGroup>
    </Section>
  );
}
