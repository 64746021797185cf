import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import type { EntityFields, EntityRecord, EntityType } from './records';

export type FieldValues = Record<string, unknown>;

/** Built by the functions below, which check `fields` against `entityType`. */
export type Change = {
  operation: 'put' | 'update' | 'delete';
  entityType: EntityType;
  id: string;
  fields: FieldValues;
};

export function pickChangedFields(fields: FieldValues, previousFields: FieldValues): FieldValues {
  return pickBy(
    fields,
    (value, name) => value !== undefined && !isEqual(value, previousFields[name]),
  );
}

/** Creates the record, or sets every field of an existing record with the same id. */
export function putRecord<Type extends EntityType>(
  entityType: Type,
  { id, ...fields }: EntityRecord<Type>,
): Change {
  return { operation: 'put', entityType, id, fields };
}

/** Has no effect if the record does not exist. */
export function updateRecord<Type extends EntityType>(
  entityType: Type,
  id: string,
  fields: Partial<EntityFields<Type>>,
): Change {
  return { operation: 'update', entityType, id, fields };
}

export function deleteRecord(entityType: EntityType, id: string): Change {
  return { operation: 'delete', entityType, id, fields: {} };
}

/**
 * Saves an editor's result. With `initialRecord`, the record that the editor opened, it updates only
 * the edited fields, which keeps what another device changed while the editor was open.
 */
export function saveRecord<Type extends EntityType>(
  entityType: Type,
  record: EntityRecord<Type>,
  initialRecord: EntityRecord<Type> | null,
): Change {
  if (!initialRecord) return putRecord(entityType, record);
  return {
    operation: 'update',
    entityType,
    id: record.id,
    fields: pickChangedFields(record, initialRecord),
  };
}
