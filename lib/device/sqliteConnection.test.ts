import { backupDatabaseAsync } from 'expo-sqlite';

import {
  copyDatabase,
  createSqliteConnection,
  MAX_CACHED_STATEMENT_COUNT,
} from './sqliteConnection';

jest.mock('expo-sqlite', () => ({ backupDatabaseAsync: jest.fn() }));

const INVALID_VALUE = -1;

/** Each statement returns its parameters as one row, and fails when bound to `INVALID_VALUE`. */
function createFakeHandle() {
  const openStatements = new Set();
  return {
    listOpenSql: () => [...openStatements].map(({ sql }) => sql),
    execAsync: jest.fn(),
    closeAsync: jest.fn(async () => {
      if (openStatements.size > 0) throw new Error('unable to close due to unfinalized statements');
    }),
    prepareAsync: jest.fn(async (sql) => {
      let hasFailed = false;
      const statement = {
        sql,
        async executeForRawResultAsync(parameters) {
          if (!openStatements.has(statement)) throw new Error('Access to closed resource');
          hasFailed = parameters.includes(INVALID_VALUE);
          if (hasFailed) throw new Error('CHECK constraint failed');
          return { getAllAsync: async () => [parameters] };
        },
        async finalizeAsync() {
          openStatements.delete(statement);
          if (hasFailed) throw new Error('Error finalizing statement');
        },
      };
      openStatements.add(statement);
      return statement;
    }),
  };
}

let handle;
let connection;

beforeEach(() => {
  handle = createFakeHandle();
  connection = createSqliteConnection(handle);
});

test('binds positional parameters and returns raw rows', async () => {
  expect(await connection.executeQuery('select ?, ?', ['caffè', null])).toEqual([['caffè', null]]);
});

test('runs a script through execAsync, which accepts several statements', async () => {
  await connection.executeScript('select 1; select 2');

  expect(handle.execAsync).toHaveBeenCalledWith('select 1; select 2');
});

test('prepares a repeated query once', async () => {
  await connection.executeQuery('select ?', [1]);

  expect(await connection.executeQuery('select ?', [2])).toEqual([[2]]);
  expect(handle.prepareAsync).toHaveBeenCalledTimes(1);
});

test('rejects with the execution error when finalizing fails too', async () => {
  await expect(connection.executeQuery('select ?', [INVALID_VALUE])).rejects.toThrow(
    'CHECK constraint failed',
  );
});

test('replaces a cached statement that failed', async () => {
  await connection.executeQuery('select ?', [1]);
  await expect(connection.executeQuery('select ?', [INVALID_VALUE])).rejects.toThrow();

  expect(handle.listOpenSql()).toEqual([]);
  expect(await connection.executeQuery('select ?', [2])).toEqual([[2]]);
});

test('finalizes the least recently used statement when the cache is full', async () => {
  for (let index = 0; index < MAX_CACHED_STATEMENT_COUNT; index += 1) {
    await connection.executeQuery(`select ${index}`);
  }
  await connection.executeQuery('select 0');
  await connection.executeQuery('select null');

  expect(handle.listOpenSql()).toHaveLength(MAX_CACHED_STATEMENT_COUNT);
  expect(handle.listOpenSql()).not.toContain('select 1');
});

test('finalizes cached statements before closing', async () => {
  await connection.executeQuery('select 1');
  await connection.close();

  expect(handle.listOpenSql()).toEqual([]);
  expect(handle.closeAsync).toHaveBeenCalledTimes(1);
});

test('copyDatabase backs up the source into the destination', async () => {
  const destination = createSqliteConnection(createFakeHandle());
  await copyDatabase(connection, destination);

  expect(backupDatabaseAsync).toHaveBeenCalledWith({
    sourceDatabase: handle,
    destDatabase: destination.handle,
  });
});
