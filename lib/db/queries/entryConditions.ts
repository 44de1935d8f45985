import { and, count, eq, gte, lte, sql, type SQL } from 'drizzle-orm';

import type { EntryFilter } from '@/lib/kakeibo/entryFilter';
import { foldForSearch, sanitizeText } from '@/lib/kakeibo/text';
import type { EntryCursor } from '@/lib/ports';

import { selectRows, type Orm } from '../orm';
import { entries, entryTags } from '../schema';
import { prepareJsonList, type JsonListQuery } from './jsonList';

// Below both bounds, sorting every tagged entry costs less than scanning the entries for a page.
const RARE_TAG_LINK_COUNT = 1000;
const RARE_TAG_SHARE = 0.1;

const isSelectedTag = sql`${entryTags.tagId} in (select value from json_each(${sql.placeholder('tagIds')}))`;

// Keyed by the parameter that enables each condition. A list is bound as one JSON array, so the
// SQL text does not depend on its length.
const CONDITIONS = {
  from: gte(entries.date, sql.placeholder('from')),
  to: lte(entries.date, sql.placeholder('to')),
  cursorId: sql`(${entries.date}, ${entries.createdAt}, ${entries.id})
    < (${sql.placeholder('to')}, ${sql.placeholder('cursorCreatedAt')}, ${sql.placeholder('cursorId')})`,
  type: eq(entries.type, sql.placeholder('type')),
  // No category name contains another, and instr() is faster per row than IN over json_each().
  categories: sql`instr(${sql.placeholder('categories')}, ${entries.category}) > 0`,
  searchText: sql`instr(${entries.foldedNote}, ${sql.placeholder('searchText')}) > 0`,
  // Two forms of the tag condition: SQLite starts the first from the entries, the second from the
  // links, and has no statistics with which to choose between them.
  checksTagsPerEntry: sql`exists (
    select 1 from ${entryTags} where ${entryTags.entryId} = ${entries.id} and ${isSelectedTag})`,
  startsFromTagLinks: sql`${entries.id} in (
    select ${entryTags.entryId} from ${entryTags} where ${isSelectedTag})`,
};

type ConditionName = keyof typeof CONDITIONS;
type FilterParameters = Record<ConditionName | 'cursorCreatedAt' | 'tagIds' | 'limit', unknown>;

const CONDITION_NAMES = Object.keys(CONDITIONS) as ConditionName[];

function serializeList(values: string[] | undefined): string | undefined {
  return values?.length ? JSON.stringify(values) : undefined;
}

export function createFilterResolver(orm: Orm) {
  const selectCounts = orm
    // The highest rowid estimates the entry count without reading every row.
    .select({
      linkCount: count(),
      entryCount: sql`(select coalesce(max(rowid), 0) from ${entries})`,
    })
    .from(
      sql`(select 1 from ${entryTags} where ${isSelectedTag} limit ${sql.raw(String(RARE_TAG_LINK_COUNT))})`,
    )
    .prepare();

  async function areTagsRare(tagIds: string): Promise<boolean> {
    const rows = await selectRows<[number, number]>(selectCounts, { tagIds });
    const [linkCount, entryCount] = rows[0] ?? [0, 0];
    return linkCount < Math.min(RARE_TAG_LINK_COUNT, entryCount * RARE_TAG_SHARE);
  }

  return async function resolveFilter(
    filter: EntryFilter,
    limit?: number,
    cursor?: EntryCursor,
  ): Promise<FilterParameters> {
    const tagIds = serializeList(filter.tagIds);
    // With no limit and no dates, a scan of the entries cannot stop early.
    const wouldScanJournal = limit === undefined && !filter.from && !filter.to;
    const startsFromTagLinks =
      tagIds !== undefined && (wouldScanJournal || (await areTagsRare(tagIds)));
    return {
      limit,
      from: filter.from,
      to: cursor?.date ?? filter.to,
      cursorCreatedAt: cursor?.createdAt,
      cursorId: cursor?.id,
      type: filter.type,
      categories: serializeList(filter.categories),
      searchText: filter.searchText && foldForSearch(sanitizeText(filter.searchText)).trim(),
      tagIds,
      startsFromTagLinks,
      checksTagsPerEntry: tagIds !== undefined && !startsFromTagLinks,
    };
  };
}

/** Prepares a query once per combination of conditions: building SQL costs more than running it. */
export function prepareFilteredList<Item>(orm: Orm, buildQuery: (condition: SQL) => SQL) {
  const queries = new Map<string, JsonListQuery<Item>>();

  return function listItems(parameters: FilterParameters): Promise<Item[]> {
    const conditionNames = CONDITION_NAMES.filter((name) => parameters[name]);
    const cacheKey = conditionNames.join();
    let query = queries.get(cacheKey);
    if (!query) {
      const condition = and(...conditionNames.map((name) => CONDITIONS[name])) ?? sql`true`;
      query = prepareJsonList<Item>(orm, buildQuery(condition));
      queries.set(cacheKey, query);
    }
    return query(parameters);
  };
}
