import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sharer } from './sharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const location = { directory: 'exports', name: 'entries.csv' };

test('shares a file:// URI with its MIME type', async () => {
  await sharer.shareFile(location, 'text/csv');

  const expectedUri = `file://${new URL(Paths.cache.uri).pathname}exports/entries.csv`;
  expect(shareAsync).toHaveBeenCalledWith(expectedUri, { mimeType: 'text/csv' });
});

test('rejects when the share sheet fails to open', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed'));

  await expect(sharer.shareFile(location, 'text/csv')).rejects.toThrow('Another share request');
});
