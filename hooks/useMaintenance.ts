import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { clearCachedFiles } from '@/lib/journal/export';
import { createDailySnapshotIfDue } from '@/lib/journal/snapshots';

import { useJournal } from './useJournal';
import { useShowToast } from './useToast';
import { useToday } from './useToday';

/** A snapshot holds the database queue, so it waits for the first screen and for a pause in writes. */
const SNAPSHOT_DELAY_MS = 3000;

/** Clears the previous launch's exports, and takes the day's snapshot once something has changed. */
export function useMaintenance(): void {
  const { t } = useTranslation();
  const journal = useJournal();
  const today = useToday();
  const showToast = useShowToast();
  const reportSnapshotFailure = useEffectEvent(() =>
    showToast({ message: t('snapshots.failed'), isError: true }),
  );

  useEffect(() => {
    // A file that cannot be deleted now is retried at the next launch.
    clearCachedFiles(journal).catch(() => undefined);
  }, [journal]);

  useEffect(() => {
    let timeoutId = setTimeout(takeSnapshot, SNAPSHOT_DELAY_MS);
    const unsubscribe = journal.subscribeToChanges(() => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(takeSnapshot, SNAPSHOT_DELAY_MS);
    });

    function stopScheduling() {
      clearTimeout(timeoutId);
      unsubscribe();
    }

    function takeSnapshot() {
      createDailySnapshotIfDue(journal).catch(() => {
        stopScheduling();
        reportSnapshotFailure();
      });
    }

    return stopScheduling;
  }, [journal, today]);
}
