import type { SQL } from 'drizzle-orm';
import { deleteRecord, type Change } from '../domain/records/changes';
import type { EntityType } from '../domain/records/records';
import type { Orm } from './openDatabase';
import { entityTables } from './tables/entityTables';

/** Returns a delete change for each record that matches `condition`, for a cascading delete. */
export async function readDeletions(
  orm: Orm,
  entityType: EntityType,
  condition: SQL,
): Promise<Change[]> {
  const table = entityTables[entityType];
  const rows = await orm.select({ id: table.id }).from(table).where(condition);
  return rows.map(({ id }) => deleteRecord(entityType, id));
}
