/**
 * `exports` and `imports` are in the cache, which the system may purge. `snapshots` and
 * `quarantine` (journal files that failed to open) are persistent and excluded from cloud backup.
 */
export type AppDirectory = 'exports' | 'imports' | 'snapshots' | 'quarantine';

/** Relative, because the app container's absolute path changes between iOS installs. */
export type FileLocation = { directory: AppDirectory; name: string };

export interface FileStore {
  /** Returns an empty list for a directory that does not exist. */
  listFileNames(directory: AppDirectory): Promise<string[]>;
  getByteCount(file: FileLocation): Promise<number>;
  /** Reads the whole file, or only its first `maxByteCount` bytes. */
  readBytes(file: FileLocation, maxByteCount?: number): Promise<Uint8Array>;
  /** Writes UTF-8, creating the directory and replacing an existing file. */
  writeText(file: FileLocation, text: string): Promise<void>;
  /** Does nothing for a file that does not exist. */
  deleteFile(file: FileLocation): Promise<void>;
  clearDirectory(directory: AppDirectory): Promise<void>;
}

export interface Sharer {
  /** Resolves the same way whether the user shares or cancels. */
  shareFile(file: FileLocation, mimeType: string): Promise<void>;
}

export type PickedFile = {
  /** A private copy in `imports`, which the caller deletes. */
  location: FileLocation;
  displayName: string;
  byteCount: number;
};

export interface FilePicker {
  /** Resolves to null when the user cancels. Does not read the file into memory. */
  pickFile(): Promise<PickedFile | null>;
}
