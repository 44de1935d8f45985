import fs from 'node:fs';

import BetterSqlite from 'better-sqlite3';

import { BATCH_SIZE } from '@/lib/kakeibo/csv/batches';
import { buildExpense, buildIncome } from '@/test/support/builders';
import { getJournalPath } from '@/test/support/nodeSqlDriver';
import { dumpTables, getLatestConnection, openTestJournal } from '@/test/support/testJournal';

import { deleteEntry, saveEntry } from './entries';
import { clearCachedFiles, exportCsv, exportDatabase } from './export';
import { changeCurrency } from './currency';
import { saveTag } from './tags';

const HEADER = '\uFEFFdate,type,category,amount,currency,tags,note\r\n';

let journal;

beforeEach(async () => {
  journal = await openTestJournal();
});

function getSharedPath() {
  return journal.sharer.sharedFiles.at(-1).path;
}

async function exportText() {
  await exportCsv(journal);
  return fs.readFileSync(getSharedPath(), 'utf8');
}

describe('exportCsv', () => {
  test('shares a file named after today', async () => {
    await exportCsv(journal);

    expect(journal.sharer.sharedFiles).toMatchObject([
      { name: 'misoka-entries-2027-01-15.csv', mimeType: 'text/csv' },
    ]);
  });

  test('writes the header and one row per entry, oldest first', async () => {
    await saveEntry(journal, buildExpense());
    await saveEntry(journal, buildIncome({ date: '2027-01-02' }));

    expect(await exportText()).toBe(
      `${HEADER}2027-01-02,income,,10.00,EUR,,\r\n2027-01-15,expense,needs,10.00,EUR,,\r\n`,
    );
  });

  test('keeps a note with a comma, a quote and a line break in one field', async () => {
    await saveEntry(journal, buildExpense({ amountMinor: 123450, note: 'a, "b"\ncaffè 🎁' }));

    expect(await exportText()).toBe(
      `${HEADER}2027-01-15,expense,needs,1234.50,EUR,,"a, ""b""\ncaffè 🎁"\r\n`,
    );
  });

  test('joins tag names without their emoji', async () => {
    const work = await saveTag(journal, { name: 'Work', emoji: '💼' });
    const gifts = await saveTag(journal, { name: 'Gifts', emoji: '🎁' });
    await saveEntry(journal, buildExpense({ tagIds: [work.id, gifts.id] }));

    expect(await exportText()).toContain(',EUR,Gifts;Work,');
  });

  test('writes no decimals for a currency that has none', async () => {
    await changeCurrency(journal, 'JPY');
    await saveEntry(journal, buildExpense({ amountMinor: 1200 }));

    expect(await exportText()).toContain(',1200,JPY,');
  });

  test.each(['=1+1', '+1', '-1', '@home', "'=1+1", '=1\n+1'])(
    'escapes the note %j',
    async (note) => {
      await saveEntry(journal, buildExpense({ note }));

      expect(await exportText()).toContain(`,"'${note}"\r\n`);
    },
  );

  test.each([0, BATCH_SIZE, BATCH_SIZE + 1])(
    'writes each of %i entries with one date and timestamp exactly once',
    async (entryCount) => {
      const timestamp = '2027-01-15T12:00:00.000Z';
      const ids = Array.from({ length: entryCount }, (_, index) => `id${index}`).sort();
      const entries = ids.map((id) => ({
        ...buildExpense({ note: id }),
        id,
        createdAt: timestamp,
        updatedAt: timestamp,
      }));
      await journal.database.runTransaction((repository) => repository.insertEntries(entries));

      const expectedLines = ids.map((id) => `2027-01-15,expense,needs,10.00,EUR,,${id}\r\n`);
      expect(await exportText()).toBe(HEADER + expectedLines.join(''));
    },
  );

  test('shares nothing when the write fails', async () => {
    journal.files.writeText = () => Promise.reject(new Error('ENOSPC'));

    await expect(exportCsv(journal)).rejects.toThrow('ENOSPC');
    expect(journal.sharer.sharedFiles).toEqual([]);
  });
});

describe('exportDatabase', () => {
  test('shares a standalone file that holds an entry just saved', async () => {
    await saveEntry(journal, buildExpense({ note: 'Latest' }));

    await exportDatabase(journal);

    const copy = new BetterSqlite(getSharedPath(), { readonly: true });
    expect(journal.sharer.sharedFiles[0].name).toBe('misoka-journal-2027-01-15.db');
    expect(copy.pragma('integrity_check', { simple: true })).toBe('ok');
    expect(copy.prepare('select note from entries').pluck().get()).toBe('Latest');
    copy.close();
  });

  test('leaves no deleted note in the bytes', async () => {
    await saveEntry(journal, buildExpense({ note: 'kept note' }));
    const { entryId } = await saveEntry(journal, buildExpense({ note: 'deleted note' }));
    await deleteEntry(journal, entryId);

    await exportDatabase(journal);

    const bytes = fs.readFileSync(getSharedPath());
    expect(bytes.includes('kept note')).toBe(true);
    expect(bytes.includes('deleted note')).toBe(false);
  });

  test('replaces an earlier export of the same day', async () => {
    await exportDatabase(journal);
    await saveEntry(journal, buildExpense());

    await exportDatabase(journal);

    expect(dumpTables(getSharedPath()).entries).toHaveLength(1);
  });

  test('fails when a reader blocks the checkpoint', async () => {
    getLatestConnection().handle.pragma('busy_timeout = 0');
    const reader = new BetterSqlite(getJournalPath(journal.rootDirectory));
    reader.exec('begin; select count(*) from entries');
    await saveEntry(journal, buildExpense());

    await expect(exportDatabase(journal)).rejects.toMatchObject({ code: 'checkpointBlocked' });
    expect(journal.sharer.sharedFiles).toEqual([]);
    reader.close();
  });
});

test('clearCachedFiles deletes exports and imports, and keeps snapshots', async () => {
  const directories = ['exports', 'imports', 'snapshots'];
  for (const directory of directories)
    await journal.files.writeText({ directory, name: 'file' }, '');

  await clearCachedFiles(journal);

  expect(await Promise.all(directories.map(journal.files.listFileNames))).toEqual([
    [],
    [],
    ['file'],
  ]);
});
