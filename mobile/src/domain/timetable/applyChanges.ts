import { applyChange } from '../records/applyChange';
import type { Change } from '../records/changes';
import type { EntityRecord, EntityType } from '../records/records';

/** Returns `records` after the changes of `entityType`. An unchanged record keeps its identity. */
export function applyChanges<Type extends EntityType>(
  entityType: Type,
  records: EntityRecord<Type>[],
  changes: Change[],
): EntityRecord<Type>[] {
  const recordsById = new Map<string, EntityRecord<Type>>(
    records.map((record) => [record.id, record]),
  );
  for (const change of changes) {
    if (change.entityType !== entityType) continue;
    const { id } = change;
    const result = applyChange(change, recordsById.get(id) ?? null);
    if (result?.nextFields) recordsById.set(id, { ...result.nextFields, id } as EntityRecord<Type>);
    else if (result) recordsById.delete(id);
  }
  return [...recordsById.values()];
}
