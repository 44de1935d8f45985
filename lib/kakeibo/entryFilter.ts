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
