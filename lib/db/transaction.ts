import type { SqlConnection } from '@/lib/ports';

export async function runInTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.executeQuery('begin immediate');
  try {
    const result = await task();
    await connection.executeQuery('commit');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and ROLLBACK's error would hide the cause.
    await connection.executeQuery('rollback').catch(() => undefined);
    throw error;
  }
}
