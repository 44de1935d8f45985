import { JournalError } from '@/lib/kakeibo/errors';
import type { RestoreSource, SqlConnection } from '@/lib/ports';

import type { StorageContext } from './context';
import { assertValidHeader } from './headerValidation';
import { applyMigrations, readSchemaVersion } from './migrate';
import { configurePageCache, queryText } from './pragmas';
import { assertValidRows } from './rowValidation';

async function serializeSchema(connection: SqlConnection): Promise<string> {
  const encoding = await queryText(connection, 'pragma encoding');
  const objects = await connection.executeQuery(
    'select type, name, tbl_name, sql from sqlite_schema order by type, name',
  );
  return JSON.stringify({ encoding, objects });
}

/** An exact comparison also excludes added triggers and views, and removed constraints. */
async function assertExpectedSchema<Connection extends SqlConnection>(
  { driver, migrations }: StorageContext<Connection>,
  copy: Connection,
): Promise<void> {
  const version = await readSchemaVersion(copy, migrations);
  if (version === 0) throw new JournalError('notJournal', 'The database is empty');

  const reference = await driver.openInMemory();
  try {
    await applyMigrations(reference, migrations.slice(0, version));
    if ((await serializeSchema(copy)) !== (await serializeSchema(reference))) {
      throw new JournalError('schemaMismatch', `The schema differs from version ${version}`);
    }
  } finally {
    await reference.close();
  }
}

async function assertIntegrity(copy: SqlConnection): Promise<void> {
  // A failed CHECK is an invalid row, not corruption, so assertValidRows reports it.
  await copy.executeScript('pragma ignore_check_constraints = on');
  const result = await queryText(copy, 'pragma integrity_check(1)');
  if (result !== 'ok') throw new JournalError('corrupt', `integrity_check returned "${result}"`);
  await copy.executeScript('pragma ignore_check_constraints = off');
}

/** Runs `task` on a temporary copy of `source` that is valid and has the current schema. */
export async function runWithValidatedCopy<Connection extends SqlConnection, Result>(
  context: StorageContext<Connection>,
  source: RestoreSource,
  task: (copy: Connection) => Promise<Result>,
): Promise<Result> {
  assertValidHeader(source);
  const copy = await context.driver.openTemporaryCopy(source.location);
  try {
    // SQLite's recommended settings for a file of unknown origin.
    await copy.executeScript('pragma trusted_schema = off; pragma cell_size_check = on');
    await assertExpectedSchema(context, copy);
    await configurePageCache(copy);
    await assertIntegrity(copy);
    await applyMigrations(copy, context.migrations);
    await assertValidRows(copy);
    return await task(copy);
  } finally {
    // A cleanup failure must neither hide a refusal nor report a committed restore as failed.
    await copy.close().catch(() => undefined);
  }
}
