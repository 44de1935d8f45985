import { shareAsync } from 'expo-sharing';

import type { Sharer } from '@/lib/ports';

import { resolveFile } from './directories';

export const sharer: Sharer = {
  shareFile: async (location, mimeType) => shareAsync(resolveFile(location).uri, { mimeType }),
};
