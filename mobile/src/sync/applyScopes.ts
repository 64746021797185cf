import { eq } from 'drizzle-orm';
import type { ApiSchemas } from '../api/client';
import type { DataType, Orm } from '../database/openDatabase';
import { replaceRows } from '../database/rows';
import { entityTables, HOUSE_ENTITY_TYPES } from '../database/tables/entityTables';
import { houses } from '../database/tables/house.tables';
import { outbox } from '../database/tables/sync.tables';

async function dropHouseScope(orm: Orm, houseId: string): Promise<void> {
  for (const entityType of HOUSE_ENTITY_TYPES) {
    const table = entityTables[entityType];
    await orm.delete(table).where(eq(table.houseId, houseId));
  }
  await orm.delete(outbox).where(eq(outbox.scopeId, houseId));
  await orm.delete(houses).where(eq(houses.id, houseId));
}

/** Stores the current house and drops the local copy of any that the account is no longer in. */
export async function applyScopes(
  orm: Orm,
  previousScopeIds: string[],
  { cursors, house }: ApiSchemas['SyncResponse'],
): Promise<DataType[]> {
  const changedTypes: DataType[] = [];
  for (const scopeId of previousScopeIds) {
    if (scopeId in cursors) continue;
    await dropHouseScope(orm, scopeId);
    changedTypes.push('house', ...HOUSE_ENTITY_TYPES);
  }
  if (house) {
    await replaceRows(orm, houses, [house]);
    changedTypes.push('house');
  }
  return changedTypes;
}
