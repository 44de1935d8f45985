import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import BetterSqlite from 'better-sqlite3';

import type { FileLocation, SqlConnection, SqlDriver, SqlValue } from '@/lib/ports';

import { resolveFilePath } from './nodeFileStore';

export type NodeConnection = SqlConnection & { handle: BetterSqlite.Database };

function openConnection(filePath: string): NodeConnection {
  const handle = new BetterSqlite(filePath, { timeout: 0 });
  // expo-sqlite starts with foreign keys off; better-sqlite3 starts with them on.
  handle.pragma('foreign_keys = off');
  const statements = new Map<string, BetterSqlite.Statement<SqlValue[], SqlValue[]>>();

  return {
    handle,
    async executeScript(sql) {
      handle.exec(sql);
    },
    async executeQuery(sql, parameters = []) {
      const statement = statements.get(sql) ?? handle.prepare<SqlValue[], SqlValue[]>(sql);
      statements.set(sql, statement);
      if (statement.reader) return statement.raw().all(...parameters);
      statement.run(...parameters);
      return [];
    },
    async close() {
      handle.close();
    },
  };
}

export function getJournalPath(rootDirectory: string): string {
  return path.join(rootDirectory, 'misoka.db');
}

export function createNodeSqlDriver(rootDirectory: string): SqlDriver<NodeConnection> {
  const journalPath = getJournalPath(rootDirectory);
  const resolvePath = (file: FileLocation) => resolveFilePath(rootDirectory, file);
  const createTemporaryPath = () =>
    resolvePath({ directory: 'imports', name: `${randomUUID()}.db` });

  return {
    openJournalFile: async () => openConnection(journalPath),
    openInMemory: async () => openConnection(':memory:'),

    async openTemporaryCopy(file) {
      const temporaryPath = createTemporaryPath();
      fs.copyFileSync(resolvePath(file), temporaryPath);
      const connection = openConnection(temporaryPath);
      return {
        ...connection,
        async close() {
          await connection.close();
          fs.rmSync(temporaryPath, { force: true });
        },
      };
    },

    async writeCompactCopy(source, destination) {
      const temporaryPath = createTemporaryPath();
      try {
        await source.executeQuery('vacuum into ?', [temporaryPath]);
        fs.renameSync(temporaryPath, resolvePath(destination));
      } finally {
        fs.rmSync(temporaryPath, { force: true });
      }
    },

    async copyDatabase(source, destination) {
      const { totalPages } = await source.handle.backup(destination.handle.name);
      // On a locked destination better-sqlite3 resolves with nothing copied; expo-sqlite rejects.
      if (totalPages === 0) throw new Error('database is locked');
    },

    copyJournalFile: async (destination) => fs.copyFileSync(journalPath, resolvePath(destination)),

    async moveJournalFile(destination) {
      for (const suffix of ['', '-wal', '-shm']) {
        if (!fs.existsSync(journalPath + suffix)) continue;
        fs.renameSync(journalPath + suffix, resolvePath(destination) + suffix);
      }
    },
  };
}
