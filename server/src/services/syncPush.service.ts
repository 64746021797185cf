import { formatRecordKey, mergeChange, type MergedRecord } from '../domain/mergeChange.js';
import { createScopeRejection, listMissingFields, parseChange } from '../domain/parseChange.js';
import type { RepositorySet, Scope, StoredRecord } from '../repositories/types.js';
import type { RejectedChange, SyncChange } from '../validations/sync.schemas.js';
import type { Caller, ServiceContext } from './context.js';

interface IndexedChange {
  index: number;
  change: SyncChange;
}

interface MergeResult {
  /** The merged record of every accepted change, also of one that lost. */
  records: MergedRecord[];
  rejectedChanges: RejectedChange[];
}

export interface PushedScope {
  id: string;
  revisionBeforePush: number;
  revisionAfterPush: number;
}

export interface PushResult extends MergeResult {
  /** Every current scope of the caller. */
  scopes: PushedScope[];
}

function mapUnchangedScope({ id, revision }: Scope): PushedScope {
  return { id, revisionBeforePush: revision, revisionAfterPush: revision };
}

/** Locks the caller's scopes that `changes` write to, and returns all that the caller still has. */
async function lockCallerScopes(
  transaction: RepositorySet,
  caller: Caller,
  changes: IndexedChange[],
): Promise<Scope[]> {
  const accountId = caller.account.id;
  const targetIds = new Set(changes.map(({ change }) => change.scopeId));
  const lockedScopes = await transaction.scopes.lockByIds(
    caller.scopes.map(({ id }) => id).filter((id) => targetIds.has(id)),
  );

  // Membership changes under the scope lock, so it may have ended since authentication.
  const houseScope = lockedScopes.find(({ id }) => id !== accountId);
  const hasLeftHouse =
    houseScope && !(await transaction.houses.hasMember(houseScope.id, accountId));

  const writableScopes = hasLeftHouse
    ? lockedScopes.filter(({ id }) => id === accountId)
    : lockedScopes;
  return [...writableScopes, ...caller.scopes.filter(({ id }) => !targetIds.has(id))];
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
async function saveRecords(
  transaction: RepositorySet,
  scopes: Scope[],
  records: MergedRecord[],
): Promise<PushedScope[]> {
  const pushedScopes = scopes.map(mapUnchangedScope);
  const storedRecords: StoredRecord[] = [];
  for (const scope of pushedScopes) {
    for (const record of records.filter(({ scopeId }) => scopeId === scope.id)) {
      scope.revisionAfterPush += 1;
      storedRecords.push({ revision: scope.revisionAfterPush, ...record });
    }
  }
  if (storedRecords.length > 0) await transaction.records.saveAll(storedRecords);
  return pushedScopes;
}

function rejectAsForbidden({ index, change }: IndexedChange): RejectedChange {
  return { index, ...createScopeRejection(change.scopeId) };
}

async function applyChanges(
  transaction: RepositorySet,
  caller: Caller,
  changes: IndexedChange[],
): Promise<PushResult> {
  const scopes = await lockCallerScopes(transaction, caller, changes);
  const scopeIds = new Set(scopes.map(({ id }) => id));
  const allowedChanges = changes.filter(({ change }) => scopeIds.has(change.scopeId));
  const forbiddenChanges = changes.filter(({ change }) => !scopeIds.has(change.scopeId));

  const storedRecords = await transaction.records.findByKeys(
    allowedChanges.map(({ change }) => change),
  );
  const { records, rejectedChanges } = mergeChanges(
    storedRecords,
    allowedChanges,
    caller.account.id,
  );
  const unchangedRecords = new Set<MergedRecord>(storedRecords);
  const changedRecords = records.filter((record) => !unchangedRecords.has(record));

  return {
    records,
    rejectedChanges: [...rejectedChanges, ...forbiddenChanges.map(rejectAsForbidden)],
    scopes: await saveRecords(transaction, scopes, changedRecords),
  };
}

/** Applies the valid changes in one transaction. Without any, it runs no statement. */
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

  const result = await context.repositories.runInTransaction((transaction) =>
    applyChanges(transaction, caller, changes),
  );
  const rejectedChanges = [...invalidChanges, ...result.rejectedChanges].sort(
    (first, second) => first.index - second.index,
  );
  return { ...result, rejectedChanges };
}
