import { randomUUID } from 'node:crypto';
import { ApiError } from '../domain/apiError.js';
import { generateJoinCode } from '../domain/joinCode.js';
import type { HouseSettings, RepositorySet } from '../repositories/types.js';
import type { House, HouseCreation } from '../validations/house.schemas.js';
import { lockAccount } from './account.service.js';
import type { ServiceContext } from './context.js';
import {
  addHouseMember,
  lockHouse,
  removeHouseMember,
  type Membership,
} from './houseMembership.service.js';

export function createAlreadyInHouseError(accountId: string): ApiError {
  return new ApiError('already_in_house', `Account ${accountId} is already in a house`);
}

async function generateUnusedJoinCode({ houses }: RepositorySet): Promise<string> {
  let joinCode = generateJoinCode();
  while (await houses.findByJoinCode(joinCode)) joinCode = generateJoinCode();
  return joinCode;
}

export function createHouse(
  context: ServiceContext,
  accountId: string,
  { name, currency }: HouseCreation,
): Promise<House> {
  return context.repositories.runInTransaction(async (transaction) => {
    const { houses } = transaction;
    await lockAccount(transaction, accountId);
    if (await houses.findByMemberId(accountId)) throw createAlreadyInHouseError(accountId);

    const houseId = randomUUID();
    await houses.create(houseId, {
      name,
      joinCode: await generateUnusedJoinCode(transaction),
      ownerId: accountId,
      currency,
    });
    return addHouseMember(transaction, { houseId, accountId }, context.clock.now());
  });
}

export function updateHouse(
  context: ServiceContext,
  membership: Membership,
  patch: Partial<HouseSettings>,
): Promise<House> {
  return context.repositories.runInTransaction(async (transaction) => {
    const { house } = await lockHouse(transaction, membership);
    await transaction.houses.update(house.id, patch);
    await transaction.scopes.incrementRevision(house.id);
    return { ...house, ...patch };
  });
}

export async function regenerateJoinCode(
  context: ServiceContext,
  membership: Membership,
): Promise<House> {
  const joinCode = await generateUnusedJoinCode(context.repositories);
  return updateHouse(context, membership, { joinCode });
}

export function leaveHouse(
  context: ServiceContext,
  membership: Membership,
  utcOffsetMinutes: number,
): Promise<void> {
  return context.repositories.runInTransaction(async (transaction) => {
    const lockedHouse = await lockHouse(transaction, membership);
    const removal = { accountId: membership.accountId, now: context.clock.now(), utcOffsetMinutes };
    await removeHouseMember(transaction, lockedHouse, removal);
  });
}

/** Also regenerates the join code, with which the removed member could otherwise return. */
export function removeMemberAsOwner(
  context: ServiceContext,
  callerMembership: Membership,
  memberId: string,
  utcOffsetMinutes: number,
): Promise<void> {
  return context.repositories.runInTransaction(async (transaction) => {
    const lockedHouse = await lockHouse(transaction, callerMembership);
    const { id: houseId, ownerId, members } = lockedHouse.house;
    if (ownerId !== callerMembership.accountId) {
      throw new ApiError('forbidden', `Only the owner of house ${houseId} can remove a member`);
    }
    if (!members.some(({ id }) => id === memberId)) {
      throw new ApiError('not_found', `House ${houseId} has no member ${memberId}`);
    }
    const joinCode = await generateUnusedJoinCode(transaction);
    await transaction.houses.update(houseId, { joinCode });
    const removal = { accountId: memberId, now: context.clock.now(), utcOffsetMinutes };
    await removeHouseMember(transaction, lockedHouse, removal);
  });
}
