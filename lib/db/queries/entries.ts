import { between, desc, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Entry } from '@/lib/kakeibo/entry';
import { foldForSearch } from '@/lib/kakeibo/text';
import type { EntryRepository } from '@/lib/ports';

import type { Orm } from '../orm';
import { entries, entryTags } from '../schema';
import { cacheByConditions, getFilterParameters } from './entryConditions';

const { foldedNote, ...storedColumns } = getTableColumns(entries);
const ENTRY_COLUMNS = {
  ...storedColumns,
  tagIds: sql`(
    select json_group_array(${entryTags.tagId}) from ${entryTags}
    where ${entryTags.entryId} = ${entries.id})`.mapWith((json): string[] => JSON.parse(json)),
};

export function createEntryQueries(orm: Orm): EntryRepository {
  const hasEntryId = eq(entries.id, sql.placeholder('entryId'));
  const selectEntry = orm.select(ENTRY_COLUMNS).from(entries).where(hasEntryId).prepare();
  const deleteEntryRow = orm.delete(entries).where(hasEntryId).prepare();
  const getPageQuery = cacheByConditions((condition) =>
    orm
      .select(ENTRY_COLUMNS)
      .from(entries)
      .where(condition)
      .orderBy(desc(entries.date), desc(entries.createdAt), desc(entries.id))
      .limit(sql.placeholder('limit'))
      .prepare(),
  );

  /** The foreign key cascades to the entry's tag links. */
  async function deleteEntry(entryId: string): Promise<void> {
    await deleteEntryRow.run({ entryId });
  }

  /** Binds all rows as one JSON parameter, so any batch is one statement per table. */
  async function insertEntries(newEntries: Entry[]): Promise<void> {
    const entryRows = newEntries.map((entry) => [
      entry.id,
      entry.type,
      entry.amountMinor,
      entry.category,
      entry.date,
      entry.note,
      foldForSearch(entry.note),
      entry.createdAt,
      entry.updatedAt,
    ]);
    await orm.run(sql`
      insert into entries
        (id, type, amount_minor, category, date, note, folded_note, created_at, updated_at)
      select value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4,
        value ->> 5, value ->> 6, value ->> 7, value ->> 8
      from json_each(${JSON.stringify(entryRows)})`);

    const linkRows = newEntries.flatMap((entry) => entry.tagIds.map((tagId) => [entry.id, tagId]));
    if (linkRows.length === 0) return;
    await orm.run(sql`
      insert into entry_tags (entry_id, tag_id)
      select value ->> 0, value ->> 1 from json_each(${JSON.stringify(linkRows)})`);
  }

  return {
    deleteEntry,
    insertEntries,

    async saveEntry(entry) {
      await deleteEntry(entry.id);
      await insertEntries([entry]);
    },

    async getEntry(entryId) {
      return (await selectEntry.get({ entryId })) ?? null;
    },

    listEntries: ({ from, to }) =>
      orm
        .select(ENTRY_COLUMNS)
        .from(entries)
        .where(between(entries.date, from, to))
        .orderBy(entries.date, entries.createdAt, entries.id)
        .all(),

    searchEntries(filter, limit, cursor) {
      const parameters = getFilterParameters(filter, cursor);
      return getPageQuery(parameters).all({ ...parameters, limit });
    },

    async getEntryDateRange() {
      // SQLite reads min() or max() from the index only when it is the sole aggregate.
      const [from, to] = await orm.get<[string | null, string | null]>(
        sql`select (select min(date) from entries), (select max(date) from entries)`,
      );
      return from && to ? { from, to } : null;
    },
  };
}
