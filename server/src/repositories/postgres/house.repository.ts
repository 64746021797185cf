import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { House } from '../../validations/house.schemas.js';
import type { HouseRepository } from '../types.js';
import { prepareOnFirstUse, type Database } from './database.js';
import { accounts, houseMembers, houses, scopes } from './tables.js';

type FindHouse = (value: string) => Promise<House | undefined>;

const VALUE = sql.placeholder('value');

/** `condition` holds the placeholder `VALUE`. */
function prepareFindHouse(database: Database, name: string, condition: SQL): FindHouse {
  const statement = database
    .select({
      house: houses,
      member: { id: accounts.id, displayName: accounts.displayName, avatarUrl: accounts.avatarUrl },
      joinedAt: houseMembers.joinedAt,
    })
    .from(houses)
    .innerJoin(houseMembers, eq(houseMembers.houseId, houses.id))
    .innerJoin(accounts, eq(accounts.id, houseMembers.accountId))
    .where(condition)
    .orderBy(houseMembers.joinedAt, houseMembers.accountId)
    .prepare(name);

  return async (value) => {
    const rows = await statement.execute({ value });
    const members = rows.map((row) => ({ ...row.member, joinedAt: row.joinedAt.toISOString() }));
    return rows[0] && { ...rows[0].house, members };
  };
}

function prepareFindByMemberId(database: Database): FindHouse {
  const houseIdQuery = database
    .select({ houseId: houseMembers.houseId })
    .from(houseMembers)
    .where(eq(houseMembers.accountId, VALUE));
  return prepareFindHouse(database, 'find_house_by_member_id', inArray(houses.id, houseIdQuery));
}

function prepareFindByJoinCode(database: Database): FindHouse {
  return prepareFindHouse(database, 'find_house_by_join_code', eq(houses.joinCode, VALUE));
}

export function createHouseRepository(database: Database): HouseRepository {
  return {
    async create(id, settings) {
      await database.insert(scopes).values({ id });
      await database.insert(houses).values({ id, ...settings });
    },
    findByMemberId: prepareOnFirstUse(() => prepareFindByMemberId(database)),
    findByJoinCode: prepareOnFirstUse(() => prepareFindByJoinCode(database)),
    async update(id, patch) {
      if (Object.keys(patch).length === 0) return;
      await database.update(houses).set(patch).where(eq(houses.id, id));
    },
    async hasMember(houseId, accountId) {
      const condition = and(
        eq(houseMembers.houseId, houseId),
        eq(houseMembers.accountId, accountId),
      );
      return (await database.$count(houseMembers, condition)) > 0;
    },
    async addMember(houseId, accountId, joinedAt) {
      await database.insert(houseMembers).values({ houseId, accountId, joinedAt });
    },
    async removeMember(accountId) {
      await database.delete(houseMembers).where(eq(houseMembers.accountId, accountId));
    },
    async delete(id) {
      await database.delete(scopes).where(eq(scopes.id, id));
    },
  };
}
