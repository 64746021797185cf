import { and, eq, lte } from 'drizzle-orm';
import type { LoginStateRepository } from '../types.js';
import type { Database } from './database.js';
import { loginStates } from './tables.js';

export function createLoginStateRepository(database: Database): LoginStateRepository {
  return {
    async lockOrCreate(initialState) {
      // The no-op update locks and returns the existing row.
      const [state = initialState] = await database
        .insert(loginStates)
        .values(initialState)
        .onConflictDoUpdate({ target: loginStates.email, set: { email: initialState.email } })
        .returning();
      return state;
    },
    async lockByEmail(email) {
      const [state] = await database
        .select()
        .from(loginStates)
        .where(eq(loginStates.email, email))
        .for('update');
      return state;
    },
    async update(email, patch) {
      await database.update(loginStates).set(patch).where(eq(loginStates.email, email));
    },
    async delete(email) {
      await database.delete(loginStates).where(eq(loginStates.email, email));
    },
    async deleteExpired(now) {
      const { codeExpiresAt, hourEndsAt, dayEndsAt } = loginStates;
      await database
        .delete(loginStates)
        .where(and(lte(codeExpiresAt, now), lte(hourEndsAt, now), lte(dayEndsAt, now)));
    },
  };
}
