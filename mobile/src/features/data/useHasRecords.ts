import { entityTables } from '../../database/tables/entityTables';
import { houses } from '../../database/tables/house.tables';
import { useDatabaseQuery } from './useDatabaseQuery';

const tablesByType = { ...entityTables, house: houses };

export type StoredType = keyof typeof tablesByType;

/** Whether a record of any of `dataTypes` exists. */
export function useHasRecords(dataTypes: StoredType[]): boolean | undefined {
  return useDatabaseQuery({
    key: ['hasRecords', dataTypes],
    dependsOn: dataTypes,
    read: async (orm) => {
      const rows = await Promise.all(
        dataTypes.map((dataType) => orm.select().from(tablesByType[dataType]).limit(1)),
      );
      return rows.flat().length > 0;
    },
  });
}
