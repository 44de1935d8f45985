import { and, eq, gte, lte, sql, type SQL } from 'drizzle-orm';

import type { EntryFilter } from '@/lib/kakeibo/entryFilter';
import { foldForSearch, sanitizeText } from '@/lib/kakeibo/text';
import type { EntryCursor } from '@/lib/ports';

import { entries, entryTags } from '../schema';

// Keyed by the parameter that enables each condition. A list is bound as one JSON array, so the
// SQL text does not depend on its length.
const CONDITIONS = {
  from: gte(entries.date, sql.placeholder('from')),
  to: lte(entries.date, sql.placeholder('to')),
  cursorId: sql`(${entries.date}, ${entries.createdAt}, ${entries.id})
    < (${sql.placeholder('to')}, ${sql.placeholder('cursorCreatedAt')}, ${sql.placeholder('cursorId')})`,
  type: eq(entries.type, sql.placeholder('type')),
  categories: sql`${entries.category} in (select value from json_each(${sql.placeholder('categories')}))`,
  searchText: sql`instr(${entries.foldedNote}, ${sql.placeholder('searchText')}) > 0`,
  tagIds: sql`exists (
    select 1 from ${entryTags}
    where ${entryTags.entryId} = ${entries.id}
      and ${entryTags.tagId} in (select value from json_each(${sql.placeholder('tagIds')})))`,
};

type ConditionName = keyof typeof CONDITIONS;
type FilterParameters = Record<ConditionName | 'cursorCreatedAt', string | undefined>;

const CONDITION_NAMES = Object.keys(CONDITIONS) as ConditionName[];

function serializeList(values: string[] | undefined): string | undefined {
  return values?.length ? JSON.stringify(values) : undefined;
}

export function getFilterParameters(filter: EntryFilter, cursor?: EntryCursor): FilterParameters {
  return {
    from: filter.from,
    to: cursor?.date ?? filter.to,
    cursorCreatedAt: cursor?.createdAt,
    cursorId: cursor?.id,
    type: filter.type,
    categories: serializeList(filter.categories),
    searchText: filter.searchText && foldForSearch(sanitizeText(filter.searchText)).trim(),
    tagIds: serializeList(filter.tagIds),
  };
}

/** Prepares a query once per combination of conditions: building SQL costs more than running it. */
export function cacheByConditions<Query>(
  prepareQuery: (condition: SQL | undefined) => Query,
): (parameters: FilterParameters) => Query {
  const queries = new Map<string, Query>();

  return function getQuery(parameters) {
    const conditionNames = CONDITION_NAMES.filter((name) => parameters[name]);
    const cacheKey = conditionNames.join();
    const query =
      queries.get(cacheKey) ?? prepareQuery(and(...conditionNames.map((name) => CONDITIONS[name])));
    queries.set(cacheKey, query);
    return query;
  };
}
