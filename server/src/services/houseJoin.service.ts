import { ApiError } from '../domain/apiError.js';
import { HOUR_MS } from '../domain/durations.js';
import { normalizeJoinCode } from '../domain/joinCode.js';
import type { RepositorySet } from '../repositories/types.js';
import { MAX_MEMBER_COUNT, type House } from '../validations/house.schemas.js';
import { lockAccount } from './account.service.js';
import type { ServiceContext } from './context.js';
import { createAlreadyInHouseError } from './house.service.js';
import { addHouseMember } from './houseMembership.service.js';

const MAX_HOURLY_ATTEMPTS = 10;

/** Runs its own transaction, so that the count is kept when the attempt is rejected. */
async function countJoinAttempt(context: ServiceContext, accountId: string): Promise<void> {
  const now = context.clock.now();
  await context.repositories.runInTransaction(async (transaction) => {
    await lockAccount(transaction, accountId);
    const storedCounter = await transaction.joinCounters.findByAccountId(accountId);
    const counter =
      storedCounter && storedCounter.hourEndsAt > now
        ? storedCounter
        : { accountId, attemptCount: 0, hourEndsAt: new Date(now.getTime() + HOUR_MS) };
    if (counter.attemptCount >= MAX_HOURLY_ATTEMPTS) {
      throw new ApiError('rate_limited', 'Join attempt limit reached for this account');
    }
    await transaction.joinCounters.save({ ...counter, attemptCount: counter.attemptCount + 1 });
  });
}

async function lockHouseByJoinCode(
  { houses, scopes }: RepositorySet,
  joinCode: string,
): Promise<House | undefined> {
  const unlockedHouse = await houses.findByJoinCode(joinCode);
  if (!unlockedHouse) return undefined;
  await scopes.lockByIds([unlockedHouse.id]);
  // The members or the code may have changed while the lock was awaited.
  const house = await houses.findByJoinCode(joinCode);
  return house?.id === unlockedHouse.id ? house : undefined;
}

/** Idempotent for a member of the house, so that a request with a lost response can be repeated. */
export async function joinHouse(
  context: ServiceContext,
  accountId: string,
  joinCode: string,
): Promise<House> {
  await countJoinAttempt(context, accountId);
  return context.repositories.runInTransaction(async (transaction) => {
    await lockAccount(transaction, accountId);
    const house = await lockHouseByJoinCode(transaction, normalizeJoinCode(joinCode));
    if (!house) throw new ApiError('invalid_code', 'joinCode matches no house');

    const currentHouse = await transaction.houses.findByMemberId(accountId);
    if (currentHouse?.id === house.id) return house;
    if (currentHouse) throw createAlreadyInHouseError(accountId);
    if (house.members.length >= MAX_MEMBER_COUNT) {
      throw new ApiError('house_full', `The house already has ${MAX_MEMBER_COUNT} members`);
    }
    return addHouseMember(transaction, { houseId: house.id, accountId }, context.clock.now());
  });
}
