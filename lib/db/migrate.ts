import { JournalError } from '@/lib/kakeibo/errors';
import type { SqlConnection } from '@/lib/ports';

import { queryNumber } from './pragmas';
import { runInTransaction } from './transaction';

/** "MSKA" in ASCII. */
const APPLICATION_ID = 0x4d534b41;

/** Returns the number of migrations applied, 0 for an empty file. Reads only. */
export async function readSchemaVersion(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<number> {
  const objectCount = await queryNumber(connection, 'select count(*) from sqlite_schema');
  const applicationId = await queryNumber(connection, 'pragma application_id');
  const version = await queryNumber(connection, 'pragma user_version');
  if (objectCount === 0 && applicationId === 0 && version === 0) return 0;

  if (applicationId !== APPLICATION_ID || version < 1) {
    throw new JournalError(
      'notJournal',
      `application_id ${applicationId} with user_version ${version} is not a Misoka journal`,
    );
  }
  if (version > migrations.length) {
    throw new JournalError(
      'newerVersion',
      `user_version ${version} exceeds the supported version ${migrations.length}`,
    );
  }
  return version;
}

export async function assertForeignKeys(connection: SqlConnection): Promise<void> {
  const violationCount = await queryNumber(
    connection,
    'select count(*) from pragma_foreign_key_check',
  );
  if (violationCount > 0) {
    throw new JournalError('invalidRows', `foreign_key_check found ${violationCount} violations`);
  }
}

export async function applyMigrations(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const appliedCount = await readSchemaVersion(connection, migrations);
  // With foreign keys on, rebuilding a table would cascade-delete its child rows.
  await connection.executeScript('pragma foreign_keys = off');
  for (const [index, script] of migrations.entries()) {
    if (index < appliedCount) continue;
    await runInTransaction(connection, async () => {
      await connection.executeScript(script);
      await assertForeignKeys(connection);
      await connection.executeScript(
        `pragma application_id = ${APPLICATION_ID}; pragma user_version = ${index + 1}`,
      );
    });
  }
  await connection.executeScript('pragma foreign_keys = on');
}
