import { toDay, type Day } from '@/lib/kakeibo/calendar';
import type { Database, JournalServices, RepositoryTask } from '@/lib/ports';

/** An open journal: the first argument of every use case. */
export type Journal = JournalServices & {
  database: Database;
  /** Registers a listener for committed changes and returns its unsubscriber. */
  subscribeToChanges(listener: () => void): () => void;
  /** The number of changes announced since the journal was opened. */
  getChangeCount(): number;
  announceChange(): void;
};

export function createJournal(services: JournalServices, database: Database): Journal {
  const listeners = new Set<() => void>();
  let changeCount = 0;

  return {
    ...services,
    database,
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getChangeCount: () => changeCount,
    announceChange() {
      changeCount += 1;
      listeners.forEach((listener) => listener());
    },
  };
}

/** The write path of every use case: one transaction, then one announcement. */
export async function commitChange<Result>(
  journal: Journal,
  task: RepositoryTask<Result>,
): Promise<Result> {
  const result = await journal.database.runTransaction(task);
  journal.announceChange();
  return result;
}

export function getToday({ clock }: Pick<JournalServices, 'clock'>): Day {
  return toDay(clock.getNow());
}

export function getTimestamp({ clock }: Pick<JournalServices, 'clock'>): string {
  return clock.getNow().toISOString();
}
