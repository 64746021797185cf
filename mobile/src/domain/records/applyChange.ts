import isEmpty from 'lodash/isEmpty';
import pick from 'lodash/pick';
import { pickChangedFields, type Change, type FieldValues } from './changes';
import { FIELD_GROUPS } from './fieldRules.generated';
import type { EntityType } from './records';

export type ChangeResult = {
  /** The record's fields after the change, or `null` if it was deleted. */
  nextFields: FieldValues | null;
  /** The fields to send to the server. */
  outgoingFields: FieldValues;
  inverseChange: Change;
};

function expandFieldGroups(entityType: EntityType, fieldNames: string[]): string[] {
  const groups: string[][] = FIELD_GROUPS[entityType];
  return fieldNames.flatMap((name) => groups.find((group) => group.includes(name)) ?? name);
}

/** Returns `null` when the change has no effect. `currentFields` is `null` for an absent record. */
export function applyChange(
  change: Change,
  currentFields: FieldValues | null,
): ChangeResult | null {
  if (!currentFields) {
    if (change.operation !== 'put') return null;
    return {
      nextFields: change.fields,
      outgoingFields: { ...change.fields, isDeleted: false },
      inverseChange: { ...change, operation: 'delete', fields: {} },
    };
  }

  if (change.operation === 'delete') {
    return {
      nextFields: null,
      outgoingFields: { isDeleted: true },
      inverseChange: { ...change, operation: 'put', fields: currentFields },
    };
  }

  const changedFields = pickChangedFields(change.fields, currentFields);
  if (isEmpty(changedFields)) return null;
  const nextFields = { ...currentFields, ...changedFields };
  const fieldNames = expandFieldGroups(change.entityType, Object.keys(changedFields));
  return {
    nextFields,
    outgoingFields: pick(nextFields, fieldNames),
    inverseChange: { ...change, operation: 'update', fields: pick(currentFields, fieldNames) },
  };
}
