import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FileLocation, FilePicker } from '@/lib/ports';

import { resolveFile } from './directories';
import { ids } from './ids';

export const filePicker: FilePicker = {
  async pickFile() {
    const { assets } = await getDocumentAsync({
      // Providers disagree on the MIME types of .csv and .db, so a filter would disable valid files.
      type: '*/*',
      // iOS already returns a private copy, which would remain in tmp if it were copied again.
      copyToCacheDirectory: Platform.OS === 'android',
    });
    const asset = assets?.[0];
    if (!asset) return null;

    const location: FileLocation = { directory: 'imports', name: ids.generateId() };
    const file = resolveFile(location);
    await new File(asset.uri).move(file);
    return { location, displayName: asset.name, byteCount: file.size };
  },
};
