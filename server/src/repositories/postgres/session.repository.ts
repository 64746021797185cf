import { and, eq, lte, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { SessionRepository } from '../types.js';
import { mapAccountRow } from './account.repository.js';
import { prepareOnFirstUse, type Database } from './database.js';
import { accounts, authSessions, houseMembers, scopes } from './tables.js';

const houseScopes = alias(scopes, 'house_scopes');

function prepareFindAccess(database: Database): SessionRepository['findAccess'] {
  const statement = database
    .select({
      account: accounts,
      sessionId: authSessions.id,
      accountScope: scopes,
      houseScope: houseScopes,
    })
    .from(accounts)
    .innerJoin(scopes, eq(scopes.id, accounts.id))
    .leftJoin(
      authSessions,
      and(
        eq(authSessions.id, sql.placeholder('sessionId')),
        eq(authSessions.accountId, accounts.id),
      ),
    )
    .leftJoin(houseMembers, eq(houseMembers.accountId, accounts.id))
    .leftJoin(houseScopes, eq(houseScopes.id, houseMembers.houseId))
    .where(eq(accounts.id, sql.placeholder('accountId')))
    .prepare('find_access');

  return async (accountId, sessionId) => {
    const [row] = await statement.execute({ accountId, sessionId });
    if (!row) return undefined;
    return {
      account: mapAccountRow(row.account),
      hasSession: row.sessionId !== null,
      scopes: row.houseScope ? [row.accountScope, row.houseScope] : [row.accountScope],
    };
  };
}

export function createSessionRepository(database: Database): SessionRepository {
  return {
    async create(session) {
      await database.insert(authSessions).values(session);
    },
    findAccess: prepareOnFirstUse(() => prepareFindAccess(database)),
    async updateExpiry(id, expiresAt) {
      await database.update(authSessions).set({ expiresAt }).where(eq(authSessions.id, id));
    },
    async delete(id) {
      await database.delete(authSessions).where(eq(authSessions.id, id));
    },
    async deleteExpired(now) {
      await database.delete(authSessions).where(lte(authSessions.expiresAt, now));
    },
  };
}
