import { createApiClient } from '../../mobile/src/api/client';
import { commitChanges } from '../../mobile/src/database/commitChanges';
import { openDatabase } from '../../mobile/src/database/openDatabase';
import { entityTables } from '../../mobile/src/database/tables/entityTables';
import type { Change } from '../../mobile/src/domain/records/changes';
import type { EntityType } from '../../mobile/src/domain/records/records';
import type { Network } from '../../mobile/src/services/network';
import { countPendingChanges, requeueRejectedChanges } from '../../mobile/src/sync/outboxQueue';
import { syncRecords } from '../../mobile/src/sync/syncRecords';
import { createTestSqlite } from '../../mobile/test/createTestSqlite';

/** A fault that the simulation caused. Any other error fails the test. */
export class InjectedFault extends Error {}

export type SimulatedDevice = Awaited<ReturnType<typeof createSimulatedDevice>>;

type DeviceOptions = {
  deviceId: string;
  accountId: string;
  token: string;
  apiUrl: string;
  getTrueTime: () => Date;
};

/** The app's real database and sync client, with injectable clock skew and process crashes. */
export async function createSimulatedDevice({
  deviceId,
  accountId,
  token,
  apiUrl,
  getTrueTime,
}: DeviceOptions) {
  let clockErrorMs = 0;
  let statementsUntilCrash = Infinity;
  const clock = { getNow: () => new Date(getTrueTime().getTime() + clockErrorMs) };
  const storage = createTestSqlite();

  // The open transaction is then rolled back, as SQLite does after a real crash.
  async function openCrashableConnection(fileName: string) {
    const connection = await storage.openDatabase(fileName);
    const executeStatement: typeof connection.executeStatement = async (sql, parameters) => {
      if (statementsUntilCrash-- <= 0) throw new InjectedFault('process killed');
      return connection.executeStatement(sql, parameters);
    };
    return { ...connection, executeStatement };
  }

  async function launchProcess() {
    statementsUntilCrash = Infinity;
    const sqlite = { ...storage, openDatabase: openCrashableConnection };
    const openedDatabase = await openDatabase({ sqlite, generateId: () => deviceId }, accountId);
    await requeueRejectedChanges(openedDatabase);
    return openedDatabase;
  }

  let database = await launchProcess();

  return {
    accountId,
    setClockError: (errorMs: number) => void (clockErrorMs = errorMs),
    commitChange: (change: Change) => commitChanges(database, [change], clock.getNow()),
    readRecords: async (entityType: EntityType) =>
      database.orm.select().from(entityTables[entityType]).orderBy(entityTables[entityType].id),
    countPendingChanges: () => countPendingChanges(database.orm),
    async runSync(fetch: Network['fetch'], crashStatementIndex = Infinity) {
      statementsUntilCrash = crashStatementIndex;
      const apiClient = createApiClient({ apiUrl, fetch }, async () => token);
      try {
        await syncRecords({ database, apiClient, clock, onDataChanged: () => {} });
      } catch (error) {
        if (!(error instanceof InjectedFault || error.cause instanceof InjectedFault)) throw error;
      }
      if (crashStatementIndex !== Infinity) database = await launchProcess();
    },
    deleteStorage: () => Promise.all(storage.listFileNames().map(storage.deleteDatabase)),
  };
}
