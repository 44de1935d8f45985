import { FileMode, type File } from 'expo-file-system';

import type { FileStore } from '@/lib/ports';

import { deleteIfExists, resolveDirectory, resolveFile } from './directories';

function readFirstBytes(file: File, maxByteCount: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(maxByteCount);
  } finally {
    handle.close();
  }
}

export const fileStore: FileStore = {
  async listFileNames(directory) {
    const files = resolveDirectory(directory).list();
    return files.map(({ name }) => name);
  },

  getByteCount: async (location) => resolveFile(location).size,

  async readBytes(location, maxByteCount) {
    const file = resolveFile(location);
    return maxByteCount === undefined ? file.bytes() : readFirstBytes(file, maxByteCount);
  },

  writeText: async (location, text) => resolveFile(location).write(text),

  deleteFile: async (location) => deleteIfExists(resolveFile(location)),

  // Keeps the directory itself, which carries the iOS backup exclusion flag.
  async clearDirectory(directory) {
    for (const file of resolveDirectory(directory).list()) file.delete();
  },
};
