import type { IdGenerator, SqlConnection, SqlDriver, Storage } from '@/lib/ports';

import { createDatabase } from './database';
import { applyMigrations, readSchemaVersion } from './migrate';
import bundledMigrations from './migrations/scripts.json';
import { configureConnection } from './pragmas';
import { rethrowSqliteError } from './sqliteErrors';

export function createStorage<Connection extends SqlConnection>(
  driver: SqlDriver<Connection>,
  ids: IdGenerator,
  migrations: readonly string[] = bundledMigrations,
): Storage {
  return {
    async openDatabase(wrapMigration) {
      const connection = await driver.openJournalFile().catch(rethrowSqliteError);
      try {
        const version = await readSchemaVersion(connection, migrations);
        await configureConnection(connection);

        const database = createDatabase(driver, connection, ids);
        const migrate = () => applyMigrations(connection, migrations);
        if (version === 0) await migrate();
        else if (version < migrations.length) await wrapMigration(database, migrate);
        return database;
      } catch (error) {
        await connection.close();
        return rethrowSqliteError(error);
      }
    },
  };
}
