import groupBy from 'lodash/groupBy';
import type { ApiSchemas } from '../api/client';
import type { Orm } from '../database/openDatabase';
import { groupByEntityType, isOneOf, writeRows } from '../database/rows';
import { entityTables } from '../database/tables/entityTables';
import { outbox } from '../database/tables/sync.tables';
import type { FieldValues } from '../domain/records/changes';
import type { EntityType } from '../domain/records/records';

type SyncRecord = ApiSchemas['SyncRecord'];

function buildRecordKey({ scopeId, entityType, id }: Omit<SyncRecord, 'fields'>): string {
  return `${scopeId}/${entityType}/${id}`;
}

/**
 * Stores whole records from the server, with the fields that are still in the outbox laid over them.
 * Returns the entity types that were written.
 */
export async function applyPulledRecords(orm: Orm, records: SyncRecord[]): Promise<EntityType[]> {
  // A newer app release on another device may sync an entity type that this release lacks.
  const knownRecords = records.filter((record) => record.entityType in entityTables);
  if (knownRecords.length === 0) return [];

  const pendingEntries = await orm
    .select()
    .from(outbox)
    .where(
      isOneOf(
        outbox.id,
        knownRecords.map((record) => record.id),
      ),
    )
    .orderBy(outbox.sequence);
  const pendingEntriesByKey = groupBy(pendingEntries, buildRecordKey);

  const recordGroups = groupByEntityType(knownRecords);
  for (const [entityType, entityRecords] of recordGroups) {
    const fieldsById = new Map<string, FieldValues | null>();
    for (const record of entityRecords) {
      const fields: FieldValues = { ...record.fields };
      for (const entry of pendingEntriesByKey[buildRecordKey(record)] ?? []) {
        Object.assign(fields, entry.fields);
      }
      fieldsById.set(record.id, fields.isDeleted ? null : fields);
    }
    await writeRows(orm, entityType, fieldsById);
  }
  return recordGroups.map(([entityType]) => entityType);
}
