import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { EntityType } from '../domain/records/records';
import { INITIAL_TIMESTAMP } from '../domain/sync/hybridClock';
import type { Services } from '../services/services';
import type { SqliteConnection, SqlValue } from '../services/sqlite';
import { createReadWriteLock } from './createReadWriteLock';
import { migrationScripts } from './migrations.generated';
import { syncState } from './tables/sync.tables';

export type Orm = SqliteRemoteDatabase;

/** The unit by which cached reads are invalidated. */
export type DataType = EntityType | 'house' | 'syncStatus';

export type Database = {
  /** True when opening created the file. */
  isNew: boolean;
  /** For reads. A statement waits for the transactions that were started before it. */
  orm: Orm;
  /** `operation` must use the `Orm` that it is given: `database.orm` would wait for it forever. */
  runTransaction: <Result>(operation: (orm: Orm) => Promise<Result>) => Promise<Result>;
  close: () => Promise<void>;
};

export function getDatabaseFileName(accountId: string): string {
  return `dogear-${accountId}.db`;
}

function createOrm(
  executeStatement: (sql: string, parameters: SqlValue[]) => Promise<SqlValue[][]>,
): Orm {
  return drizzle(async (sql, parameters, method) => {
    const rows = await executeStatement(sql, parameters);
    // For `get`, Drizzle expects the first row itself, or undefined.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
}

async function runAtomically<Result>(
  connection: SqliteConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    await connection.executeScript('ROLLBACK');
    throw error;
  }
}

/** `PRAGMA user_version` holds the number of migrations applied. */
async function applyMigrations(connection: SqliteConnection): Promise<void> {
  const versionRows = await connection.executeStatement('PRAGMA user_version', []);
  for (let version = Number(versionRows[0]?.[0]); version < migrationScripts.length; version++) {
    await runAtomically(connection, () =>
      connection.executeScript(
        `${migrationScripts[version]}; PRAGMA user_version = ${version + 1}`,
      ),
    );
  }
}

export async function openDatabase(
  { sqlite, generateId }: Pick<Services, 'sqlite' | 'generateId'>,
  accountId: string,
): Promise<Database> {
  const connection = await sqlite.openDatabase(getDatabaseFileName(accountId));
  // This is the file's only connection, so statements need not lock it or validate the page cache.
  await connection.executeScript('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL');
  await applyMigrations(connection);

  const lock = createReadWriteLock();
  const unlockedOrm = createOrm((sql, parameters) => connection.executeStatement(sql, parameters));
  const insertedStates = await unlockedOrm
    .insert(syncState)
    .values({
      deviceId: generateId(),
      accountId,
      cursors: {},
      clockOffsetMs: 0,
      lastTimestamp: INITIAL_TIMESTAMP,
      lastServerTimestamp: INITIAL_TIMESTAMP,
    })
    .onConflictDoNothing()
    .returning({ deviceId: syncState.deviceId });

  return {
    isNew: insertedStates.length > 0,
    orm: createOrm((sql, parameters) =>
      lock.runShared(() => connection.executeStatement(sql, parameters)),
    ),
    runTransaction: (operation) =>
      lock.runExclusive(() => runAtomically(connection, () => operation(unlockedOrm))),
    close: () => lock.runExclusive(() => connection.close()),
  };
}
