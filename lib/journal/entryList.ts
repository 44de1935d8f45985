import type { Entry } from '@/lib/kakeibo/entry';
import type { EntryFilter } from '@/lib/kakeibo/entryFilter';
import type { DayTotals, EntryTotals } from '@/lib/kakeibo/totals';
import type { EntryCursor } from '@/lib/ports';

import type { Journal } from './journal';

export const ENTRY_PAGE_SIZE = 100;

export type EntryPage = {
  /** Newest first. */
  entries: Entry[];
  /** Totals of each whole day on the page under the filter, including rows on other pages. */
  dayTotals: DayTotals[];
  /** null on the last page. */
  nextCursor: EntryCursor | null;
};

type PageOptions = { cursor?: EntryCursor; pageSize?: number };

export function getEntryPage(
  journal: Journal,
  filter: EntryFilter,
  { cursor, pageSize = ENTRY_PAGE_SIZE }: PageOptions = {},
): Promise<EntryPage> {
  return journal.database.runRead(async (repository) => {
    // The extra row tells whether another page follows.
    const rows = await repository.searchEntries(filter, pageSize + 1, cursor);
    const entries = rows.slice(0, pageSize);
    const newest = entries.at(0);
    const oldest = entries.at(-1);
    if (!newest || !oldest) return { entries, dayTotals: [], nextCursor: null };

    const dayTotals = await repository.sumEntriesByDay({
      ...filter,
      from: oldest.date,
      to: newest.date,
    });
    return { entries, dayTotals, nextCursor: rows.length > pageSize ? oldest : null };
  });
}

/** Reads every match, so it is separate from the first page, which must not wait for it. */
export function getMatchTotals(journal: Journal, filter: EntryFilter): Promise<EntryTotals> {
  return journal.database.runRead((repository) => repository.sumEntries(filter));
}
