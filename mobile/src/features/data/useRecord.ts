import { readRows } from '../../database/rows';
import type { EntityRecord, EntityType } from '../../domain/records/records';
import { useDatabaseQuery } from './useDatabaseQuery';

/** `undefined` while loading, and `null` when `id` is missing or names no record. */
export function useRecord<Type extends EntityType>(
  entityType: Type,
  id: string | null | undefined,
): EntityRecord<Type> | null | undefined {
  const record = useDatabaseQuery({
    key: ['record', entityType, id],
    dependsOn: [entityType],
    isEnabled: Boolean(id),
    read: async (orm) => {
      const [row] = id ? await readRows(orm, entityType, [id]) : [];
      return (row ?? null) as EntityRecord<Type> | null;
    },
  });
  return id ? record : null;
}
