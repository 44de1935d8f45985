const PRELOADED_JOURNAL_NAMES = ['sample', 'fixture'] as const;
export type JournalName = 'personal' | (typeof PRELOADED_JOURNAL_NAMES)[number];

const STORAGE_KEY = 'misoka.journalName';

/**
 * Reads `?sample` or `?fixture` from the URL. The router drops the query string, so the selection
 * is stored for reloads of this tab; a new navigation without a parameter selects `personal`.
 */
export function selectJournalName(): JournalName {
  const parameters = new URLSearchParams(location.search);
  // The router sets `history.state`, which survives a reload and is null after a new navigation.
  const storedName = history.state === null ? null : sessionStorage.getItem(STORAGE_KEY);
  const journalName =
    PRELOADED_JOURNAL_NAMES.find((name) => parameters.has(name)) ??
    PRELOADED_JOURNAL_NAMES.find((name) => name === storedName) ??
    'personal';
  sessionStorage.setItem(STORAGE_KEY, journalName);
  return journalName;
}
