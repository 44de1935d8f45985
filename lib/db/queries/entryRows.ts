import { sql } from 'drizzle-orm';

import type { Category } from '@/lib/kakeibo/category';
import type { Entry, EntryInput, EntryType } from '@/lib/kakeibo/entry';

import { entries, entryTags } from '../schema';

const INPUT_COLUMNS = sql`
  ${entries.type}, ${entries.amountMinor}, ${entries.category}, ${entries.date}, ${entries.note},
  json((
    select json_group_array(${entryTags.tagId}) from ${entryTags}
    where ${entryTags.entryId} = ${entries.id}))`;

export type InputRow = [
  type: EntryType,
  amountMinor: number,
  category: Category | null,
  date: string,
  note: string,
  tagIds: string[],
];

export const SELECT_INPUT_ROWS = sql`select json_array(${INPUT_COLUMNS}) as item from ${entries}`;

export function toEntryInput(row: InputRow): EntryInput {
  return {
    type: row[0],
    amountMinor: row[1],
    category: row[2],
    date: row[3],
    note: row[4],
    tagIds: row[5],
  };
}

export type EntryRow = [...InputRow, id: string, createdAt: string, updatedAt: string];

export const SELECT_ENTRY_ROWS = sql`
  select json_array(${INPUT_COLUMNS}, ${entries.id}, ${entries.createdAt}, ${entries.updatedAt}) as item
  from ${entries}`;

/** Repeats `toEntryInput`, because spreading its result would copy every row of a page. */
export function toEntry(row: EntryRow): Entry {
  return {
    type: row[0],
    amountMinor: row[1],
    category: row[2],
    date: row[3],
    note: row[4],
    tagIds: row[5],
    id: row[6],
    createdAt: row[7],
    updatedAt: row[8],
  };
}
