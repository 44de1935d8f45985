import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection } from '@/lib/ports';

export type Orm = SqliteRemoteDatabase;

/** Uses the proxy driver: Drizzle's Expo driver is synchronous and blocks the JS thread. */
export function createOrm(connection: SqlConnection): Orm {
  return drizzle(
    async (sql, parameters, method) => {
      const rows = await connection.executeQuery(sql, parameters);
      // For "get" the proxy expects one row, or undefined, although its type omits undefined.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    // No batch callback. The driver reads `casing` only from the third argument.
    undefined,
    { casing: 'snake_case' },
  );
}
