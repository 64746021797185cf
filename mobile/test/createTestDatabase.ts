import type { FixtureRecord } from '../../dev/fixtures/fixtureRecord';
import { generateFakeId } from '../../dev/mobile/fakes/generateId';
import { openDatabase } from '../src/database/openDatabase';
import { entityTables } from '../src/database/tables/entityTables';
import type { EntityType } from '../src/domain/records/records';
import { applyPulledRecords } from '../src/sync/applyPulledRecords';
import { createTestSqlite } from './createTestSqlite';

export const TEST_ACCOUNT_ID = 'account';

/** Opens a migrated database that holds `records` as if they had been pulled. */
export async function createTestDatabase(records: FixtureRecord[] = []) {
  const sqlite = createTestSqlite();
  const database = await openDatabase({ sqlite, generateId: generateFakeId }, TEST_ACCOUNT_ID);
  await database.runTransaction((orm) =>
    applyPulledRecords(
      orm,
      records.map((record) => ({ ...record, scopeId: TEST_ACCOUNT_ID })),
    ),
  );

  async function readRecords(entityType: EntityType) {
    return database.orm
      .select()
      .from(entityTables[entityType])
      .orderBy(entityTables[entityType].id);
  }

  return { sqlite, database, readRecords };
}
