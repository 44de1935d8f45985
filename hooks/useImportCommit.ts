import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { commitImport } from '@/lib/journal/importCommit';
import type { ImportPreview } from '@/lib/kakeibo/csv/preview';

import { useAction } from './useAction';
import { useJournal } from './useJournal';
import { useShowToast } from './useToast';

type Callbacks = { onImported: () => void; onStale: () => void };

export function useImportCommit(preview: ImportPreview, { onImported, onStale }: Callbacks) {
  const { t } = useTranslation();
  const journal = useJournal();
  const showToast = useShowToast();
  const { runAction, isRunning } = useAction();
  const [abortController, setAbortController] = useState<AbortController>();
  const [writtenCount, setWrittenCount] = useState(0);

  // On iOS the screen can be swiped away and discarded while the import runs.
  useEffect(() => () => abortController?.abort(), [abortController]);

  async function commitSelection(
    selection: ReadonlySet<number>,
    reopenMonths: boolean,
  ): Promise<void> {
    const controller = new AbortController();
    setAbortController(controller);
    setWrittenCount(0);
    const outcome = await commitImport(journal, preview, {
      selection,
      reopenMonths,
      signal: controller.signal,
      onProgress: (count) => setWrittenCount(count),
    });

    if (outcome.status === 'imported') {
      showToast({ message: t('import.done', { count: outcome.entryCount }) });
      onImported();
    } else if (outcome.status === 'stale') {
      showToast({ message: t('import.stale'), isError: true });
      onStale();
    } else {
      showToast({ message: t('import.cancelled') });
    }
  }

  return {
    isImporting: isRunning,
    writtenCount,
    startImport: (selection: ReadonlySet<number>, reopenMonths: boolean) =>
      runAction(() => commitSelection(selection, reopenMonths)),
    cancelImport: () => abortController?.abort(),
  };
}
