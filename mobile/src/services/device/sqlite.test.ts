import { requireNativeModule } from 'expo';
import { deviceSqlite, STATEMENT_CACHE_SIZE } from './sqlite';

const nativeSqlite = requireNativeModule('ExpoSQLite');

/** Returns one row for each parameter. Like a native statement, it has a single cursor. */
function createNativeStatement() {
  let rows;
  return {
    runAsync: jest.fn(async (_database, parameters) => {
      rows = Object.values(parameters).map((value) => [value]);
      return { firstRowValues: rows.shift() ?? [] };
    }),
    getAllAsync: async () => rows.splice(0),
    getColumnNamesAsync: async () => ['value'],
    finalizeAsync: jest.fn().mockResolvedValue(),
  };
}

async function openConnection() {
  const statements = [];
  nativeSqlite.NativeStatement = jest.fn(createNativeStatement);
  nativeSqlite.NativeDatabase = jest.fn(() => ({
    initAsync: async () => {},
    prepareAsync: async (statement) => statements.push(statement),
    closeAsync: async () => {},
  }));
  return { ...(await deviceSqlite.openDatabase('test.db')), statements };
}

beforeAll(() => {
  // In development, expo-sqlite connects each database to the bundler's inspector.
  jest.replaceProperty(globalThis, '__DEV__', false);
  nativeSqlite.defaultDatabaseDirectory = '/SQLite';
});

function listFinalizedIndexes(statements) {
  return statements.flatMap((statement, index) =>
    statement.finalizeAsync.mock.calls.map(() => index),
  );
}

it.each([
  [[], []],
  [
    [1, 'text', null],
    [[1], ['text'], [null]],
  ],
])('returns the rows for the parameters %j as arrays', async (parameters, expectedRows) => {
  const { executeStatement } = await openConnection();

  expect(await executeStatement('values (?), (?), (?)', parameters)).toEqual(expectedRows);
});

it('deletes the file that it opened', async () => {
  const { close } = await openConnection();
  const [openedPath] = nativeSqlite.NativeDatabase.mock.lastCall;
  await close();

  await deviceSqlite.deleteDatabase('test.db');

  expect(nativeSqlite.deleteDatabaseAsync).toHaveBeenCalledWith(openedPath);
});

it('prepares a repeated statement once', async () => {
  const { executeStatement, statements } = await openConnection();

  await executeStatement('select ?', [1]);
  await executeStatement('select ?', [2]);

  expect(statements).toHaveLength(1);
});

it('returns separate rows for concurrent executions of a cached statement', async () => {
  const { executeStatement } = await openConnection();
  await executeStatement('select ?', [0]);

  const results = await Promise.all([
    executeStatement('select ?', [1]),
    executeStatement('select ?', [2]),
  ]);

  expect(results).toEqual([[[1]], [[2]]]);
});

it('finalizes the least recently used statement when the cache is full', async () => {
  const { executeStatement, statements } = await openConnection();
  for (let index = 0; index < STATEMENT_CACHE_SIZE; index += 1) {
    await executeStatement(`select ${index}`, []);
  }
  await executeStatement('select 0', []);

  await executeStatement('select null', []);

  expect(listFinalizedIndexes(statements)).toEqual([1]);
});

it('rejects with the execution error when finalizing also rejects', async () => {
  const { executeStatement, statements } = await openConnection();
  await executeStatement('commit', []);
  statements[0].runAsync.mockRejectedValue(new Error('disk is full'));
  statements[0].finalizeAsync.mockRejectedValue(new Error('finalize error'));

  await expect(executeStatement('commit', [])).rejects.toThrow('disk is full');
});

it('has finalized every statement exactly once after close', async () => {
  const { executeStatement, close, statements } = await openConnection();
  await Promise.all(['select 1', 'select 1', 'select 2'].map((sql) => executeStatement(sql, [])));

  await close();

  expect(listFinalizedIndexes(statements)).toEqual([0, 1, 2]);
});
