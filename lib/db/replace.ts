import type { SqlConnection } from '@/lib/ports';

import type { StorageContext } from './context';
import { applyMigrations } from './migrate';
import { checkpointWal, queryNumber } from './pragmas';

function readPageSize(connection: SqlConnection): Promise<number> {
  return queryNumber(connection, 'pragma page_size');
}

type Replacement<Connection> = {
  copy: Connection;
  destination: Connection;
  previousRevision: number;
};

/** Replaces all of `destination` with `copy` atomically. Modifies `copy`. */
export async function replaceWithCopy<Connection extends SqlConnection>(
  { driver }: StorageContext<Connection>,
  { copy, destination, previousRevision }: Replacement<Connection>,
): Promise<void> {
  // Snapshots detect changes by revision, so the new content must not reuse an earlier one.
  await copy.executeScript(`update settings set revision = max(revision, ${previousRevision + 1})`);

  // The backup API cannot change the page size of a destination in WAL mode.
  const pageSize = await readPageSize(destination);
  if ((await readPageSize(copy)) !== pageSize) {
    await copy.executeScript(
      `pragma journal_mode = delete; pragma page_size = ${pageSize}; vacuum`,
    );
  }
  await driver.copyDatabase(copy, destination);
}

/** Unlike DELETE, this leaves no free pages, needs little disk space and reads no old page. */
export async function replaceWithEmptyJournal<Connection extends SqlConnection>(
  { driver, migrations }: StorageContext<Connection>,
  destination: Connection,
): Promise<void> {
  const emptyJournal = await driver.openInMemory();
  try {
    await emptyJournal.executeScript(`pragma page_size = ${await readPageSize(destination)}`);
    await applyMigrations(emptyJournal, migrations);
    await driver.copyDatabase(emptyJournal, destination);
  } finally {
    await emptyJournal.close();
  }
  await checkpointWal(destination);
}
