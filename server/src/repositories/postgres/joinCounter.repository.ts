import { eq } from 'drizzle-orm';
import type { JoinCounterRepository } from '../types.js';
import type { Database } from './database.js';
import { joinCounters } from './tables.js';

export function createJoinCounterRepository(database: Database): JoinCounterRepository {
  return {
    async findByAccountId(accountId) {
      const [counter] = await database
        .select()
        .from(joinCounters)
        .where(eq(joinCounters.accountId, accountId));
      return counter;
    },
    async save(counter) {
      await database
        .insert(joinCounters)
        .values(counter)
        .onConflictDoUpdate({ target: joinCounters.accountId, set: counter });
    },
  };
}
