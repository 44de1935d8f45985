import { writeSampleJournal } from '@/dev/sample/sampleJournal';
import { queryNumber } from '@/lib/db/pragmas';
import type { SqliteConnection } from '@/lib/device/sqliteConnection';
import { openJournal } from '@/lib/journal/open';
import type { JournalServices, SqlDriver } from '@/lib/ports';

import { openSerializedDatabase } from './standIns/sqlDriver';

const FIXTURE_PATH = '/fixture.db';

/** Writes the sample data unless the journal is already onboarded. */
export async function preloadSample(services: JournalServices): Promise<void> {
  const { journal, settings } = await openJournal(services);
  try {
    if (!settings.onboarded) await writeSampleJournal(journal);
  } finally {
    await journal.database.close();
  }
}

async function fetchFixture(): Promise<SqliteConnection> {
  const response = await fetch(FIXTURE_PATH);
  if (!response.ok) throw new Error(`GET ${FIXTURE_PATH} returned status ${response.status}`);
  return openSerializedDatabase(new Uint8Array(await response.arrayBuffer()));
}

/** Copies the database served at `FIXTURE_PATH` into the journal unless it already has a schema. */
export async function preloadFixture(driver: SqlDriver<SqliteConnection>): Promise<void> {
  const connection = await driver.openJournalFile();
  try {
    if ((await queryNumber(connection, 'select count(*) from sqlite_schema')) > 0) return;
    const fixture = await fetchFixture();
    await driver.copyDatabase(fixture, connection).finally(() => fixture.close());
  } finally {
    await connection.close();
  }
}
