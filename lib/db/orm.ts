import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection } from '@/lib/ports';

export type Orm = SqliteRemoteDatabase;

type PreparedSelect = { values(parameters: Record<string, unknown>): Promise<unknown[][]> };

/** Returns positional rows. On hot paths Drizzle's row mapping costs more than the query itself. */
export function selectRows<Row extends unknown[]>(
  query: PreparedSelect,
  parameters: Record<string, unknown> = {},
): Promise<Row[]> {
  return query.values(parameters) as Promise<Row[]>;
}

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
