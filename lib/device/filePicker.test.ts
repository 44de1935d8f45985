import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { filePicker } from './filePicker';
import { fileStore } from './fileStore';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'generated-id' }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const CONTENTS = 'date,amount';

/** Creates the same copies as the native module of the current platform, and returns their URIs. */
function mockSelectedDocument() {
  const copyUris = [];
  function createCopy(directoryName) {
    const file = new File(Paths.cache, directoryName, 'copy.csv');
    file.create({ intermediates: true });
    file.write(CONTENTS);
    copyUris.push(file.uri);
  }
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory = true }) => {
    if (Platform.OS === 'ios') createCopy('Inbox');
    if (copyToCacheDirectory) createCopy('DocumentPicker');
    const uri = copyUris.at(-1) ?? 'content://documents/1';
    return { canceled: false, assets: [{ uri, name: 'Spese 2026.csv' }] };
  });
  return copyUris;
}

beforeEach(() => {
  for (const entry of Paths.cache.list()) entry.delete();
});

test('accepts every MIME type', async () => {
  mockSelectedDocument();
  await filePicker.pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: '*/*' }));
});

test('returns a copy in imports, measured even if the provider reports no size', async () => {
  mockSelectedDocument();

  expect(await filePicker.pickFile()).toEqual({
    location: { directory: 'imports', name: 'generated-id' },
    displayName: 'Spese 2026.csv',
    byteCount: CONTENTS.length,
  });
});

test('leaves no other copy of the document', async () => {
  const copyUris = mockSelectedDocument();
  await filePicker.pickFile();

  expect(copyUris.map((uri) => new File(uri).exists)).toEqual([false]);
  expect(await fileStore.listFileNames('imports')).toEqual(['generated-id']);
});

test('returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickFile()).toBeNull();
});
