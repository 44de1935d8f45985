import { createContext } from 'react';

import type { Journal } from '@/lib/journal/journal';

import { useRequiredContext } from './useRequiredContext';

export type JournalHandle = {
  journal: Journal;
  /** Closes the journal and shows the recovery screen. */
  reportReadFailure: (error: unknown) => void;
};

export const JournalContext = createContext<JournalHandle | null>(null);

export function useJournalHandle(): JournalHandle {
  return useRequiredContext(JournalContext, 'JournalContext');
}

export function useJournal(): Journal {
  return useJournalHandle().journal;
}
