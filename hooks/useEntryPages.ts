import { useRef, useState } from 'react';

import { ENTRY_PAGE_SIZE, getEntryPage, type EntryPage } from '@/lib/journal/entryList';
import type { Journal } from '@/lib/journal/journal';
import type { EntryFilter } from '@/lib/kakeibo/entryFilter';
import type { EntryCursor } from '@/lib/ports';

import { useJournalHandle } from './useJournal';
import { useJournalQuery } from './useJournalQuery';

type FirstPage = EntryPage & { filter: EntryFilter };

/** The pages loaded by scrolling. They are valid only after the `firstPage` they continue. */
type Continuation = { firstPage: FirstPage; laterPages: EntryPage[] };

function countLoadedEntries({ firstPage, laterPages }: Continuation): number {
  return [firstPage, ...laterPages].reduce((count, page) => count + page.entries.length, 0);
}

/** Loads the entries that match `filter` one page at a time. */
export function useEntryPages(filter: EntryFilter) {
  const { journal, reportReadFailure } = useJournalHandle();
  const [continuation, setContinuation] = useState<Continuation>();
  const requestedCursorRef = useRef<EntryCursor | null>(null);

  /** After a change, the first page spans every row loaded so far, which keeps the scroll position. */
  async function getFirstPage(openJournal: Journal, pageFilter: EntryFilter): Promise<FirstPage> {
    const isSameList =
      continuation && JSON.stringify(continuation.firstPage.filter) === JSON.stringify(pageFilter);
    if (!isSameList) setContinuation(undefined);
    const pageSize = isSameList ? countLoadedEntries(continuation) : ENTRY_PAGE_SIZE;
    return { ...(await getEntryPage(openJournal, pageFilter, { pageSize })), filter: pageFilter };
  }

  const firstPage = useJournalQuery(getFirstPage, filter);
  const laterPages =
    continuation && continuation.firstPage === firstPage ? continuation.laterPages : [];
  const pages = firstPage ? [firstPage, ...laterPages] : [];

  function loadNextPage(): void {
    const cursor = pages.at(-1)?.nextCursor;
    if (!firstPage || !cursor || cursor === requestedCursorRef.current) return;
    requestedCursorRef.current = cursor;
    getEntryPage(journal, firstPage.filter, { cursor }).then(
      (page) => setContinuation({ firstPage, laterPages: [...laterPages, page] }),
      reportReadFailure,
    );
  }

  return {
    pages,
    /** The filter that `pages` match, which lags `filter` while a read is pending. */
    appliedFilter: firstPage?.filter,
    loadNextPage,
  };
}
