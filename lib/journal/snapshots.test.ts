import { restoreDatabaseFile, writeJournalCopy } from '@/test/durability/databaseFiles';
import { buildExpense } from '@/test/support/builders';
import { createTestServices, openTestJournal } from '@/test/support/testJournal';

import { saveEntry } from './entries';
import { openJournal } from './open';
import { createDailySnapshotIfDue, listSnapshots, runWithSnapshot } from './snapshots';

let journal;

beforeEach(async () => {
  journal = await openTestJournal();
});

function addEntry() {
  return saveEntry(journal, buildExpense());
}

async function addEntryAndDailySnapshot(day) {
  journal.clock.setNow(`${day}T12:00:00`);
  await addEntry();
  await createDailySnapshotIfDue(journal);
}

async function runImports(importCount) {
  for (let index = 0; index < importCount; index++) {
    await runWithSnapshot(journal, 'import', addEntry);
  }
}

async function listEntryCounts() {
  return (await listSnapshots(journal)).map((snapshot) => snapshot.entryCount);
}

describe('createDailySnapshotIfDue', () => {
  test('records the date and the entry count', async () => {
    await addEntryAndDailySnapshot('2027-01-20');

    const [snapshot] = await listSnapshots(journal);
    expect(snapshot).toMatchObject({ reason: 'daily', entryCount: 1 });
    expect(snapshot.createdAt.toDateString()).toBe('Wed Jan 20 2027');
  });

  test('takes at most one snapshot a day', async () => {
    await addEntryAndDailySnapshot('2027-01-20');
    await addEntryAndDailySnapshot('2027-01-20');

    expect(await listEntryCounts()).toEqual([1]);
  });

  test('takes one snapshot for concurrent calls', async () => {
    await Promise.all([createDailySnapshotIfDue(journal), createDailySnapshotIfDue(journal)]);

    expect(await listSnapshots(journal)).toHaveLength(1);
  });

  test('skips a day with no change', async () => {
    await addEntryAndDailySnapshot('2027-01-20');
    journal.clock.setNow('2027-01-21T12:00:00');

    await createDailySnapshotIfDue(journal);

    expect(await listEntryCounts()).toEqual([1]);
  });

  test('counts the restore of a file with an equal revision as a change', async () => {
    const otherJournal = await openTestJournal({ currencyCode: 'USD' });
    await createDailySnapshotIfDue(journal);
    await restoreDatabaseFile(journal, await writeJournalCopy(otherJournal));
    journal.clock.setNow('2027-01-21T12:00:00');

    await createDailySnapshotIfDue(journal);

    const reasons = (await listSnapshots(journal)).map((snapshot) => snapshot.reason);
    expect(reasons).toEqual(['daily', 'restore', 'daily']);
  });

  test('keeps the last seven taken, even when the clock goes back', async () => {
    for (let day = 28; day >= 20; day--) await addEntryAndDailySnapshot(`2027-01-${day}`);

    expect(await listEntryCounts()).toEqual([9, 8, 7, 6, 5, 4, 3]);
  });
});

describe('runWithSnapshot', () => {
  test('keeps the last three, apart from the daily ones', async () => {
    await createDailySnapshotIfDue(journal);

    await runImports(5);

    expect(await listSnapshots(journal)).toMatchObject([
      { reason: 'import', entryCount: 4 },
      { reason: 'import', entryCount: 3 },
      { reason: 'import', entryCount: 2 },
      { reason: 'daily', entryCount: 0 },
    ]);
  });

  test('does not prune when the operation fails', async () => {
    await runImports(3);

    const failure = runWithSnapshot(journal, 'import', () => Promise.reject(new Error('Failed')));

    await expect(failure).rejects.toThrow('Failed');
    expect(await listEntryCounts()).toEqual([3, 2, 1, 0]);
  });

  test('resolves when only pruning fails', async () => {
    await runImports(3);
    journal.files.deleteFile = () => Promise.reject(new Error('EACCES'));

    expect(await runWithSnapshot(journal, 'import', async () => 'result')).toBe('result');
  });

  test('takes no snapshot of a journal that was never written to', async () => {
    const { journal: emptyJournal } = await openJournal(createTestServices());

    await restoreDatabaseFile(emptyJournal, await writeJournalCopy(journal));

    expect(await listSnapshots(emptyJournal)).toEqual([]);
  });
});

test('listSnapshots ignores unrelated files', async () => {
  await journal.files.writeText({ directory: 'snapshots', name: '.DS_Store' }, '');

  expect(await listSnapshots(journal)).toEqual([]);
});
