import { backupDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/lib/ports';

export type SqliteConnection = SqlConnection & { handle: SQLiteDatabase };

/** Bounds the cache, because every row count of a multi-row INSERT is a different statement. */
export const MAX_CACHED_STATEMENT_COUNT = 100;

/** SQLite always frees the statement; a rejection only repeats its last execution error. */
function finalizeStatement(statement: SQLiteStatement): Promise<void> {
  return statement.finalizeAsync().catch(() => undefined);
}

export function createSqliteConnection(handle: SQLiteDatabase): SqliteConnection {
  // Ordered from least to most recently used.
  const statements = new Map<string, SQLiteStatement>();

  async function trimCache(maxCount: number): Promise<void> {
    for (const [sql, statement] of statements) {
      if (statements.size <= maxCount) return;
      statements.delete(sql);
      await finalizeStatement(statement);
    }
  }

  return {
    handle,

    executeScript: (sql) => handle.execAsync(sql),

    async executeQuery(sql, parameters = []) {
      const statement = statements.get(sql) ?? (await handle.prepareAsync(sql));
      statements.delete(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        const rows = await result.getAllAsync();
        statements.set(sql, statement);
        await trimCache(MAX_CACHED_STATEMENT_COUNT);
        return rows;
      } catch (error) {
        await finalizeStatement(statement);
        throw error;
      }
    },

    async close() {
      await trimCache(0);
      await handle.closeAsync();
    },
  };
}

export function copyDatabase(
  source: SqliteConnection,
  destination: SqliteConnection,
): Promise<void> {
  return backupDatabaseAsync({ sourceDatabase: source.handle, destDatabase: destination.handle });
}
