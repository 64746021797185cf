import { formatRecordKey } from '../../../server/src/domain/mergeChange.js';
import { serializeFields } from '../../../server/src/domain/syncSerialization.js';
import type {
  PageRecord,
  RecordRepository,
  Scope,
  ScopeRepository,
  StoredRecord,
} from '../../../server/src/repositories/types.js';
import { getRow, type MemoryStore } from './store.js';

export function createScopeRepository({ scopes }: MemoryStore): ScopeRepository {
  return {
    async lockByIds(ids) {
      return ids
        .filter((id) => scopes.has(id))
        .sort()
        .map((id) => ({ id, revision: getRow(scopes, id).revision }));
    },
    async incrementRevision(id) {
      getRow(scopes, id).revision += 1;
    },
  };
}

export function createRecordRepository({ scopes }: MemoryStore): RecordRepository {
  function listScopeRecords(scopeId: string): StoredRecord[] {
    return [...(scopes.get(scopeId)?.records.values() ?? [])];
  }

  async function saveRecords(
    records: StoredRecord[],
    expectedScopes: Scope[] = [],
  ): Promise<boolean> {
    if (expectedScopes.some(({ id, revision }) => scopes.get(id)?.revision !== revision))
      return false;
    for (const record of records) {
      const scope = getRow(scopes, record.scopeId);
      scope.records.set(formatRecordKey(record), record);
      scope.revision = Math.max(scope.revision, record.revision);
    }
    return true;
  }

  return {
    async findByKeys(keys) {
      return keys.flatMap(
        (key) => scopes.get(key.scopeId)?.records.get(formatRecordKey(key)) ?? [],
      );
    },
    async listByEntityType(scopeId, entityType) {
      return listScopeRecords(scopeId).filter((record) => record.entityType === entityType);
    },
    async listPage({ scopeId, afterRevision, maxRevision, maxCount, maxBytes }) {
      const candidates = listScopeRecords(scopeId)
        .filter(({ revision }) => revision > afterRevision && revision <= maxRevision)
        .sort((first, second) => first.revision - second.revision);
      const page: PageRecord[] = [];
      let byteTotal = 0;
      for (const record of candidates) {
        if (page.length >= maxCount || byteTotal >= maxBytes) break;
        const serializedRecord = serializeFields(record);
        page.push({ ...serializedRecord, revision: record.revision });
        byteTotal += Buffer.byteLength(serializedRecord.fieldsJson);
      }
      return page;
    },
    saveAll: saveRecords,
    createAll: saveRecords,
  };
}
