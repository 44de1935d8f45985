import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { SqlValue } from '@/lib/ports';

import type { Orm } from '../orm';

/**
 * Binds all rows as one JSON parameter, so a batch of any size is one prepared statement. Each row
 * lists its values in the order in which the schema declares the columns of `table`.
 */
export function prepareBatchInsert(
  orm: Orm,
  table: SQLiteTable,
): (rows: SqlValue[][]) => Promise<void> {
  const values = Object.keys(getTableColumns(table)).map((_, index) => `value ->> ${index}`);
  const statement = orm
    .insert(table)
    .select(sql`select ${sql.raw(values.join(', '))} from json_each(${sql.placeholder('rows')})`)
    .prepare();

  return async function insertRows(rows) {
    if (rows.length > 0) await statement.run({ rows: JSON.stringify(rows) });
  };
}
