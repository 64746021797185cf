import type { SyncChange, SyncRecord } from '../validations/sync.schemas.js';

export type RecordKey = Pick<SyncRecord, 'scopeId' | 'entityType' | 'id'>;

export interface MergedRecord extends SyncRecord {
  /** The timestamp of every field that `olderTimestamps` does not list. */
  maxTimestamp: string;
  /** Timestamps before `maxTimestamp`, by field. Empty for a record that was written once. */
  olderTimestamps: Record<string, string>;
}

const INITIAL_STATE: Omit<MergedRecord, keyof RecordKey> = {
  fields: { isDeleted: false },
  maxTimestamp: '',
  olderTimestamps: {},
};

export function formatRecordKey({ scopeId, entityType, id }: RecordKey): string {
  return `${scopeId}/${entityType}/${id}`;
}

/** Merges by last write wins per field. Returns `record` itself when no field of `change` wins. */
export function mergeChange(record: MergedRecord | undefined, change: SyncChange): MergedRecord {
  const previous = record ?? INITIAL_STATE;
  const { scopeId, entityType, id, timestamp } = change;
  const maxTimestamp = timestamp > previous.maxTimestamp ? timestamp : previous.maxTimestamp;
  const fields = { ...previous.fields, ...change.fields };
  const olderTimestamps: Record<string, string> = {};
  let hasChanged = false;

  for (const name of Object.keys(fields)) {
    const previousTimestamp =
      name in previous.fields ? (previous.olderTimestamps[name] ?? previous.maxTimestamp) : '';
    const isOverwritten = name in change.fields && timestamp > previousTimestamp;
    if (isOverwritten) hasChanged = true;
    else fields[name] = previous.fields[name];

    const fieldTimestamp = isOverwritten ? timestamp : previousTimestamp;
    if (fieldTimestamp !== maxTimestamp) olderTimestamps[name] = fieldTimestamp;
  }

  if (record && !hasChanged) return record;
  return { scopeId, entityType, id, fields, maxTimestamp, olderTimestamps };
}
