import { houses } from '../../database/tables/house.tables';
import type { House } from '../../domain/records/records';
import { useDatabaseQuery } from '../data/useDatabaseQuery';

/** `undefined` while loading, and `null` when the account is in no house. */
export function useStoredHouse(): House | null | undefined {
  return useDatabaseQuery({
    key: ['house'],
    dependsOn: ['house'],
    read: async (orm) => (await orm.select().from(houses).get()) ?? null,
  });
}
