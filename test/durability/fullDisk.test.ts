import { changeCurrency } from '@/lib/journal/currency';
import { saveEntry } from '@/lib/journal/entries';
import { listSnapshots } from '@/lib/journal/snapshots';
import { MAX_NOTE_LENGTH } from '@/lib/kakeibo/entry';
import { buildExpense } from '@/test/support/builders';
import { getLatestConnection, openTestJournal } from '@/test/support/testJournal';

import {
  dumpJournal,
  openPopulatedJournal,
  restoreDatabaseFile,
  writeJournalCopy,
} from './databaseFiles';

const LONG_EXPENSE = buildExpense({ note: 'n'.repeat(MAX_NOTE_LENGTH) });
const MAX_SAVE_COUNT = 100;

let journal;
let connection;

beforeEach(async () => {
  journal = await openPopulatedJournal();
  connection = getLatestConnection();
});

/** Saves until a save rejects. Returns the error and the tables after the last confirmed save. */
async function saveUntilFull() {
  // SQLite raises a limit below the current page count to that count.
  await connection.executeScript('pragma max_page_count = 1');
  for (let saveCount = 0; saveCount < MAX_SAVE_COUNT; saveCount++) {
    const confirmedTables = dumpJournal(journal);
    try {
      await saveEntry(journal, LONG_EXPENSE);
    } catch (error) {
      return { error, confirmedTables };
    }
  }
  throw new Error(`${MAX_SAVE_COUNT} saves did not reach max_page_count`);
}

test('a save reports storageFull and keeps every confirmed save', async () => {
  const { error, confirmedTables } = await saveUntilFull();

  expect(error).toMatchObject({ code: 'storageFull' });
  expect(dumpJournal(journal)).toEqual(confirmedTables);
  expect(await connection.executeQuery('pragma integrity_check')).toEqual([['ok']]);
});

test('a save succeeds once space is available again', async () => {
  const { confirmedTables } = await saveUntilFull();
  await connection.executeScript('pragma max_page_count = 10000');

  await saveEntry(journal, LONG_EXPENSE);

  expect(dumpJournal(journal).entries).toHaveLength(confirmedTables.entries.length + 1);
});

// max_page_count limits only the journal, so the remaining tests inject the error in the driver.
test('a currency change does not run when its snapshot does not fit', async () => {
  const expectedTables = dumpJournal(journal);
  journal.driver.writeCompactCopy = () => Promise.reject(new Error('database or disk is full'));

  await expect(changeCurrency(journal, 'JPY')).rejects.toMatchObject({ code: 'storageFull' });

  expect(dumpJournal(journal)).toEqual(expectedTables);
  expect(await listSnapshots(journal)).toEqual([]);
});

test.each([
  ['openTemporaryCopy', 'write failed: ENOSPC (No space left on device)'],
  ['writeCompactCopy', 'database or disk is full'],
  ['copyDatabase', 'database or disk is full'],
])('a restore reports storageFull from %s and changes nothing', async (methodName, message) => {
  const expectedTables = dumpJournal(journal);
  const filePath = await writeJournalCopy(await openTestJournal());
  journal.driver[methodName] = () => Promise.reject(new Error(message));

  await expect(restoreDatabaseFile(journal, filePath)).rejects.toMatchObject({
    code: 'storageFull',
  });

  expect(dumpJournal(journal)).toEqual(expectedTables);
});
