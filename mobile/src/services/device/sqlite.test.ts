import { openDatabaseAsync } from 'expo-sqlite';
import { deviceSqlite, STATEMENT_CACHE_SIZE } from './sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

/** Like a native statement, it has one cursor: a second execution replaces the first one's rows. */
function createStatement() {
  let rows;
  return {
    executeForRawResultAsync: jest.fn(async (parameters) => {
      rows = [parameters];
      return { getAllAsync: async () => rows };
    }),
    finalizeAsync: jest.fn().mockResolvedValue(),
  };
}

async function openConnection() {
  const statements = [];
  openDatabaseAsync.mockResolvedValue({
    prepareAsync: async () => {
      statements.push(createStatement());
      return statements.at(-1);
    },
    closeAsync: jest.fn(),
  });
  return { ...(await deviceSqlite.openDatabase('test.db')), statements };
}

function listFinalizedIndexes(statements) {
  return statements.flatMap((statement, index) =>
    statement.finalizeAsync.mock.calls.map(() => index),
  );
}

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
  statements[0].executeForRawResultAsync.mockRejectedValue(new Error('disk is full'));
  statements[0].finalizeAsync.mockRejectedValue(new Error('finalize error'));

  await expect(executeStatement('commit', [])).rejects.toThrow('disk is full');
});

it('has finalized every statement exactly once after close', async () => {
  const { executeStatement, close, statements } = await openConnection();
  await Promise.all(['select 1', 'select 1', 'select 2'].map((sql) => executeStatement(sql, [])));

  await close();

  expect(listFinalizedIndexes(statements)).toEqual([0, 1, 2]);
});
