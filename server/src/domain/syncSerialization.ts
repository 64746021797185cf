import type { SyncResponse } from '../validations/sync.schemas.js';
import type { MergedRecord, RecordKey } from './mergeChange.js';

/** A pull relays the stored JSON text of the fields, without parsing and serializing it again. */
export interface SerializedRecord extends RecordKey {
  fieldsJson: string;
  maxTimestamp: string;
}

export interface SyncResult extends Omit<SyncResponse, 'records'> {
  records: SerializedRecord[];
}

export function serializeFields(record: MergedRecord): SerializedRecord {
  const { scopeId, entityType, id, fields, maxTimestamp } = record;
  return { scopeId, entityType, id, fieldsJson: JSON.stringify(fields), maxTimestamp };
}

/** The schemas of the key's parts admit no character that JSON escapes. */
function formatRecordJson({ scopeId, entityType, id, fieldsJson }: SerializedRecord): string {
  return `{"scopeId":"${scopeId}","entityType":"${entityType}","id":"${id}","fields":${fieldsJson}}`;
}

/** Returns the JSON text of a `SyncResponse`. */
export function serializeSyncResult({ records, ...metadata }: SyncResult): string {
  const recordsJson = records.map(formatRecordJson).join(',');
  const metadataMembersJson = JSON.stringify(metadata).slice(1, -1);
  return `{"records":[${recordsJson}],${metadataMembersJson}}`;
}
