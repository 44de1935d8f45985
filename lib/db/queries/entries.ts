import { eq, sql } from 'drizzle-orm';

import type { Entry } from '@/lib/kakeibo/entry';
import { foldForSearch } from '@/lib/kakeibo/text';
import type { EntryCursor, EntryRepository } from '@/lib/ports';

import type { Orm } from '../orm';
import { entries, entryTags } from '../schema';
import { prepareBatchInsert } from './batchInsert';
import { createFilterResolver, prepareFilteredList } from './entryConditions';
import {
  SELECT_ENTRY_ROWS,
  SELECT_INPUT_ROWS,
  toEntry,
  toEntryInput,
  type EntryRow,
  type InputRow,
} from './entryRows';
import { prepareJsonList } from './jsonList';

// SQLite recompiles a statement on every run when its LIMIT is a bare parameter.
const ROW_LIMIT = sql`cast(${sql.placeholder('limit')} as integer)`;

const OLDEST_FIRST_AFTER_CURSOR = sql`
  where (${entries.date}, ${entries.createdAt}, ${entries.id})
      > (${sql.placeholder('date')}, ${sql.placeholder('createdAt')}, ${sql.placeholder('id')})
    and ${entries.date} <= ${sql.placeholder('to')}
  order by ${entries.date}, ${entries.createdAt}, ${entries.id}`;

export function createEntryQueries(orm: Orm): EntryRepository {
  const resolveFilter = createFilterResolver(orm);
  const hasEntryId = eq(entries.id, sql.placeholder('entryId'));
  const selectEntry = prepareJsonList<EntryRow>(orm, sql`${SELECT_ENTRY_ROWS} where ${hasEntryId}`);
  const selectPage = prepareFilteredList<EntryRow>(
    orm,
    (condition) => sql`${SELECT_ENTRY_ROWS} where ${condition}
        order by ${entries.date} desc, ${entries.createdAt} desc, ${entries.id} desc
        limit ${ROW_LIMIT}`,
  );
  const selectBatch = prepareJsonList<InputRow>(
    orm,
    sql`${SELECT_INPUT_ROWS} ${OLDEST_FIRST_AFTER_CURSOR} limit ${ROW_LIMIT}`,
  );
  const selectBatchEnd = prepareJsonList<EntryCursor>(
    orm,
    sql`select json_object('date', date, 'createdAt', created_at, 'id', id) as item
      from ${entries} ${OLDEST_FIRST_AFTER_CURSOR} limit 1 offset ${ROW_LIMIT} - 1`,
  );
  const deleteEntryRow = orm.delete(entries).where(hasEntryId).prepare();
  const insertEntryRows = prepareBatchInsert(orm, entries);
  const insertLinkRows = prepareBatchInsert(orm, entryTags);

  /** The foreign key cascades to the entry's tag links. */
  async function deleteEntry(entryId: string): Promise<void> {
    await deleteEntryRow.run({ entryId });
  }

  async function insertEntries(newEntries: Entry[]): Promise<void> {
    await insertEntryRows(
      newEntries.map((entry) => [
        entry.id,
        entry.type,
        entry.amountMinor,
        entry.category,
        entry.date,
        entry.note,
        foldForSearch(entry.note),
        entry.createdAt,
        entry.updatedAt,
      ]),
    );
    await insertLinkRows(
      newEntries.flatMap((entry) => entry.tagIds.map((tagId) => [entry.id, tagId])),
    );
  }

  return {
    deleteEntry,
    insertEntries,

    async saveEntry(entry) {
      await deleteEntry(entry.id);
      await insertEntries([entry]);
    },

    async getEntry(entryId) {
      const [row] = await selectEntry({ entryId });
      return row ? toEntry(row) : null;
    },

    countEntries: async () => orm.$count(entries),

    async listEntries({ from, to }, limit, cursor) {
      // The empty strings sort before every entry of the first day.
      const parameters = { date: from, createdAt: '', id: '', ...cursor, to, limit };
      const rows = await selectBatch(parameters);
      const [nextCursor] = rows.length === limit ? await selectBatchEnd(parameters) : [];
      return { entries: rows.map(toEntryInput), nextCursor };
    },

    async searchEntries(filter, limit, cursor) {
      const parameters = await resolveFilter(filter, limit, cursor);
      const rows = await selectPage(parameters);
      return rows.map(toEntry);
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
