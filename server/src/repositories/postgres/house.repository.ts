import { and, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { HouseRepository } from '../types.js';
import type { Database } from './database.js';
import { accounts, houseMembers, houses, scopes } from './tables.js';

const ownMembership = alias(houseMembers, 'own_membership');

export function createHouseRepository(database: Database): HouseRepository {
  return {
    async create(id, settings) {
      await database.insert(scopes).values({ id });
      await database.insert(houses).values({ id, ...settings });
    },
    async findByMemberId(accountId) {
      const rows = await database
        .select({
          house: houses,
          member: {
            id: accounts.id,
            displayName: accounts.displayName,
            avatarUrl: accounts.avatarUrl,
          },
          joinedAt: houseMembers.joinedAt,
        })
        .from(ownMembership)
        .innerJoin(houses, eq(houses.id, ownMembership.houseId))
        .innerJoin(houseMembers, eq(houseMembers.houseId, houses.id))
        .innerJoin(accounts, eq(accounts.id, houseMembers.accountId))
        .where(eq(ownMembership.accountId, accountId))
        .orderBy(houseMembers.joinedAt, houseMembers.accountId);
      const members = rows.map((row) => ({ ...row.member, joinedAt: row.joinedAt.toISOString() }));
      return rows[0] && { ...rows[0].house, members };
    },
    async update(id, patch) {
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
