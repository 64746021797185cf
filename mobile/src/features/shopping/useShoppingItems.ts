import { desc, eq, isNull } from 'drizzle-orm';
import type { Orm } from '../../database/openDatabase';
import { shoppingItems } from '../../database/tables/house.tables';
import type { Change } from '../../domain/records/changes';
import type { ShoppingItem } from '../../domain/records/records';
import { buildItemAdditions } from '../../domain/shopping/shoppingItems';
import { useServices } from '../../services/ServicesContext';
import { useDatabaseQuery } from '../data/useDatabaseQuery';
import { useSession } from '../session/sessionContext';

async function readShoppingItems(orm: Orm, houseId: string | null): Promise<ShoppingItem[]> {
  return orm
    .select()
    .from(shoppingItems)
    .where(houseId ? eq(shoppingItems.houseId, houseId) : isNull(shoppingItems.houseId))
    .orderBy(desc(shoppingItems.id));
}

/** Newest first. `houseId: null` is the personal list. */
export function useShoppingItems(houseId: string | null): ShoppingItem[] | undefined {
  return useDatabaseQuery({
    key: ['shoppingItems', houseId],
    dependsOn: ['shoppingItem'],
    read: (orm) => readShoppingItems(orm, houseId),
  });
}

/** The items of the personal list and of the house list. */
export function useAllShoppingItems(): ShoppingItem[] | undefined {
  return useDatabaseQuery({
    key: ['allShoppingItems'],
    dependsOn: ['shoppingItem'],
    read: async (orm) => orm.select().from(shoppingItems),
  });
}

/** Returns the function that builds the changes which add `texts` to the stored list. */
export function useItemAdditions(houseId: string | null): (texts: string[]) => Promise<Change[]> {
  const { database } = useSession();
  const { generateId } = useServices();
  return async (texts) => {
    const existingItems = await readShoppingItems(database.orm, houseId);
    return buildItemAdditions({ texts, existingItems, houseId, generateId });
  };
}
