import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { NavigationRow } from '@/components/ui/NavigationRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { replaceFilter } from '@/hooks/store/entryFilterSlice';
import { useAction } from '@/hooks/useAction';
import { useRequestConfirmation } from '@/hooks/useConfirm';
import { useJournal } from '@/hooks/useJournal';
import { useShowToast } from '@/hooks/useToast';
import { eraseEverything } from '@/lib/journal/erase';

export function DataRows() {
  const { t } = useTranslation();
  const journal = useJournal();
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const requestConfirmation = useRequestConfirmation();
  const { runAction } = useAction();

  async function eraseIfConfirmed() {
    const isConfirmed = await requestConfirmation({
      title: t('erase.confirmTitle'),
      message: t('erase.confirmMessage'),
      confirmLabel: t('erase.title'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await eraseEverything(journal);
    dispatch(replaceFilter({}));
    showToast({ message: t('erase.done') });
  }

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
          onPress={() => runAction(eraseIfConfirmed)}
        />
      </RowGroup>
    </Section>
  );
}
