import fs from 'node:fs';

import { DEFAULT_SETTINGS } from '@/lib/kakeibo/settings';
import {
  ADD_COLUMN_MIGRATION,
  addMigrations,
  corruptRootPage,
  dumpJournal,
  editDatabaseFile,
  openPopulatedJournal,
  readJournalBytes,
} from '@/test/durability/databaseFiles';
import { resolveFilePath } from '@/test/support/nodeFileStore';
import { getJournalPath } from '@/test/support/nodeSqlDriver';
import { createTestServices, dumpTables, getLatestConnection } from '@/test/support/testJournal';

import { openJournal } from './open';
import { listSnapshots } from './snapshots';

describe('on first launch', () => {
  test('returns the default settings', async () => {
    const { settings } = await openJournal(createTestServices());

    expect(settings).toEqual(DEFAULT_SETTINGS);
  });

  test.each([
    ['application_id', 0x4d534b41],
    ['journal_mode', 'wal'],
    ['synchronous', 2],
    ['foreign_keys', 1],
    ['secure_delete', 1],
  ])('sets pragma %s to %s', async (pragma, expectedValue) => {
    await openJournal(createTestServices());

    expect(await getLatestConnection().executeQuery(`pragma ${pragma}`)).toEqual([[expectedValue]]);
  });

  test('takes no snapshot', async () => {
    const { journal } = await openJournal(createTestServices());

    expect(await listSnapshots(journal)).toEqual([]);
  });
});

describe('with an existing file', () => {
  const FAILING_MIGRATION = 'delete from plan_lines; select * from missing_table';
  let services;
  let journalPath;
  let originalTables;

  beforeEach(async () => {
    services = await openPopulatedJournal();
    journalPath = getJournalPath(services.rootDirectory);
    originalTables = dumpJournal(services);
    await services.database.close();
  });

  function writeForeignDatabase() {
    fs.rmSync(journalPath);
    editDatabaseFile(journalPath, 'create table accounts (id)');
  }

  test('keeps its content', async () => {
    await openJournal(services);

    expect(dumpJournal(services)).toEqual(originalTables);
  });

  test.each([
    [
      'a newer version',
      'newerVersion',
      () => editDatabaseFile(journalPath, 'pragma user_version = 1000'),
    ],
    ['a foreign database', 'notJournal', writeForeignDatabase],
    ['a text file', 'notSqlite', () => fs.writeFileSync(journalPath, 'text '.repeat(200))],
    ['a truncated file', 'corrupt', () => fs.truncateSync(journalPath, 8192)],
    ['corrupt settings', 'corrupt', () => corruptRootPage(journalPath, 'settings')],
  ])('refuses %s as %s and leaves its bytes unchanged', async (_description, code, modifyFile) => {
    modifyFile();
    const expectedBytes = readJournalBytes(services);

    await expect(openJournal(services)).rejects.toMatchObject({ code });

    expect(readJournalBytes(services).equals(expectedBytes)).toBe(true);
    expect(getLatestConnection().handle.open).toBe(false);
  });

  test('applies a pending migration once', async () => {
    const upgradedServices = addMigrations(services, "update tags set name = name || '!'");

    await (await openJournal(upgradedServices)).journal.database.close();
    await openJournal(upgradedServices);

    expect(dumpJournal(services).tags).toMatchObject([{ name: 'Gifts!' }]);
  });

  test('takes a snapshot before migrating', async () => {
    await openJournal(addMigrations(services, ADD_COLUMN_MIGRATION));

    const [{ reason, location }] = await listSnapshots(services);
    expect(reason).toBe('migration');
    expect(dumpTables(resolveFilePath(services.rootDirectory, location))).toEqual(originalTables);
  });

  test('keeps child rows when a migration rebuilds their parent table', async () => {
    const migration = `
      create table new_tags (id text primary key, name text);
      insert into new_tags select id, name from tags;
      drop table tags;
      alter table new_tags rename to tags`;

    await openJournal(addMigrations(services, migration));

    expect(dumpJournal(services).entry_tags).toEqual(originalTables.entry_tags);
  });

  test('rolls back a failing migration', async () => {
    await expect(openJournal(addMigrations(services, FAILING_MIGRATION))).rejects.toMatchObject({
      message: 'no such table: missing_table',
    });

    expect(dumpJournal(services)).toEqual(originalTables);
  });

  test('rolls back a migration that violates a foreign key', async () => {
    await expect(openJournal(addMigrations(services, 'delete from tags'))).rejects.toMatchObject({
      code: 'invalidRows',
    });

    expect(dumpJournal(services)).toEqual(originalTables);
  });

  test('keeps one snapshot when a migration fails at every launch', async () => {
    const upgradedServices = addMigrations(services, ADD_COLUMN_MIGRATION, FAILING_MIGRATION);

    for (let launchCount = 0; launchCount < 5; launchCount++) {
      await expect(openJournal(upgradedServices)).rejects.toBeDefined();
    }

    expect(await listSnapshots(services)).toHaveLength(1);
  });
});
