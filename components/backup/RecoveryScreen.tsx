import { useTranslation } from 'react-i18next';

import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/screen/ScrollScreen';
import { Typography } from '@/components/ui/Typography';
import { useAction } from '@/hooks/useAction';
import { useRestore } from '@/hooks/useRestore';
import { useServices } from '@/hooks/useServices';
import { useDescribeError } from '@/hooks/useToast';
import { recoverJournal, shareDamagedJournal } from '@/lib/journal/recovery';
import { JournalError } from '@/lib/kakeibo/errors';

import { SnapshotList } from './SnapshotList';

type Props = { error: unknown; onRetry: () => void };

export function RecoveryScreen({ error, onRetry }: Props) {
  const { t } = useTranslation();
  const services = useServices();
  const describeError = useDescribeError();
  const { runAction, isRunning: isSharing } = useAction();
  const { isRestoring, restoreFromFile, restoreSnapshot } = useRestore({
    consequence: t('recovery.consequence'),
    applyRestore: (preview) => recoverJournal(services, preview).then(onRetry),
  });
  const isBusy = isSharing || isRestoring;

  return (
    <ScrollScreen title={t('common.appName')}>
      <EmptyMessage
        icon="database-alert-outline"
        title={t('recovery.title')}
        message={
          error instanceof JournalError
            ? describeError(error)
            : t('recovery.unknownCause', { cause: String(error) })
        }
        action={{ label: t('recovery.retry'), onPress: onRetry, disabled: isBusy }}
      />
      <Typography color="muted">{t('recovery.message')}</Typography>
      <RowGroup>
        <NavigationRow
          icon="export-variant"
          title={t('recovery.exportFile')}
          isBusy={isSharing}
          disabled={isBusy}
          onPress={() => runAction(() => shareDamagedJournal(services))}
        />
        <NavigationRow
          icon="file-outline"
          title={t('restore.fromFile')}
          isBusy={isRestoring}
          disabled={isBusy}
          onPress={restoreFromFile}
        />
      </RowGroup>
      <SnapshotList isBusy={isBusy} onSelect={restoreSnapshot} />
    </ScrollScreen>
  );
}
