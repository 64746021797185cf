import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';
import noop from 'lodash/noop';
import type { Sqlite, SqliteConnection, SqlValue } from '../sqlite';

export const STATEMENT_CACHE_SIZE = 256;

/** Caches prepared statements, which saves two native calls per statement: a write takes one. */
function createConnection(database: SQLiteDatabase): SqliteConnection {
  // Ordered from least to most recently used. A statement has a single cursor, so it leaves the
  // cache while it runs.
  const idleStatements = new Map<string, SQLiteStatement>();

  async function acquireStatement(sql: string): Promise<SQLiteStatement> {
    const statement = idleStatements.get(sql);
    idleStatements.delete(sql);
    return statement ?? database.prepareAsync(sql);
  }

  async function evictStatements(maxCount: number): Promise<void> {
    for (const [sql, statement] of idleStatements) {
      if (idleStatements.size <= maxCount) return;
      idleStatements.delete(sql);
      await statement.finalizeAsync();
    }
  }

  async function releaseStatement(sql: string, statement: SQLiteStatement): Promise<void> {
    if (idleStatements.has(sql)) return statement.finalizeAsync();
    idleStatements.set(sql, statement);
    await evictStatements(STATEMENT_CACHE_SIZE);
  }

  async function executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]> {
    const statement = await acquireStatement(sql);
    let rows: SqlValue[][];
    try {
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
      rows = await result.getAllAsync();
    } catch (error) {
      // sqlite3_finalize reports the error of the last execution again.
      await statement.finalizeAsync().catch(noop);
      throw error;
    }
    await releaseStatement(sql, statement);
    return rows;
  }

  return {
    executeStatement,
    executeScript: (sql) => database.execAsync(sql),
    close: async () => {
      await evictStatements(0);
      await database.closeAsync();
    },
  };
}

export const deviceSqlite: Sqlite = {
  openDatabase: async (fileName) => createConnection(await openDatabaseAsync(fileName)),
  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};
