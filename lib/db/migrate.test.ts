import path from 'node:path';

import { readMigrationFiles } from 'drizzle-orm/migrator';

import { openPopulatedJournal } from '@/test/durability/databaseFiles';
import { getLatestConnection } from '@/test/support/testJournal';

import bundledMigrations from './migrations/scripts.json';

test('scripts.json equals the SQL files', () => {
  const migrations = readMigrationFiles({ migrationsFolder: path.join(__dirname, 'migrations') });

  expect(bundledMigrations).toEqual(migrations.map((migration) => migration.sql.join('')));
});

test.each([
  ['CHECK', 'update entries set amount_minor = 0'],
  ['CHECK', 'update entries set amount_minor = 1.5'],
  ['CHECK', 'update entries set category = null'],
  ['CHECK', "update entries set type = 'income'"],
  ['CHECK', "update entries set date = '2027-02-30'"],
  ['CHECK', 'update entries set note = hex(zeroblob(101))'],
  ['CHECK', "update tags set name = 'a;b'"],
  ['CHECK', "update settings set currency_code = 'XXX'"],
  ['CHECK', "update settings set reminder_time = '24:00'"],
  ['CHECK', 'update reflections set promise_kept = null'],
  ['UNIQUE', "update month_plans set month = '2027-01'"],
  ['UNIQUE', "insert into tags select 'other', 'GIFTS', name_key, emoji, created_at from tags"],
  ['FOREIGNKEY', "update entry_tags set tag_id = 'missing'"],
])('a %s constraint rejects "%s"', async (constraintType, sql) => {
  await openPopulatedJournal();

  await expect(getLatestConnection().executeScript(sql)).rejects.toMatchObject({
    code: `SQLITE_CONSTRAINT_${constraintType}`,
  });
});
