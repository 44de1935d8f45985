import { useRef, useState } from 'react';

import { ENTRY_PAGE_SIZE, getEntryPage, type EntryPage } from '@/lib/journal/entryList';
import type { Journal } from '@/lib/journal/journal';
import type { EntryFilter } from '@/lib/kakeibo/entryFilter';

import { useJournalHandle } from './useJournal';
import { useJournalQuery } from './useJournalQuery';

/** Loads the entries that match `filter` one page at a time. */
export function useEntryPages(filter: EntryFilter) {
  const { journal, reportReadFailure } = useJournalHandle();
  const filterKey = JSON.stringify(filter);
  // After a change the first page covers every row loaded so far, which keeps the scroll position.
  const loadedRef = useRef({ filterKey, rowCount: ENTRY_PAGE_SIZE });
  const requestedAfterRef = useRef<EntryPage | null>(null);

  async function getFirstPage(openJournal: Journal, pageFilter: EntryFilter) {
    if (loadedRef.current.filterKey !== filterKey)
      loadedRef.current = { filterKey, rowCount: ENTRY_PAGE_SIZE };
    const page = await getEntryPage(openJournal, pageFilter, {
      pageSize: loadedRef.current.rowCount,
    });
    return { ...page, filter: pageFilter };
  }

  const firstPage = useJournalQuery(getFirstPage, filter);
  const [extendedPages, setExtendedPages] = useState<EntryPage[]>([]);
  const pages = firstPage && extendedPages[0] !== firstPage ? [firstPage] : extendedPages;

  function loadNextPage(): void {
    const lastPage = pages.at(-1);
    if (!firstPage || !lastPage?.nextCursor || requestedAfterRef.current === lastPage) return;
    requestedAfterRef.current = lastPage;
    loadedRef.current.rowCount += ENTRY_PAGE_SIZE;
    getEntryPage(journal, firstPage.filter, { cursor: lastPage.nextCursor }).then(
      (page) => setExtendedPages([...pages, page]),
      reportReadFailure,
    );
  }

  return {
    pages: firstPage ? pages : [],
    /** The filter that `pages` match, which lags `filter` while a read is pending. */
    appliedFilter: firstPage?.filter,
    loadNextPage,
  };
}
