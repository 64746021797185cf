import { useState } from 'react';
import type { EntityRecord, EntityType } from '../../domain/records/records';
import { useRecord } from './useRecord';

/** Like `useRecord`, but keeps the first result: the record as an editor opened it. */
export function useInitialRecord<Type extends EntityType>(
  entityType: Type,
  id: string | undefined,
): EntityRecord<Type> | null | undefined {
  const [initialRecord, setInitialRecord] = useState<EntityRecord<Type> | null>();
  const record = useRecord(entityType, initialRecord === undefined ? id : null);
  if (initialRecord === undefined && record !== undefined) setInitialRecord(record);
  return initialRecord;
}
