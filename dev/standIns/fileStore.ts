import type { AppDirectory, FileLocation, FileStore } from '@/lib/ports';

/** Adds the binary access that the other stand-ins need. */
export type BrowserFileStore = FileStore & {
  readBlob(file: FileLocation): Promise<Blob>;
  writeBlob(file: FileLocation, blob: Blob): Promise<void>;
};

/** Stores files under `rootName` in the origin private file system. */
export function createFileStore(rootName: string): BrowserFileStore {
  async function openDirectory(directory: AppDirectory): Promise<FileSystemDirectoryHandle> {
    const originRoot = await navigator.storage.getDirectory();
    const root = await originRoot.getDirectoryHandle(rootName, { create: true });
    return root.getDirectoryHandle(directory, { create: true });
  }

  async function listFileNames(directory: AppDirectory): Promise<string[]> {
    return Array.fromAsync((await openDirectory(directory)).keys());
  }

  async function readBlob({ directory, name }: FileLocation): Promise<Blob> {
    const handle = await (await openDirectory(directory)).getFileHandle(name);
    return handle.getFile();
  }

  async function deleteFile({ directory, name }: FileLocation): Promise<void> {
    if (!(await listFileNames(directory)).includes(name)) return;
    await (await openDirectory(directory)).removeEntry(name);
  }

  async function writeBlob(file: FileLocation, blob: Blob): Promise<void> {
    const directory = await openDirectory(file.directory);
    const handle = await directory.getFileHandle(file.name, { create: true });
    try {
      await blob.stream().pipeTo(await handle.createWritable());
    } catch (error) {
      await deleteFile(file);
      throw error;
    }
  }

  return {
    listFileNames,
    readBlob,
    writeBlob,
    deleteFile,
    getByteCount: async (file) => (await readBlob(file)).size,
    writeText: (file, text) => writeBlob(file, new Blob([text])),

    async readBytes(file, maxByteCount) {
      const blob = await readBlob(file);
      return new Uint8Array(await blob.slice(0, maxByteCount).arrayBuffer());
    },

    async clearDirectory(directory) {
      for (const name of await listFileNames(directory)) await deleteFile({ directory, name });
    },
  };
}
