import fs from 'node:fs';

import fc from 'fast-check';

import { JournalError } from '@/lib/kakeibo/errors';
import {
  corruptRootPage,
  dumpJournal,
  editDatabaseFile,
  openPopulatedJournal,
  pickDatabaseFile,
  writeJournalCopy,
} from '@/test/durability/databaseFiles';
import { resolveFilePath } from '@/test/support/nodeFileStore';

import { MAX_DATABASE_BYTE_COUNT, pickRestoreFile } from './restore';
import { listSnapshots } from './snapshots';

let journal;
let filePath;

beforeEach(async () => {
  journal = await openPopulatedJournal();
  filePath = await writeJournalCopy(journal);
});

/** Asserts that picking the file rejects with `code` and has no side effect. */
async function expectRefusal(code) {
  const expectedTables = dumpJournal(journal);

  await expect(pickDatabaseFile(journal, filePath)).rejects.toMatchObject({ code });

  expect(dumpJournal(journal)).toEqual(expectedTables);
  expect(await listSnapshots(journal)).toEqual([]);
  expect(await journal.files.listFileNames('imports')).toEqual([]);
}

test('refuses a file above the size limit without reading it', async () => {
  journal.filePicker.setNextFile('large.db', '');
  const [name] = await journal.files.listFileNames('imports');
  const pickedPath = resolveFilePath(journal.rootDirectory, { directory: 'imports', name });
  fs.truncateSync(pickedPath, MAX_DATABASE_BYTE_COUNT + 1);
  journal.files.readBytes = () => Promise.reject(new Error('Unexpected readBytes call'));

  await expect(pickRestoreFile(journal)).rejects.toMatchObject({ code: 'fileTooLarge' });
});

test.each(['', 'date,type,category,amount'])('refuses the text "%s" as notSqlite', async (text) => {
  fs.writeFileSync(filePath, text);

  await expectRefusal('notSqlite');
});

test.each([16, 100, 4096, -4096, -1])(
  'refuses a file cut at offset %i as truncated',
  async (offset) => {
    fs.writeFileSync(filePath, fs.readFileSync(filePath).subarray(0, offset));

    await expectRefusal('truncated');
  },
);

test.each(['entries', 'entries_by_date', 'settings'])(
  'refuses an overwritten page of %s as corrupt',
  async (name) => {
    corruptRootPage(filePath, name);

    await expectRefusal('corrupt');
  },
);

test.each(['vacuum', 'create table accounts (id)'])(
  'refuses a database created by "%s" as notJournal',
  async (sql) => {
    fs.rmSync(filePath);
    editDatabaseFile(filePath, sql);

    await expectRefusal('notJournal');
  },
);

test('refuses a higher schema version as newerVersion', async () => {
  editDatabaseFile(filePath, 'pragma user_version = 1000');

  await expectRefusal('newerVersion');
});

test.each([
  'drop table reflections',
  'drop index entries_by_date',
  'alter table entries add extra text',
  'create table extra (id)',
  'create view notes as select note from entries',
  'create trigger purge after insert on entries begin delete from tags; end',
])('refuses "%s" as schemaMismatch', async (sql) => {
  editDatabaseFile(filePath, sql);

  await expectRefusal('schemaMismatch');
});

test.each([
  'delete from settings',
  'update settings set stored_decimals = 0',
  'update settings set revision = -1',
  "update settings set language = 'not a language'",
  'update entries set amount_minor = 0',
  'update entries set amount_minor = 1.5',
  'update entries set category = null',
  "update entries set date = '2027-02-30'",
  "update entries set date = '0099-01-01'",
  "update entries set folded_note = 'tea' where note = 'Bread'",
  "update entries set folded_note = 'caffè' where note = 'Caffè'",
  "update entries set created_at = 'yesterday'",
  "update entries set id = '' where note = 'Bread'",
  'delete from tags',
  "update tags set emoji = '🎁🎁'",
  "update tags set name_key = 'other'",
  "update tags set name = ' ', name_key = ''",
  "update month_plans set month = '0001-01' where month = '2027-01'",
  "update month_plans set promises = '[1]'",
  "update month_plans set promises = '['",
  `update month_plans set promises = '["Trailing comma",]'`,
  "update plan_lines set label = x'41'",
  "update plan_lines set sort_order = 'first'",
  'delete from reflections',
  "update reflections set went_well = 'a' || char(0) || 'b'",
  "update reflections set completed_at = '2027-13-01T00:00:00.000Z'",
])('refuses "%s" as invalidRows', async (sql) => {
  editDatabaseFile(filePath, sql);

  await expectRefusal('invalidRows');
});

test('checks folded notes beyond the first batch', async () => {
  editDatabaseFile(
    filePath,
    `with recursive counter (value) as (select 1000 union all select value + 1 from counter limit 2500)
     insert into entries
     select 'id-' || value, type, amount_minor, category, date, note, folded_note, created_at, updated_at
     from counter, entries where note = 'Caffè';
     update entries set folded_note = 'tea' where id = 'id-3499'`,
  );

  await expectRefusal('invalidRows');
});

test('rejects only with a JournalError when any byte is overwritten', async () => {
  const originalBytes = fs.readFileSync(filePath);
  const offsetArbitrary = fc.oneof(fc.nat(120), fc.nat(originalBytes.length - 1));
  const property = fc.asyncProperty(offsetArbitrary, fc.nat(255), async (offset, value) => {
    fs.writeFileSync(filePath, originalBytes.with(offset, value));

    const [result] = await Promise.allSettled([pickDatabaseFile(journal, filePath)]);

    return result.status === 'fulfilled' || result.reason instanceof JournalError;
  });
  await fc.assert(property, { numRuns: 60 });
});
