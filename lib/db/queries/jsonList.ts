import { sql, type SQL } from 'drizzle-orm';

import { selectRows, type Orm } from '../orm';

export type JsonListQuery<Item> = (parameters: Record<string, unknown>) => Promise<Item[]>;

/**
 * Prepares `query`, which must select one JSON column named `item`. The rows return in order as one
 * string, because one JSON.parse is faster than the native binding's conversion of every value.
 */
export function prepareJsonList<Item>(orm: Orm, query: SQL): JsonListQuery<Item> {
  const statement = orm
    .select({ items: sql`group_concat(item)` })
    .from(sql`(${query})`)
    .prepare();

  return async function listItems(parameters) {
    const rows = await selectRows<[items: string | null]>(statement, parameters);
    return JSON.parse(`[${rows[0]?.[0] ?? ''}]`);
  };
}
