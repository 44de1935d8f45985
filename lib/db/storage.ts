import type { IdGenerator, RecoveryOptions, SqlConnection, SqlDriver, Storage } from '@/lib/ports';

import { createDatabase } from './database';
import { applyMigrations, readSchemaVersion } from './migrate';
import bundledMigrations from './migrations/scripts.json';
import { configureConnection, queryNumber } from './pragmas';
import { replaceWithCopy } from './replace';
import { rethrowSqliteError } from './sqliteErrors';
import { readSummary } from './summary';
import { runWithValidatedCopy } from './validatedCopy';

/** An erase that is killed between its commit and its checkpoint leaves old pages on disk. */
async function completeInterruptedErase(connection: SqlConnection): Promise<void> {
  const isEmpty = (await queryNumber(connection, 'select count(*) from settings')) === 0;
  if (isEmpty) await connection.executeQuery('pragma wal_checkpoint(truncate)');
}

export function createStorage<Connection extends SqlConnection>(
  driver: SqlDriver<Connection>,
  ids: IdGenerator,
  migrations: readonly string[] = bundledMigrations,
): Storage {
  const context = { driver, ids, migrations };

  async function recoverFromCopy(
    copy: Connection,
    { quarantineLocation, previousRevision }: RecoveryOptions,
  ): Promise<void> {
    await driver.moveJournalFile(quarantineLocation);
    const destination = await driver.openJournalFile();
    try {
      await replaceWithCopy(context, { copy, destination, previousRevision });
    } finally {
      await destination.close();
    }
  }

  return {
    async openDatabase(wrapMigration) {
      const connection = await driver.openJournalFile().catch(rethrowSqliteError);
      try {
        const version = await readSchemaVersion(connection, migrations);
        if (version > 0) await completeInterruptedErase(connection);
        await configureConnection(connection);

        const database = createDatabase(context, connection);
        const migrate = () => applyMigrations(connection, migrations);
        if (version === 0) await migrate();
        else if (version < migrations.length) await wrapMigration(database, migrate);
        return database;
      } catch (error) {
        await connection.close();
        return rethrowSqliteError(error);
      }
    },

    inspectFile: (source) =>
      runWithValidatedCopy(context, source, readSummary).catch(rethrowSqliteError),

    replaceJournalFile: (source, options) =>
      runWithValidatedCopy(context, source, (copy) => recoverFromCopy(copy, options)).catch(
        rethrowSqliteError,
      ),

    copyJournalFile: (destination) => driver.copyJournalFile(destination).catch(rethrowSqliteError),
  };
}
