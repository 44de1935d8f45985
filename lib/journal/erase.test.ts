import fs from 'node:fs';
import path from 'node:path';

import { DEFAULT_SETTINGS } from '@/lib/kakeibo/settings';
import {
  dumpJournal,
  openPopulatedJournal,
  writeJournalCopy,
} from '@/test/durability/databaseFiles';
import { buildExpense } from '@/test/support/builders';
import { createTestServices, getLatestConnection } from '@/test/support/testJournal';

import { saveEntry } from './entries';
import { eraseEverything } from './erase';
import { exportCsv } from './export';
import { openJournal } from './open';
import { syncReminder } from './reminders';
import { completeSetup, getSettings } from './settings';
import { createDailySnapshotIfDue } from './snapshots';

const NOTE = 'confidential note';

let journal;

beforeEach(async () => {
  journal = await openPopulatedJournal();
  await saveEntry(journal, buildExpense({ note: NOTE }));
});

/** Scans the bytes of every file, and returns the top-level names under which NOTE occurs. */
function findNoteLocations({ rootDirectory }) {
  const relativePaths = fs
    .readdirSync(rootDirectory, { recursive: true })
    .filter((relativePath) => {
      const filePath = path.join(rootDirectory, relativePath);
      return fs.statSync(filePath).isFile() && fs.readFileSync(filePath).includes(NOTE);
    });
  return relativePaths.map((relativePath) => relativePath.split(path.sep)[0]).sort();
}

test('leaves the tables of a first launch', async () => {
  const { journal: newJournal } = await openJournal(createTestServices());

  await eraseEverything(journal);

  expect(dumpJournal(journal)).toEqual(dumpJournal(newJournal));
});

test('announces the change once the default settings are readable', async () => {
  const settingsReads = [];
  journal.subscribeToChanges(() => settingsReads.push(getSettings(journal)));

  await eraseEverything(journal);

  expect(await Promise.all(settingsReads)).toEqual([DEFAULT_SETTINGS]);
});

test('allows Setup again without reopening', async () => {
  await eraseEverything(journal);

  await completeSetup(journal, { currencyCode: 'JPY', weekStart: 0 });

  expect(await getSettings(journal)).toMatchObject({ currencyCode: 'JPY', onboarded: true });
});

test('cancels the reminder', async () => {
  const text = { title: 'Title', body: 'Body', channelName: 'Reminders' };
  await syncReminder(journal, { ...DEFAULT_SETTINGS, reminderMode: 'daily' }, text);

  await eraseEverything(journal);

  expect(journal.notifications.scheduledReminder).toBeNull();
});

test('leaves no note in any file', async () => {
  await createDailySnapshotIfDue(journal);
  await writeJournalCopy(journal);
  await journal.storage.copyJournalFile({ directory: 'quarantine', name: 'damaged.db' });
  journal.filePicker.setNextFile('entries.csv', NOTE);
  await saveEntry(journal, buildExpense({ note: NOTE }));
  expect(findNoteLocations(journal)).toEqual([
    'exports',
    'imports',
    'misoka.db',
    'misoka.db-wal',
    'quarantine',
    'snapshots',
  ]);

  await eraseEverything(journal);

  expect(findNoteLocations(journal)).toEqual([]);
});

test('leaves no note in free pages', async () => {
  await getLatestConnection().executeScript(`
    delete from entries;
    pragma secure_delete = off;
    create table dropped as select '${NOTE.repeat(2000)}' as note;
    drop table dropped;
    pragma wal_checkpoint(truncate)`);
  expect(findNoteLocations(journal)).toEqual(['misoka.db']);

  await eraseEverything(journal);

  expect(findNoteLocations(journal)).toEqual([]);
});

test.each([
  ['daily snapshot', createDailySnapshotIfDue],
  ['export', writeJournalCopy],
])('leaves no note from a slow %s that is in progress', async (_description, startCopy) => {
  const { writeCompactCopy } = journal.driver;
  let erasure;
  journal.driver.writeCompactCopy = async (source, destination) => {
    erasure = eraseEverything(journal);
    await new Promise(setImmediate);
    await writeCompactCopy(source, destination);
  };

  await startCopy(journal);
  await erasure;

  expect(findNoteLocations(journal)).toEqual([]);
});

test('leaves no note from a CSV export that is still being written', async () => {
  const { writeText } = journal.files;
  const { copyDatabase } = journal.driver;
  let erasure;
  let hasEraseStarted = false;
  journal.sharer.shareFile = jest.fn();
  journal.driver.copyDatabase = (source, destination) => {
    hasEraseStarted = true;
    return copyDatabase(source, destination);
  };
  journal.files.writeText = async (file, text) => {
    erasure = eraseEverything(journal);
    await new Promise(setImmediate);
    // Worst case: an erase that the export does not block finishes before the write.
    if (hasEraseStarted) await erasure;
    await writeText(file, text);
  };

  await exportCsv(journal);
  await erasure;

  expect(findNoteLocations(journal)).toEqual([]);
});

test('is completed by the next launch when interrupted before its checkpoint', async () => {
  const relaunchedServices = createTestServices();
  const { copyDatabase } = journal.driver;
  journal.driver.copyDatabase = async (source, destination) => {
    await copyDatabase(source, destination);
    // Captures the files as a kill at this point would leave them.
    fs.cpSync(journal.rootDirectory, relaunchedServices.rootDirectory, { recursive: true });
  };
  await eraseEverything(journal);
  expect(findNoteLocations(relaunchedServices)).not.toEqual([]);

  await openJournal(relaunchedServices);

  expect(findNoteLocations(relaunchedServices)).toEqual([]);
});
