import pLimit from 'p-limit';

import type { Database, DatabaseState, FileLocation, SqlConnection } from '@/lib/ports';

import type { StorageContext } from './context';
import { checkpointWal, queryNumber } from './pragmas';
import { replaceWithCopy, replaceWithEmptyJournal } from './replace';
import { createRepository } from './repository';
import { rethrowSqliteError } from './sqliteErrors';
import { runInTransaction } from './transaction';
import { runWithValidatedCopy } from './validatedCopy';

export function createDatabase<Connection extends SqlConnection>(
  context: StorageContext<Connection>,
  connection: Connection,
): Database {
  const repository = createRepository(connection, context.ids);

  // One connection has one transaction, so an unqueued statement would join another task's.
  const queue = pLimit(1);
  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    return queue(task).catch(rethrowSqliteError);
  }

  function readRevision(): Promise<number> {
    return queryNumber(connection, 'select revision from settings');
  }

  async function readState(): Promise<DatabaseState> {
    return {
      entryCount: await queryNumber(connection, 'select count(*) from entries'),
      revision: await readRevision(),
    };
  }

  async function writeCopy(destination: FileLocation): Promise<void> {
    await checkpointWal(connection);
    await context.driver.writeCompactCopy(connection, destination);
  }

  async function restoreCopy(copy: Connection): Promise<void> {
    const previousRevision = await readRevision();
    await replaceWithCopy(context, { copy, destination: connection, previousRevision });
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

    getState: () => enqueueTask(readState),

    writeCopy: (destination) => enqueueTask(() => writeCopy(destination)),

    writeSnapshot: (getDestination) =>
      enqueueTask(async () => writeCopy(getDestination(await readState()))),

    // Validation uses its own connection, so it runs outside the queue and blocks no read.
    restoreFile: (source) =>
      runWithValidatedCopy(context, source, (copy) => enqueueTask(() => restoreCopy(copy))).catch(
        rethrowSqliteError,
      ),

    eraseContent: () => enqueueTask(() => replaceWithEmptyJournal(context, connection)),

    close: () => enqueueTask(() => connection.close()),
  };
}
