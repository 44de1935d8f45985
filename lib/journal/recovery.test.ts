import fs from 'node:fs';

import {
  dumpJournalContent,
  openPopulatedJournal,
  pickDatabaseFile,
  readJournalBytes,
  writeJournalCopy,
} from '@/test/durability/databaseFiles';
import { getJournalPath } from '@/test/support/nodeSqlDriver';

import { eraseEverything } from './erase';
import { openJournal } from './open';
import { recoverJournal, shareDamagedJournal } from './recovery';
import { previewSnapshot } from './restore';
import { createDailySnapshotIfDue, listSnapshots } from './snapshots';

let services;
let expectedContent;
let exportPath;
let snapshot;
let damagedBytes;

beforeEach(async () => {
  services = await openPopulatedJournal();
  expectedContent = dumpJournalContent(services);
  exportPath = await writeJournalCopy(services);
  await createDailySnapshotIfDue(services);
  [snapshot] = await listSnapshots(services);
  await services.database.close();
  damagedBytes = readJournalBytes(services).fill(0xff, 0, 100);
  fs.writeFileSync(getJournalPath(services.rootDirectory), damagedBytes);
});

describe('recoverJournal', () => {
  test('makes the journal open with the content of a snapshot', async () => {
    await recoverJournal(services, await previewSnapshot(services, snapshot));

    const { journal } = await openJournal(services);
    expect(dumpJournalContent(journal)).toEqual(expectedContent);
  });

  test('makes the journal open with the content of a picked file', async () => {
    await recoverJournal(services, await pickDatabaseFile(services, exportPath));

    const { journal } = await openJournal(services);
    expect(dumpJournalContent(journal)).toEqual(expectedContent);
  });

  test('deletes the private copy of a picked file', async () => {
    await recoverJournal(services, await pickDatabaseFile(services, exportPath));

    expect(await services.files.listFileNames('imports')).toEqual([]);
  });

  test('moves the damaged file to quarantine unchanged', async () => {
    await recoverJournal(services, await previewSnapshot(services, snapshot));

    const [name] = await services.files.listFileNames('quarantine');
    const quarantinedBytes = await services.files.readBytes({ directory: 'quarantine', name });
    expect(damagedBytes.equals(quarantinedBytes)).toBe(true);
  });

  test('assigns a revision that no snapshot has', async () => {
    await recoverJournal(services, await pickDatabaseFile(services, exportPath));

    const { journal } = await openJournal(services);
    expect((await journal.database.getState()).revision).toBeGreaterThan(snapshot.revision);
  });

  test('does not move the damaged file when validation fails', async () => {
    const preview = await previewSnapshot(services, snapshot);
    await services.files.writeText(snapshot.location, 'overwritten');

    await expect(recoverJournal(services, preview)).rejects.toMatchObject({ code: 'notSqlite' });

    expect(readJournalBytes(services).equals(damagedBytes)).toBe(true);
    expect(await services.files.listFileNames('quarantine')).toEqual([]);
  });
});

async function interruptRecovery() {
  jest.spyOn(services.driver, 'copyDatabase').mockRejectedValueOnce(new Error('ENOSPC'));
  const preview = await previewSnapshot(services, snapshot);
  await recoverJournal(services, preview).catch(() => undefined);
}

async function readSharedBytes() {
  await openJournal(services).catch(() => undefined);
  await shareDamagedJournal(services);
  return fs.readFileSync(services.sharer.sharedFiles[0].path);
}

describe('after a recovery that stopped once the damaged file was moved', () => {
  beforeEach(interruptRecovery);

  test('shareDamagedJournal shares the quarantined file', async () => {
    expect((await readSharedBytes()).equals(damagedBytes)).toBe(true);
  });

  test('shareDamagedJournal shares the same file after a second interruption', async () => {
    await openJournal(services).catch(() => undefined);
    await interruptRecovery();

    expect((await readSharedBytes()).equals(damagedBytes)).toBe(true);
  });

  test('openJournal rejects instead of starting empty', async () => {
    await expect(openJournal(services)).rejects.toMatchObject({ code: 'corrupt' });
  });

  test('a second recovery restores the content', async () => {
    await openJournal(services).catch(() => undefined);

    await recoverJournal(services, await previewSnapshot(services, snapshot));

    const { journal } = await openJournal(services);
    expect(dumpJournalContent(journal)).toEqual(expectedContent);
  });
});

test('a journal that is recovered and then erased opens as on first launch', async () => {
  await recoverJournal(services, await previewSnapshot(services, snapshot));
  const { journal } = await openJournal(services);
  await eraseEverything(journal);
  await journal.database.close();

  expect((await openJournal(services)).settings.onboarded).toBe(false);
});

test('shareDamagedJournal ignores the quarantined file of a completed recovery', async () => {
  await recoverJournal(services, await previewSnapshot(services, snapshot));
  const expectedBytes = readJournalBytes(services).fill(0xee, 0, 100);
  fs.writeFileSync(getJournalPath(services.rootDirectory), expectedBytes);

  expect((await readSharedBytes()).equals(expectedBytes)).toBe(true);
});

test('shareDamagedJournal shares a byte-for-byte copy', async () => {
  await shareDamagedJournal(services);

  const [sharedFile] = services.sharer.sharedFiles;
  expect(sharedFile.name).toBe('misoka-damaged-2027-01-15.db');
  expect(fs.readFileSync(sharedFile.path).equals(damagedBytes)).toBe(true);
  expect(readJournalBytes(services).equals(damagedBytes)).toBe(true);
});
