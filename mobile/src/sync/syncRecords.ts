import { sendRequest, type ApiClient, type ApiSchemas } from '../api/client';
import type { Database, DataType, Orm } from '../database/openDatabase';
import { readSyncState } from '../database/readSyncState';
import { syncState, type OutboxEntry } from '../database/tables/sync.tables';
import type { Account } from '../domain/records/records';
import { getLaterTimestamp, INITIAL_TIMESTAMP } from '../domain/sync/hybridClock';
import type { Clock } from '../services/clock';
import { applyPulledRecords } from './applyPulledRecords';
import { applyScopes } from './applyScopes';
import { acknowledgeBatch, readNextBatch, restampEntries } from './outboxQueue';

type SyncResponse = ApiSchemas['SyncResponse'];

export type SyncDependencies = {
  database: Database;
  apiClient: ApiClient;
  clock: Pick<Clock, 'getNow'>;
  /** Called after each stored response. */
  onDataChanged: (changedTypes: DataType[]) => void;
};

async function saveSyncState(
  orm: Orm,
  batch: OutboxEntry[],
  response: SyncResponse,
  now: Date,
): Promise<void> {
  const state = await readSyncState(orm);
  const serverTimeMs = Date.parse(response.serverTime);
  const lastServerTimestamp = getLaterTimestamp(
    state.lastServerTimestamp,
    response.maxTimestamp ?? INITIAL_TIMESTAMP,
  );
  const firstSkewedChange = response.rejectedChanges.find(({ code }) => code === 'clock_skew');
  const firstSkewedEntry = firstSkewedChange && batch[firstSkewedChange.index];

  const lastTimestamp = firstSkewedEntry
    ? await restampEntries(orm, {
        firstSequence: firstSkewedEntry.sequence,
        baseTimestamp: lastServerTimestamp,
        nowMs: serverTimeMs,
        deviceId: state.deviceId,
      })
    : getLaterTimestamp(state.lastTimestamp, lastServerTimestamp);

  await orm.update(syncState).set({
    cursors: response.cursors,
    clockOffsetMs: serverTimeMs - now.getTime(),
    lastTimestamp,
    lastServerTimestamp,
    lastSyncedAt: response.hasMore ? state.lastSyncedAt : now.toISOString(),
  });
}

async function exchangeBatch(
  { database, apiClient, clock, onDataChanged }: SyncDependencies,
  batch: OutboxEntry[],
): Promise<SyncResponse> {
  const { cursors } = await readSyncState(database.orm);
  const changes = batch.map(({ sequence, rejectionCode, ...change }) => change);
  const response = await sendRequest((signal) =>
    apiClient.POST('/sync', { body: { cursors, changes }, signal }),
  );
  const receivedAt = clock.getNow();

  const changedTypes = await database.runTransaction(async (orm) => {
    await acknowledgeBatch(orm, batch, response.rejectedChanges);
    await saveSyncState(orm, batch, response, receivedAt);
    const scopeTypes = await applyScopes(orm, Object.keys(cursors), response);
    const recordTypes = await applyPulledRecords(orm, response.records);
    return [...scopeTypes, ...recordTypes];
  });
  onDataChanged([...changedTypes, 'syncStatus']);
  return response;
}

/**
 * Pushes the outbox and pulls every page, then returns the account as the server holds it.
 * Calls on one database must not overlap.
 */
export async function syncRecords(dependencies: SyncDependencies): Promise<Account> {
  const { orm } = dependencies.database;
  let batch = await readNextBatch(orm);
  let response: SyncResponse;
  do {
    response = await exchangeBatch(dependencies, batch);
    batch = await readNextBatch(orm);
  } while (response.hasMore || batch.length > 0);
  return response.account;
}
