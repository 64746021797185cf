import type { Orm } from '../../database/openDatabase';
import { entityTables } from '../../database/tables/entityTables';
import { houses } from '../../database/tables/house.tables';
import { useDatabaseQuery } from './useDatabaseQuery';

const tablesByType = { ...entityTables, house: houses };

export type StoredType = keyof typeof tablesByType;

/** Whether a record of any of `dataTypes` exists. */
export async function readHasRecords(orm: Orm, dataTypes: StoredType[]): Promise<boolean> {
  for (const dataType of dataTypes) {
    const rows = await orm.select().from(tablesByType[dataType]).limit(1);
    if (rows.length > 0) return true;
  }
  return false;
}

export function useHasRecords(dataTypes: StoredType[]): boolean | undefined {
  return useDatabaseQuery({
    key: ['hasRecords', dataTypes],
    dependsOn: dataTypes,
    read: (orm) => readHasRecords(orm, dataTypes),
  });
}
