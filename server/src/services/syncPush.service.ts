import assert from 'node:assert/strict';
import { formatRecordKey, mergeChange, type MergedRecord } from '../domain/mergeChange.js';
import { createScopeRejection, listMissingFields, parseChange } from '../domain/parseChange.js';
import { serializeFields, type SerializedRecord } from '../domain/syncSerialization.js';
import type {
  RecordRepository,
  RepositorySet,
  Scope,
  StoredRecord,
} from '../repositories/types.js';
import type { RejectedChange, SyncChange } from '../validations/sync.schemas.js';
import type { Caller, ServiceContext } from './context.js';

interface IndexedChange {
  index: number;
  change: SyncChange;
}

interface MergeResult {
  records: MergedRecord[];
  rejectedChanges: RejectedChange[];
}

export interface PushedScope {
  id: string;
  revisionBeforePush: number;
  revisionAfterPush: number;
}

export interface PushResult {
  /** The merged record of every accepted change, also of one that lost. */
  records: SerializedRecord[];
  rejectedChanges: RejectedChange[];
  /** Every current scope of the caller. */
  scopes: PushedScope[];
}

function mapUnchangedScope({ id, revision }: Scope): PushedScope {
  return { id, revisionBeforePush: revision, revisionAfterPush: revision };
}

function filterTargetScopes(scopes: Scope[], changes: IndexedChange[]): Scope[] {
  return scopes.filter(({ id }) => changes.some(({ change }) => change.scopeId === id));
}

/** Locks the caller's scopes that `changes` write to, and returns all that the caller still has. */
async function lockCallerScopes(
  transaction: RepositorySet,
  caller: Caller,
  changes: IndexedChange[],
): Promise<Scope[]> {
  const accountId = caller.account.id;
  const targetScopes = filterTargetScopes(caller.scopes, changes);
  const lockedScopes = await transaction.scopes.lockByIds(targetScopes.map(({ id }) => id));

  // Membership changes under the scope lock, so it may have ended since authentication.
  const houseScope = lockedScopes.find(({ id }) => id !== accountId);
  const hasLeftHouse =
    houseScope && !(await transaction.houses.hasMember(houseScope.id, accountId));

  const writableScopes = hasLeftHouse
    ? lockedScopes.filter(({ id }) => id === accountId)
    : lockedScopes;
  return [...writableScopes, ...caller.scopes.filter((scope) => !targetScopes.includes(scope))];
}

function mergeChanges(
  storedRecords: MergedRecord[],
  changes: IndexedChange[],
  accountId: string,
): MergeResult {
  const recordsByKey = new Map(storedRecords.map((record) => [formatRecordKey(record), record]));
  const rejectedChanges: RejectedChange[] = [];
  for (const { index, change } of changes) {
    const key = formatRecordKey(change);
    const record = recordsByKey.get(key);
    const missingFields = record ? [] : listMissingFields(change, accountId);
    if (missingFields.length === 0) {
      recordsByKey.set(key, mergeChange(record, change));
    } else {
      const message = `First write of ${change.entityType} lacks ${missingFields.join(', ')}`;
      rejectedChanges.push({ index, code: 'missing_fields', message });
    }
  }
  return { records: [...recordsByKey.values()], rejectedChanges };
}

/** Gives each record its own revision, so that a page can end after any record. */
function assignRevisions(
  scopes: Scope[],
  records: MergedRecord[],
): { pushedScopes: PushedScope[]; revisedRecords: StoredRecord[] } {
  const pushedScopes = scopes.map(mapUnchangedScope);
  const revisedRecords: StoredRecord[] = [];
  for (const scope of pushedScopes) {
    for (const record of records.filter(({ scopeId }) => scopeId === scope.id)) {
      scope.revisionAfterPush += 1;
      revisedRecords.push({ revision: scope.revisionAfterPush, ...record });
    }
  }
  return { pushedScopes, revisedRecords };
}

function rejectAsForbidden({ index, change }: IndexedChange): RejectedChange {
  return { index, ...createScopeRejection(change.scopeId) };
}

/** Returns undefined, having written nothing, if a written scope is past its revision in `scopes`. */
async function applyChanges(
  repository: RecordRepository,
  { account, scopes }: Caller,
  changes: IndexedChange[],
): Promise<PushResult | undefined> {
  const targetScopes = filterTargetScopes(scopes, changes);
  const scopeIds = new Set(targetScopes.map(({ id }) => id));
  const allowedChanges = changes.filter(({ change }) => scopeIds.has(change.scopeId));
  const forbiddenChanges = changes.filter(({ change }) => !scopeIds.has(change.scopeId));

  const storedRecords = await repository.findByKeys(allowedChanges.map(({ change }) => change));
  const { records, rejectedChanges } = mergeChanges(storedRecords, allowedChanges, account.id);
  const unchangedRecords = new Set<MergedRecord>(storedRecords);
  const changedRecords = records.filter((record) => !unchangedRecords.has(record));
  const { pushedScopes, revisedRecords } = assignRevisions(scopes, changedRecords);

  const pendingWrite =
    storedRecords.length === 0
      ? repository.createAll(revisedRecords, targetScopes)
      : repository.saveAll(revisedRecords, targetScopes);
  // Built while PostgreSQL writes.
  const result = {
    records: records.map(serializeFields),
    rejectedChanges: [...rejectedChanges, ...forbiddenChanges.map(rejectAsForbidden)],
    scopes: pushedScopes,
  };
  return (await pendingWrite) ? result : undefined;
}

function applyChangesUnderLock(
  context: ServiceContext,
  caller: Caller,
  changes: IndexedChange[],
): Promise<PushResult> {
  return context.repositories.runInTransaction(async (transaction) => {
    const scopes = await lockCallerScopes(transaction, caller, changes);
    const result = await applyChanges(transaction.records, { ...caller, scopes }, changes);
    assert(result, 'The revision of a locked scope changed');
    return result;
  });
}

/** Applies the valid changes atomically. Without any, it runs no statement. */
export async function pushChanges(
  context: ServiceContext,
  caller: Caller,
  inputs: unknown[],
): Promise<PushResult> {
  const now = context.clock.now();
  const scopeIds = caller.scopes.map(({ id }) => id);
  const changes: IndexedChange[] = [];
  const invalidChanges: RejectedChange[] = [];
  for (const [index, input] of inputs.entries()) {
    const result = parseChange(input, caller.account.id, scopeIds, now);
    if ('change' in result) changes.push({ index, change: result.change });
    else invalidChanges.push({ index, ...result.rejection });
  }
  if (changes.length === 0) {
    return {
      records: [],
      rejectedChanges: invalidChanges,
      scopes: caller.scopes.map(mapUnchangedScope),
    };
  }

  // Optimistic concurrency. Every change to the records or members of a scope raises its revision,
  // so the first attempt needs no transaction.
  const result =
    (await applyChanges(context.repositories.records, caller, changes)) ??
    (await applyChangesUnderLock(context, caller, changes));
  const rejectedChanges = [...invalidChanges, ...result.rejectedChanges].sort(
    (first, second) => first.index - second.index,
  );
  return { ...result, rejectedChanges };
}
