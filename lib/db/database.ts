import pLimit from 'p-limit';

import type { Database, IdGenerator, SqlConnection, SqlDriver } from '@/lib/ports';

import { checkpointWal, queryNumber } from './pragmas';
import { createRepository } from './repository';
import { rethrowSqliteError } from './sqliteErrors';
import { runInTransaction } from './transaction';

export function createDatabase<Connection extends SqlConnection>(
  driver: SqlDriver<Connection>,
  connection: Connection,
  ids: IdGenerator,
): Database {
  const repository = createRepository(connection, ids);

  // One connection has one transaction, so an unqueued statement would join another task's.
  const queue = pLimit(1);
  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    return queue(task).catch(rethrowSqliteError);
  }

  return {
    runRead: (task) => enqueueTask(() => task(repository)),

    runTransaction: (task) =>
      enqueueTask(() =>
        runInTransaction(connection, async () => {
          const result = await task(repository);
          await connection.executeQuery('update settings set revision = revision + 1');
          return result;
        }),
      ),

    getState: () =>
      enqueueTask(async () => ({
        entryCount: await queryNumber(connection, 'select count(*) from entries'),
        revision: await queryNumber(connection, 'select revision from settings'),
      })),

    writeCopy: (destination) =>
      enqueueTask(async () => {
        await checkpointWal(connection);
        await driver.writeCompactCopy(connection, destination);
      }),

    close: () => enqueueTask(() => connection.close()),
  };
}
