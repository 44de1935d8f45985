import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from '@/lib/ports';

import { deleteIfExists, resolveFile } from './directories';
import { ids } from './ids';
import { copyDatabase, createSqliteConnection, type SqliteConnection } from './sqliteConnection';

// The main file is last, so an interrupted move never leaves a stale WAL beside a new journal.
const DATABASE_FILE_SUFFIXES = ['-shm', '-wal', '-journal', ''];

// On Android, garbage collection of one JS wrapper destroys a connection shared with another.
const OPEN_OPTIONS = { useNewConnection: true };

/** plugins/withIosBackupExclusion.ts lists this file's directory. */
function getJournalFile(): File {
  return new File(Paths.document, 'SQLite', 'misoka.db');
}

/** In `imports`, so erasing the journal also removes a copy left by a crash. */
function generateTemporaryFile(): File {
  return resolveFile({ directory: 'imports', name: `${ids.generateId()}.db` });
}

/** SQL statements take a decoded path, whereas the Expo modules take a file:// URI. */
function toFilePath({ uri }: File): string {
  return decodeURIComponent(new URL(uri).pathname);
}

async function openConnection(file: File): Promise<SqliteConnection> {
  const handle = await openDatabaseAsync(file.name, OPEN_OPTIONS, file.parentDirectory.uri);
  return createSqliteConnection(handle);
}

function deleteDatabaseFiles(file: File): void {
  for (const suffix of DATABASE_FILE_SUFFIXES) deleteIfExists(new File(file.uri + suffix));
}

export const sqlDriver: SqlDriver<SqliteConnection> = {
  openJournalFile: async () => openConnection(getJournalFile()),

  openInMemory: async () =>
    createSqliteConnection(await openDatabaseAsync(':memory:', OPEN_OPTIONS)),

  async openTemporaryCopy(location) {
    const temporaryFile = generateTemporaryFile();
    try {
      await resolveFile(location).copy(temporaryFile);
      const connection = await openConnection(temporaryFile);
      return {
        ...connection,
        close: () => connection.close().finally(() => deleteDatabaseFiles(temporaryFile)),
      };
    } catch (error) {
      deleteDatabaseFiles(temporaryFile);
      throw error;
    }
  },

  async writeCompactCopy(source, destination) {
    const temporaryFile = generateTemporaryFile();
    try {
      await source.executeQuery('vacuum into ?', [toFilePath(temporaryFile)]);
      await temporaryFile.move(resolveFile(destination), { overwrite: true });
    } catch (error) {
      // Not in `finally`: after a successful move, `temporaryFile` refers to the destination.
      deleteDatabaseFiles(temporaryFile);
      throw error;
    }
  },

  copyDatabase,

  copyJournalFile: async (destination) =>
    getJournalFile().copy(resolveFile(destination), { overwrite: true }),

  async moveJournalFile(destination) {
    for (const suffix of DATABASE_FILE_SUFFIXES) {
      const file = new File(getJournalFile().uri + suffix);
      if (!file.exists) continue;
      await file.move(new File(resolveFile(destination).uri + suffix), { overwrite: true });
    }
  },
};
