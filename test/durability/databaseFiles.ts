import fs from 'node:fs';
import path from 'node:path';

import BetterSqlite from 'better-sqlite3';

import bundledMigrations from '@/lib/db/migrations/scripts.json';
import { createStorage } from '@/lib/db/storage';
import { saveEntry } from '@/lib/journal/entries';
import { finishPlan } from '@/lib/journal/plans';
import { finishReflection } from '@/lib/journal/reflections';
import { pickRestoreFile, restoreJournal } from '@/lib/journal/restore';
import { saveTag } from '@/lib/journal/tags';
import { buildAnswers, buildExpense, buildPlan } from '@/test/support/builders';
import { resolveFilePath } from '@/test/support/nodeFileStore';
import { getJournalPath } from '@/test/support/nodeSqlDriver';
import { dumpTables, openTestJournal } from '@/test/support/testJournal';

export const ADD_COLUMN_MIGRATION = "alter table tags add color text not null default 'red'";

/** Opens a journal with a row in every table: 2 entries, and plans or entries in 3 months. */
export async function openPopulatedJournal() {
  const journal = await openTestJournal();
  const tag = await saveTag(journal, { name: 'Gifts', emoji: '🎁' });
  await saveEntry(journal, buildExpense({ date: '2026-11-03', note: 'Caffè', tagIds: [tag.id] }));
  await saveEntry(journal, buildExpense({ date: '2027-01-15', note: 'Bread' }));
  await finishPlan(journal, '2026-12', buildPlan({ promises: ['Cook at home'] }));
  await finishReflection(journal, '2026-12', buildAnswers());
  await finishPlan(journal, '2027-01', buildPlan());
  return journal;
}

/** Returns the services of a later app version that has `scripts` as further migrations. */
export function addMigrations(services, ...scripts: string[]) {
  const migrations = [...bundledMigrations, ...scripts];
  return { ...services, storage: createStorage(services.driver, services.ids, migrations) };
}

export function dumpJournal({ rootDirectory }) {
  return dumpTables(getJournalPath(rootDirectory));
}

/** Omits `settings.revision`, which a restore over an existing journal increases. */
export function dumpJournalContent(services) {
  const tables = dumpJournal(services);
  return { ...tables, settings: tables.settings.map(({ revision, ...settings }) => settings) };
}

export function readJournalBytes({ rootDirectory }): Buffer {
  return fs.readFileSync(getJournalPath(rootDirectory));
}

/** Returns the path of the copy. */
export async function writeJournalCopy(journal): Promise<string> {
  const location = { directory: 'exports', name: `${journal.ids.generateId()}.db` } as const;
  await journal.database.writeCopy(location);
  return resolveFilePath(journal.rootDirectory, location);
}

export function pickDatabaseFile(services, filePath: string) {
  services.filePicker.setNextFile(path.basename(filePath), fs.readFileSync(filePath));
  return pickRestoreFile(services);
}

export async function restoreDatabaseFile(journal, filePath: string): Promise<void> {
  await restoreJournal(journal, await pickDatabaseFile(journal, filePath));
}

/** Runs `sql` with constraints disabled, as another program could. */
export function editDatabaseFile(filePath: string, sql: string): void {
  const database = new BetterSqlite(filePath);
  database.exec(`pragma foreign_keys = off; pragma ignore_check_constraints = on; ${sql}`);
  database.close();
}

export function corruptRootPage(filePath: string, tableName: string): void {
  const database = new BetterSqlite(filePath);
  const pageSize = database.pragma('page_size', { simple: true });
  const pageNumber = database
    .prepare('select rootpage from sqlite_schema where name = ?')
    .pluck()
    .get(tableName);
  database.close();
  const bytes = fs.readFileSync(filePath);
  fs.writeFileSync(filePath, bytes.fill(0xff, (pageNumber - 1) * pageSize, pageNumber * pageSize));
}
