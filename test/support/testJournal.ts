import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import BetterSqlite from 'better-sqlite3';

import { openJournal } from '@/lib/journal/open';
import { completeSetup } from '@/lib/journal/settings';

import { createNodeServices } from './nodeServices';

const temporaryDirectories = [];
const openConnections = [];

afterEach(async () => {
  for (const connection of openConnections.splice(0)) await connection.close();
  for (const directory of temporaryDirectories.splice(0)) fs.rmSync(directory, { recursive: true });
});

/** Services for a clean install in a temporary directory that is deleted after the test. */
export function createTestServices(now?: string) {
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'misoka-test-'));
  temporaryDirectories.push(rootDirectory);
  const services = createNodeServices(rootDirectory, now);

  const { openJournalFile } = services.driver;
  services.driver.openJournalFile = async () => {
    const connection = await openJournalFile();
    openConnections.push(connection);
    return connection;
  };
  return services;
}

/** The connection most recently opened on a journal file. */
export function getLatestConnection() {
  return openConnections.at(-1);
}

/** Opens a journal that has completed Setup. The fakes are reachable as its properties. */
export async function openTestJournal({
  currencyCode = 'EUR',
  weekStart = 1,
  now = undefined,
} = {}) {
  const { journal } = await openJournal(createTestServices(now));
  await completeSetup(journal, { currencyCode, weekStart });
  return journal;
}

/** Reads every row of every table through a separate connection. */
export function dumpTables(databasePath: string) {
  const database = new BetterSqlite(databasePath, { readonly: true });
  const tableNames = database
    .prepare("select name from sqlite_schema where type = 'table'")
    .pluck()
    .all();
  const tables = tableNames.map((name) => [
    name,
    database.prepare(`select * from ${name} order by 1, 2`).all(),
  ]);
  database.close();
  return Object.fromEntries(tables);
}
