import BetterSqlite from 'better-sqlite3';
import fc from 'fast-check';

import {
  ADD_COLUMN_MIGRATION,
  addMigrations,
  corruptRootPage,
  dumpJournal,
  dumpJournalContent,
  editDatabaseFile,
  openPopulatedJournal,
  pickDatabaseFile,
  readJournalBytes,
  restoreDatabaseFile,
  writeJournalCopy,
} from '@/test/durability/databaseFiles';
import { journalContentArbitrary, writeJournalContent } from '@/test/support/arbitraries';
import { buildExpense } from '@/test/support/builders';
import { getJournalPath } from '@/test/support/nodeSqlDriver';
import { createTestServices, openTestJournal } from '@/test/support/testJournal';

import { changeCurrency } from './currency';
import { getEntry, saveEntry } from './entries';
import { exportDatabase } from './export';
import { openJournal } from './open';
import { discardRestorePreview, pickRestoreFile, previewSnapshot, restoreJournal } from './restore';
import { getSettings } from './settings';
import { listSnapshots } from './snapshots';

let sourceJournal;
let filePath;
let journal;

beforeEach(async () => {
  sourceJournal = await openPopulatedJournal();
  filePath = await writeJournalCopy(sourceJournal);
  journal = await openTestJournal({ currencyCode: 'JPY' });
  await saveEntry(journal, buildExpense({ note: 'Before the restore' }));
});

describe('pickRestoreFile', () => {
  test('summarizes the file', async () => {
    expect(await pickDatabaseFile(journal, filePath)).toMatchObject({
      entryCount: 2,
      monthCount: 3,
      dateRange: { from: '2026-11-03', to: '2027-01-15' },
      currencyCode: 'EUR',
    });
  });

  test('does not modify the journal', async () => {
    const expectedTables = dumpJournal(journal);

    await pickDatabaseFile(journal, filePath);

    expect(dumpJournal(journal)).toEqual(expectedTables);
  });

  test('resolves to null when the picker is cancelled', async () => {
    expect(await pickRestoreFile(journal)).toBeNull();
  });
});

describe('discardRestorePreview', () => {
  test('deletes the private copy of a picked file', async () => {
    await discardRestorePreview(journal, await pickDatabaseFile(journal, filePath));

    expect(await journal.files.listFileNames('imports')).toEqual([]);
  });

  test('keeps a snapshot', async () => {
    await changeCurrency(journal, 'USD');
    const [snapshot] = await listSnapshots(journal);

    await discardRestorePreview(journal, await previewSnapshot(journal, snapshot));

    expect(await listSnapshots(journal)).toEqual([snapshot]);
  });
});

describe('restoreJournal', () => {
  test('reproduces every table of any exported journal on a clean install', async () => {
    const currencyArbitrary = fc.constantFrom('EUR', 'JPY');
    const property = fc.asyncProperty(
      journalContentArbitrary,
      currencyArbitrary,
      currencyArbitrary,
      async (content, initialCurrencyCode, finalCurrencyCode) => {
        const original = await openTestJournal({ currencyCode: initialCurrencyCode });
        await writeJournalContent(original, content);
        await changeCurrency(original, finalCurrencyCode);
        const { journal: restored } = await openJournal(createTestServices());

        await exportDatabase(original);
        await restoreDatabaseFile(restored, original.sharer.sharedFiles[0].path);

        expect(dumpJournal(restored)).toEqual(dumpJournal(original));
      },
    );
    await fc.assert(property, { numRuns: 15 });
  });

  test('replaces the existing content', async () => {
    await restoreDatabaseFile(journal, filePath);

    expect(dumpJournal(journal)).toEqual(dumpJournal(sourceJournal));
  });

  test('announces the change once the restored settings are readable', async () => {
    const settingsReads = [];
    journal.subscribeToChanges(() => settingsReads.push(getSettings(journal)));

    await restoreDatabaseFile(journal, filePath);

    expect(await Promise.all(settingsReads)).toMatchObject([{ currencyCode: 'EUR' }]);
  });

  test('leaves the journal writable', async () => {
    await restoreDatabaseFile(journal, filePath);

    const { entryId } = await saveEntry(journal, buildExpense({ note: 'After the restore' }));

    expect(await getEntry(journal, entryId)).toMatchObject({ note: 'After the restore' });
  });

  test('deletes the picked file and its temporary copies', async () => {
    await restoreDatabaseFile(journal, filePath);

    expect(await journal.files.listFileNames('imports')).toEqual([]);
  });

  test('can be reverted from the snapshot it takes', async () => {
    const expectedContent = dumpJournalContent(journal);
    await restoreDatabaseFile(journal, filePath);
    const [snapshot] = await listSnapshots(journal);

    await restoreJournal(journal, await previewSnapshot(journal, snapshot));

    expect(snapshot.reason).toBe('restore');
    expect(dumpJournalContent(journal)).toEqual(expectedContent);
  });

  test('restores the oldest snapshot, which the same restore prunes', async () => {
    const expectedContent = dumpJournalContent(journal);
    for (const currencyCode of ['USD', 'GBP', 'CHF']) await changeCurrency(journal, currencyCode);
    const oldestSnapshot = (await listSnapshots(journal)).at(-1);

    await restoreJournal(journal, await previewSnapshot(journal, oldestSnapshot));

    expect(dumpJournalContent(journal)).toEqual(expectedContent);
    expect(await listSnapshots(journal)).not.toContainEqual(oldestSnapshot);
  });

  test.each([
    'pragma journal_mode = wal',
    'pragma page_size = 512; vacuum',
    'pragma page_size = 65536; vacuum; pragma journal_mode = wal',
  ])('restores a file rewritten with "%s"', async (sql) => {
    editDatabaseFile(filePath, sql);

    await restoreDatabaseFile(journal, filePath);

    expect(dumpJournal(journal)).toEqual(dumpJournal(sourceJournal));
  });

  test('migrates a file from an older version', async () => {
    const services = addMigrations(createTestServices(), ADD_COLUMN_MIGRATION);
    const { journal: upgradedJournal } = await openJournal(services);

    await restoreDatabaseFile(upgradedJournal, filePath);

    expect(dumpJournal(upgradedJournal).tags).toMatchObject([{ name: 'Gifts', color: 'red' }]);
  });

  test('accepts dates that are far ahead of an incorrect device clock', async () => {
    journal.clock.setNow('2001-01-01T12:00:00');

    await restoreDatabaseFile(journal, filePath);

    expect(dumpJournal(journal)).toEqual(dumpJournal(sourceJournal));
  });

  test('quarantines and replaces an open journal that is too corrupt for a snapshot', async () => {
    await journal.database.close();
    corruptRootPage(getJournalPath(journal.rootDirectory), 'entries');
    const corruptBytes = readJournalBytes(journal);
    const { journal: corruptJournal } = await openJournal(journal);

    await restoreDatabaseFile(corruptJournal, filePath);

    const [name] = await journal.files.listFileNames('quarantine');
    const quarantinedBytes = await journal.files.readBytes({ directory: 'quarantine', name });
    expect(corruptBytes.equals(quarantinedBytes)).toBe(true);
    expect(dumpJournal(journal)).toEqual(dumpJournal(sourceJournal));
  });

  test('rejects and changes nothing while another connection holds the write lock', async () => {
    const expectedTables = dumpJournal(journal);
    const lockHolder = new BetterSqlite(getJournalPath(journal.rootDirectory));
    const { copyDatabase } = journal.driver;
    journal.driver.copyDatabase = (source, destination) => {
      lockHolder.exec('begin immediate');
      return copyDatabase(source, destination).finally(() => lockHolder.close());
    };

    await expect(restoreDatabaseFile(journal, filePath)).rejects.toThrow('database is locked');

    expect(dumpJournal(journal)).toEqual(expectedTables);
  });

  test('reports notFound when the system purged the picked file after the preview', async () => {
    const preview = await pickDatabaseFile(journal, filePath);
    await journal.files.clearDirectory('imports');

    await expect(restoreJournal(journal, preview)).rejects.toMatchObject({ code: 'notFound' });
  });

  test('validates the file again after the preview', async () => {
    const expectedTables = dumpJournal(journal);
    const preview = await pickDatabaseFile(journal, filePath);
    await journal.files.writeText(preview.location, 'overwritten');

    await expect(restoreJournal(journal, preview)).rejects.toMatchObject({ code: 'notSqlite' });

    expect(dumpJournal(journal)).toEqual(expectedTables);
  });
});
