import { formatRecordKey } from '../domain/mergeChange.js';
import type { SerializedRecord, SyncResult } from '../domain/syncSerialization.js';
import type { House } from '../validations/house.schemas.js';
import type { SyncRequest } from '../validations/sync.schemas.js';
import { createAccountDeletedError } from './account.service.js';
import type { Caller, ServiceContext } from './context.js';
import { pullRecords } from './syncPull.service.js';
import { pushChanges, type PushedScope } from './syncPush.service.js';

async function findChangedHouse(
  context: ServiceContext,
  accountId: string,
  scopes: PushedScope[],
  cursors: SyncRequest['cursors'],
): Promise<House | undefined> {
  const scope = scopes.find(({ id }) => id !== accountId);
  if (!scope || cursors[scope.id] === scope.revisionAfterPush) return undefined;
  const house = await context.repositories.houses.findByMemberId(accountId);
  return house?.id === scope.id ? house : undefined;
}

/** A pushed record that did not change keeps its revision, so the page can hold it too. */
function combineRecords(
  pulledRecords: SerializedRecord[],
  pushedRecords: SerializedRecord[],
): SerializedRecord[] {
  const records = [...pulledRecords, ...pushedRecords];
  if (pulledRecords.length === 0 || pushedRecords.length === 0) return records;
  return [...new Map(records.map((record) => [formatRecordKey(record), record])).values()];
}

function findMaxTimestamp(records: SerializedRecord[]): string | null {
  let result: string | null = null;
  for (const { maxTimestamp } of records) {
    if (result === null || maxTimestamp > result) result = maxTimestamp;
  }
  return result;
}

export async function syncRecords(
  context: ServiceContext,
  caller: Caller,
  request: SyncRequest,
): Promise<SyncResult> {
  const push = await pushChanges(context, caller, request.changes);
  if (!push.scopes.some(({ id }) => id === caller.account.id)) {
    throw createAccountDeletedError(caller.account.id);
  }
  const pull = await pullRecords(context.repositories.records, request.cursors, push);
  const house = await findChangedHouse(context, caller.account.id, push.scopes, request.cursors);
  const records = combineRecords(pull.records, push.records);

  return {
    records,
    cursors: pull.cursors,
    rejectedChanges: push.rejectedChanges,
    hasMore: pull.hasMore,
    serverTime: context.clock.now().toISOString(),
    maxTimestamp: findMaxTimestamp(records),
    account: caller.account,
    house,
  };
}
