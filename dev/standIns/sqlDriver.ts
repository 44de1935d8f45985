import { deleteDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import {
  copyDatabase,
  createSqliteConnection,
  type SqliteConnection,
} from '@/lib/device/sqliteConnection';
import type { FileLocation, SqlDriver } from '@/lib/ports';

import type { BrowserFileStore } from './fileStore';

// Header bytes 18 and 19 are the write and read format versions: 1 for a rollback journal, 2 for WAL.
const FORMAT_VERSION_START = 18;
const FORMAT_VERSION_END = 20;
const ROLLBACK_FORMAT_VERSION = 1;

async function openConnection(databaseName: string): Promise<SqliteConnection> {
  return createSqliteConnection(await openDatabaseAsync(databaseName, { useNewConnection: true }));
}

/** Opens `bytes` in memory, first clearing their WAL flag: the wasm build has no WAL. */
export async function openSerializedDatabase(bytes: Uint8Array): Promise<SqliteConnection> {
  bytes.fill(ROLLBACK_FORMAT_VERSION, FORMAT_VERSION_START, FORMAT_VERSION_END);
  return createSqliteConnection(await deserializeDatabaseAsync(bytes, { useNewConnection: true }));
}

/** The wasm build's files are private to its worker, so every copy goes through serialization. */
export function createSqlDriver(
  databaseName: string,
  files: BrowserFileStore,
): SqlDriver<SqliteConnection> {
  async function writeDatabase(source: SqliteConnection, destination: FileLocation) {
    const bytes = await source.handle.serializeAsync();
    await files.writeBlob(destination, new Blob([bytes as Uint8Array<ArrayBuffer>]));
  }

  async function copyJournalFile(destination: FileLocation): Promise<void> {
    const connection = await openConnection(databaseName);
    try {
      await writeDatabase(connection, destination);
    } finally {
      await connection.close();
    }
  }

  return {
    openJournalFile: () => openConnection(databaseName),
    openInMemory: () => openConnection(':memory:'),
    openTemporaryCopy: async (file) => openSerializedDatabase(await files.readBytes(file)),
    copyDatabase,
    copyJournalFile,

    async writeCompactCopy(source, destination) {
      const copy = await openSerializedDatabase(await source.handle.serializeAsync());
      try {
        await copy.executeScript('vacuum');
        await writeDatabase(copy, destination);
      } finally {
        await copy.close();
      }
    },

    async moveJournalFile(destination) {
      await copyJournalFile(destination);
      await deleteDatabaseAsync(databaseName);
    },
  };
}
