import type { RepositorySet } from '../repositories/types.js';

/** Idempotent, so every process may run it. */
export async function deleteExpiredRows(
  { sessions, loginStates }: RepositorySet,
  now: Date,
): Promise<void> {
  await sessions.deleteExpired(now);
  await loginStates.deleteExpired(now);
}
