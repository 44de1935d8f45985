import { useTranslation } from 'react-i18next';

import { SnapshotList } from '@/components/backup/SnapshotList';
import { CaptionedGroup } from '@/components/ui/CaptionedGroup';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { BackButton } from '@/components/ui/screen/LeaveButton';
import { ScrollScreen } from '@/components/ui/screen/ScrollScreen';
import { useJournal } from '@/hooks/useJournal';
import { useRestore } from '@/hooks/useRestore';
import { restoreJournal } from '@/lib/journal/restore';

export default function RestoreRoute() {
  const { t } = useTranslation();
  const journal = useJournal();
  const { isRestoring, restoreFromFile, restoreSnapshot } = useRestore({
    consequence: t('restore.consequence'),
    applyRestore: (preview) => restoreJournal(journal, preview),
  });

  return (
    <ScrollScreen title={t('restore.title')} headerLeft={<BackButton />}>
      <CaptionedGroup caption={t('restore.fromFileHint')}>
        <NavigationRow
          icon="file-outline"
          title={t('restore.fromFile')}
          isBusy={isRestoring}
          disabled={isRestoring}
          onPress={restoreFromFile}
        />
      </CaptionedGroup>
      <SnapshotList isBusy={isRestoring} onSelect={restoreSnapshot} />
    </ScrollScreen>
  );
}
