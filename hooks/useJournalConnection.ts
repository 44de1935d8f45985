import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { openJournal } from '@/lib/journal/open';
import { getSettings } from '@/lib/journal/settings';
import { DEFAULT_SETTINGS } from '@/lib/kakeibo/settings';

import type { JournalHandle } from './useJournal';
import { useServices } from './useServices';

export type JournalConnection =
  | { status: 'opening' }
  | { status: 'open'; handle: JournalHandle }
  | { status: 'failed'; error: unknown };

/** Opens the journal for the lifetime of the app and keeps its settings current. */
export function useJournalConnection() {
  const services = useServices();
  const [attemptCount, setAttemptCount] = useState(0);
  const [connection, setConnection] = useState<JournalConnection>({ status: 'opening' });
  const [settings, setSettings] = useState(DEFAULT_SETTINGS);

  useEffect(() => {
    const opening = openJournal(services);
    let isClosed = false;

    /** Ignores errors: a journal that failed to open or close has nothing left to release. */
    async function closeJournal() {
      if (isClosed) return;
      isClosed = true;
      await opening.then(({ journal }) => journal.database.close()).catch(() => undefined);
    }

    function reportReadFailure(error: unknown) {
      if (!isClosed) void closeJournal().then(() => setConnection({ status: 'failed', error }));
    }

    opening.then(({ journal, settings: initialSettings }) => {
      if (isClosed) return;
      journal.subscribeToChanges(() => {
        getSettings(journal).then((latest) => {
          // Keeping an equal object avoids re-rendering every screen after each write.
          setSettings((current) => (shallowEqual(current, latest) ? current : latest));
        }, reportReadFailure);
      });
      setSettings(initialSettings);
      setConnection({ status: 'open', handle: { journal, reportReadFailure } });
    }, reportReadFailure);

    return () => void closeJournal();
  }, [services, attemptCount]);

  function retryOpening() {
    setConnection({ status: 'opening' });
    setAttemptCount(attemptCount + 1);
  }

  return { connection, settings, retryOpening };
}
