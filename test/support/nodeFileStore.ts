import fs from 'node:fs';
import path from 'node:path';

import type { FileLocation, FileStore } from '@/lib/ports';

/** Returns the absolute path of `file`, creating its directory. */
export function resolveFilePath(rootDirectory: string, file: FileLocation): string {
  const directory = path.join(rootDirectory, file.directory);
  fs.mkdirSync(directory, { recursive: true });
  return path.join(directory, file.name);
}

export function createNodeFileStore(rootDirectory: string): FileStore {
  const resolvePath = (file: FileLocation) => resolveFilePath(rootDirectory, file);

  return {
    listFileNames: async (directory) => fs.readdirSync(resolvePath({ directory, name: '' })),
    getByteCount: async (file) => fs.statSync(resolvePath(file)).size,
    readBytes: async (file, maxByteCount) =>
      fs.readFileSync(resolvePath(file)).subarray(0, maxByteCount),
    writeText: async (file, text) => fs.writeFileSync(resolvePath(file), text),
    deleteFile: async (file) => fs.rmSync(resolvePath(file), { force: true }),
    clearDirectory: async (directory) =>
      fs.rmSync(path.join(rootDirectory, directory), { recursive: true, force: true }),
  };
}
