import { JournalError } from '@/lib/kakeibo/errors';
import type { SqlConnection } from '@/lib/ports';

const BUSY_TIMEOUT_MS = 1000;
/** An upper bound. The default of 2 MB cannot hold the tag link index of a large journal. */
const PAGE_CACHE_KILOBYTES = 16_000;

/** Returns the first column of the first row, or 0 with no rows. */
export async function queryNumber(connection: SqlConnection, sql: string): Promise<number> {
  const rows = await connection.executeQuery(sql);
  return Number(rows[0]?.[0] ?? 0);
}

/** Returns the first column of the first row, or an empty string with no rows. */
export async function queryText(connection: SqlConnection, sql: string): Promise<string> {
  const rows = await connection.executeQuery(sql);
  return String(rows[0]?.[0] ?? '');
}

export function configurePageCache(connection: SqlConnection): Promise<void> {
  return connection.executeScript(`pragma cache_size = -${PAGE_CACHE_KILOBYTES}`);
}

/** Writes to the file header, so call it only after the file is identified as a journal. */
export async function configureConnection(connection: SqlConnection): Promise<void> {
  await connection.executeScript(`
    pragma busy_timeout = ${BUSY_TIMEOUT_MS};
    pragma journal_mode = wal;
    pragma synchronous = full;
    pragma secure_delete = on;
    pragma foreign_keys = on;
  `);
  await configurePageCache(connection);
}

export async function checkpointWal(connection: SqlConnection): Promise<void> {
  // A blocked checkpoint does not throw; it returns busy = 1.
  const busy = await queryNumber(connection, 'pragma wal_checkpoint(truncate)');
  if (busy !== 0) {
    throw new JournalError('checkpointBlocked', `wal_checkpoint returned busy = ${busy}`);
  }
}
