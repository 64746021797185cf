import { eq } from 'drizzle-orm';
import type { Account } from '../../validations/account.schemas.js';
import type { AccountRepository } from '../types.js';
import type { Database } from './database.js';
import { accounts, scopes } from './tables.js';

export function mapAccountRow(row: typeof accounts.$inferSelect): Account {
  return {
    ...row,
    createdAt: row.createdAt.toISOString(),
    trialEndsAt: row.trialEndsAt.toISOString(),
  };
}

export function createAccountRepository(database: Database): AccountRepository {
  return {
    async create(account) {
      await database.insert(scopes).values({ id: account.id });
      await database.insert(accounts).values({
        ...account,
        createdAt: new Date(account.createdAt),
        trialEndsAt: new Date(account.trialEndsAt),
      });
    },
    async findByEmail(email) {
      const [row] = await database.select().from(accounts).where(eq(accounts.email, email));
      return row && mapAccountRow(row);
    },
    async lockById(id) {
      // The weaker lock lets another transaction reference the account, as the owner of a house.
      const [row] = await database
        .select()
        .from(accounts)
        .where(eq(accounts.id, id))
        .for('no key update');
      return row && mapAccountRow(row);
    },
    async update(id, patch) {
      if (Object.keys(patch).length === 0) return;
      await database.update(accounts).set(patch).where(eq(accounts.id, id));
    },
    async delete(id) {
      await database.delete(scopes).where(eq(scopes.id, id));
    },
  };
}
