import type { Day } from './calendar';
import type { Category } from './category';
import type { EntryType } from './entry';

/** An entry must match every field that is set, and any one value within a list. */
export type EntryFilter = {
  searchText?: string;
  from?: Day;
  to?: Day;
  categories?: Category[];
  tagIds?: string[];
  type?: EntryType;
};

/** Counts the conditions besides the search text. A date range is one condition. */
export function countConditions({
  from,
  to,
  categories = [],
  tagIds = [],
  type,
}: EntryFilter): number {
  return (from || to ? 1 : 0) + (type ? 1 : 0) + categories.length + tagIds.length;
}

export function isFilterActive(filter: EntryFilter): boolean {
  return countConditions(filter) > 0 || Boolean(filter.searchText?.trim());
}

export function isDateRangeReversed({ from, to }: EntryFilter): boolean {
  return from !== undefined && to !== undefined && from > to;
}
