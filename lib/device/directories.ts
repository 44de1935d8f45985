import { Directory, File, Paths } from 'expo-file-system';

import type { AppDirectory, FileLocation } from '@/lib/ports';

// plugins/withIosBackupExclusion.ts lists the directories under `document`.
const DIRECTORY_PATHS: Record<AppDirectory, [root: 'cache' | 'document', name: string]> = {
  exports: ['cache', 'exports'],
  // Shared with expo-document-picker, so clearing it also removes an interrupted pick's copy.
  imports: ['cache', 'DocumentPicker'],
  snapshots: ['document', 'snapshots'],
  quarantine: ['document', 'quarantine'],
};

/** Creates the directory if it is missing: the system may purge the cache at any time. */
export function resolveDirectory(appDirectory: AppDirectory): Directory {
  const [root, name] = DIRECTORY_PATHS[appDirectory];
  const directory = new Directory(Paths[root], name);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

export function resolveFile({ directory, name }: FileLocation): File {
  return new File(resolveDirectory(directory), name);
}

export function deleteIfExists(file: File): void {
  if (file.exists) file.delete();
}
