import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { House } from '../../validations/house.schemas.js';
import type { HouseRepository } from '../types.js';
import type { Database } from './database.js';
import { accounts, houseMembers, houses, scopes } from './tables.js';

async function findHouse(database: Database, condition: SQL): Promise<House | undefined> {
  const rows = await database
    .select({
      house: houses,
      member: { id: accounts.id, displayName: accounts.displayName, avatarUrl: accounts.avatarUrl },
      joinedAt: houseMembers.joinedAt,
    })
    .from(houses)
    .innerJoin(houseMembers, eq(houseMembers.houseId, houses.id))
    .innerJoin(accounts, eq(accounts.id, houseMembers.accountId))
    .where(condition)
    .orderBy(houseMembers.joinedAt, houseMembers.accountId);
  const members = rows.map((row) => ({ ...row.member, joinedAt: row.joinedAt.toISOString() }));
  return rows[0] && { ...rows[0].house, members };
}

export function createHouseRepository(database: Database): HouseRepository {
  return {
    async create(id, settings) {
      await database.insert(scopes).values({ id });
      await database.insert(houses).values({ id, ...settings });
    },
    findByMemberId(accountId) {
      const houseIdQuery = database
        .select({ houseId: houseMembers.houseId })
        .from(houseMembers)
        .where(eq(houseMembers.accountId, accountId));
      return findHouse(database, inArray(houses.id, houseIdQuery));
    },
    findByJoinCode: (joinCode) => findHouse(database, eq(houses.joinCode, joinCode)),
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
