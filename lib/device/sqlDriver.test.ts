import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { resolveFile } from './directories';
import { fileStore } from './fileStore';
import { sqlDriver } from './sqlDriver';

// The space is percent-encoded in a URI, which distinguishes a URI from a decoded path.
jest.mock('expo-crypto', () => ({ randomUUID: () => 'generated id' }));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => ({ closeAsync: async () => undefined })),
}));

const exportLocation = { directory: 'exports', name: 'journal.db' };
const snapshotLocation = { directory: 'snapshots', name: '1.db' };
const quarantineLocation = { directory: 'quarantine', name: 'damaged.db' };
const temporaryLocation = { directory: 'imports', name: 'generated id.db' };

function writeJournalFile(name, contents) {
  const file = new File(Paths.document, 'SQLite', name);
  file.create({ intermediates: true });
  file.write(contents);
  return file;
}

/** Like VACUUM INTO, it takes a decoded path and fails if the file exists. */
function createFakeSource(contents, error?) {
  return {
    executeQuery: jest.fn(async (_sql, [filePath]) => {
      const file = new File(`file://${encodeURI(filePath)}`);
      file.create();
      file.write(contents);
      if (error) throw error;
      return [];
    }),
  };
}

beforeEach(() => {
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
});

test('openJournalFile opens Documents/SQLite/misoka.db on an unshared connection', async () => {
  await sqlDriver.openJournalFile();

  const [name, options, directory] = openDatabaseAsync.mock.lastCall;
  expect(new File(directory, name).uri).toBe(`${Paths.document.uri}SQLite/misoka.db`);
  expect(options).toEqual({ useNewConnection: true });
});

test('openInMemory opens an unshared connection', async () => {
  await sqlDriver.openInMemory();

  expect(openDatabaseAsync).toHaveBeenLastCalledWith(':memory:', { useNewConnection: true });
});

describe('openTemporaryCopy', () => {
  beforeEach(() => fileStore.writeText(snapshotLocation, 'snapshot'));

  test('opens a copy in imports', async () => {
    await sqlDriver.openTemporaryCopy(snapshotLocation);

    const [name, , directory] = openDatabaseAsync.mock.lastCall;
    expect(new File(directory, name).uri).toBe(resolveFile(temporaryLocation).uri);
    expect(await resolveFile(temporaryLocation).text()).toBe('snapshot');
  });

  test('deletes only the copy and its WAL on close', async () => {
    const connection = await sqlDriver.openTemporaryCopy(snapshotLocation);
    await fileStore.writeText(
      { directory: 'imports', name: `${temporaryLocation.name}-wal` },
      'wal',
    );
    await connection.close();

    expect(await fileStore.listFileNames('imports')).toEqual([]);
    expect(await fileStore.listFileNames('snapshots')).toEqual(['1.db']);
  });

  test('deletes the copy when it fails to open', async () => {
    openDatabaseAsync.mockRejectedValueOnce(new Error('unable to open database file'));

    await expect(sqlDriver.openTemporaryCopy(snapshotLocation)).rejects.toThrow('unable to open');
    expect(await fileStore.listFileNames('imports')).toEqual([]);
  });
});

describe('writeCompactCopy', () => {
  test('passes a decoded path to VACUUM INTO', async () => {
    const source = createFakeSource('compact');
    await sqlDriver.writeCompactCopy(source, exportLocation);

    expect(source.executeQuery).toHaveBeenCalledWith('vacuum into ?', [
      expect.stringMatching(/^\/.+\/generated id\.db$/),
    ]);
  });

  test('replaces an existing destination', async () => {
    await sqlDriver.writeCompactCopy(createFakeSource('first'), exportLocation);
    await sqlDriver.writeCompactCopy(createFakeSource('second'), exportLocation);

    expect(await resolveFile(exportLocation).text()).toBe('second');
  });

  test('leaves no partial file after a failure', async () => {
    await fileStore.writeText(exportLocation, 'previous');
    const source = createFakeSource('partial', new Error('database or disk is full'));

    await expect(sqlDriver.writeCompactCopy(source, exportLocation)).rejects.toThrow(
      'disk is full',
    );
    expect(await resolveFile(exportLocation).text()).toBe('previous');
    expect(await fileStore.listFileNames('imports')).toEqual([]);
  });
});

test('copyJournalFile replaces the destination and keeps the journal', async () => {
  const journalFile = writeJournalFile('misoka.db', 'damaged');
  await fileStore.writeText(exportLocation, 'previous');
  await sqlDriver.copyJournalFile(exportLocation);

  expect(await resolveFile(exportLocation).text()).toBe('damaged');
  expect(journalFile.exists).toBe(true);
});

test('moveJournalFile moves the journal together with its WAL', async () => {
  const journalFile = writeJournalFile('misoka.db', 'damaged');
  writeJournalFile('misoka.db-wal', 'wal');
  await sqlDriver.moveJournalFile(quarantineLocation);

  expect((await fileStore.listFileNames('quarantine')).sort()).toEqual([
    'damaged.db',
    'damaged.db-wal',
  ]);
  expect(journalFile.parentDirectory.list()).toEqual([]);
});
