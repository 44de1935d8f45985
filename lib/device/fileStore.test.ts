import { Directory, File, Paths } from 'expo-file-system';

import { fileStore } from './fileStore';

// jest-expo backs expo-file-system with an in-memory file system.
beforeEach(() => {
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
});

const location = { directory: 'exports', name: 'entries.csv' };

test.each([
  ['exports', 'cache', 'exports'],
  ['imports', 'cache', 'DocumentPicker'],
  ['snapshots', 'document', 'snapshots'],
  ['quarantine', 'document', 'quarantine'],
])('writes %s files to %s/%s', async (directory, root, directoryName) => {
  await fileStore.writeText({ directory, name: 'note.txt' }, 'caffè');

  expect(await new File(Paths[root], directoryName, 'note.txt').text()).toBe('caffè');
});

test('replaces an existing file', async () => {
  await fileStore.writeText(location, 'first version');
  await fileStore.writeText(location, 'è');

  expect([...(await fileStore.readBytes(location))]).toEqual([0xc3, 0xa8]);
});

test('reports the size in bytes', async () => {
  await fileStore.writeText(location, '€');

  expect(await fileStore.getByteCount(location)).toBe(3);
});

test.each([
  [2, [97, 98]],
  [100, [97, 98, 99]],
])('reads at most %i bytes', async (maxByteCount, expectedBytes) => {
  await fileStore.writeText(location, 'abc');

  expect([...(await fileStore.readBytes(location, maxByteCount))]).toEqual(expectedBytes);
});

test('lists a missing directory as empty', async () => {
  expect(await fileStore.listFileNames('snapshots')).toEqual([]);
});

test('deletes only the given file', async () => {
  await fileStore.writeText(location, 'a');
  await fileStore.writeText({ ...location, name: 'other.csv' }, 'b');
  await fileStore.deleteFile(location);

  expect(await fileStore.listFileNames('exports')).toEqual(['other.csv']);
});

test('ignores the deletion of a missing file', async () => {
  await expect(fileStore.deleteFile(location)).resolves.toBeUndefined();
});

test('clears a directory without deleting it', async () => {
  await fileStore.writeText({ directory: 'snapshots', name: '1.db' }, 'a');
  await fileStore.clearDirectory('snapshots');

  expect(new Directory(Paths.document, 'snapshots').exists).toBe(true);
  expect(await fileStore.listFileNames('snapshots')).toEqual([]);
});
