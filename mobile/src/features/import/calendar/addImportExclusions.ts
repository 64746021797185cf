import type { Orm } from '../../../database/openDatabase';
import { readRows } from '../../../database/rows';
import { putRecord, type Change } from '../../../domain/records/changes';

const IMPORTED_TYPES = ['calendarEvent', 'deadline'] as const;

/**
 * Returns `changes` with an exclusion for each imported record that they delete, which keeps the
 * record out of later imports. Undo removes the exclusions with the rest.
 */
export async function addImportExclusions(orm: Orm, changes: Change[]): Promise<Change[]> {
  const exclusions: Change[] = [];
  for (const entityType of IMPORTED_TYPES) {
    const deletedIds = changes
      .filter((change) => change.operation === 'delete' && change.entityType === entityType)
      .map(({ id }) => id);
    if (deletedIds.length === 0) continue;
    for (const { id, importSource } of await readRows(orm, entityType, deletedIds)) {
      if (typeof importSource === 'string') {
        exclusions.push(putRecord('importExclusion', { id, importSource }));
      }
    }
  }
  return [...changes, ...exclusions];
}
