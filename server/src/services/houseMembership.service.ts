import { ApiError } from '../domain/apiError.js';
import { MINUTE_MS } from '../domain/durations.js';
import { mergeChange } from '../domain/mergeChange.js';
import { createServerTimestamp } from '../domain/syncTimestamp.js';
import type { RepositorySet } from '../repositories/types.js';
import type { House } from '../validations/house.schemas.js';

export interface Membership {
  houseId: string;
  accountId: string;
}

export interface LockedHouse {
  house: House;
  /** The revision of the house scope. */
  revision: number;
}

export interface MemberRemoval {
  accountId: string;
  now: Date;
  utcOffsetMinutes: number;
}

/**
 * Members and settings change under the scope lock, so the result holds until the commit. Returns
 * undefined if the account is not a member.
 */
export async function lockHouseIfMember(
  { houses, scopes }: RepositorySet,
  { houseId, accountId }: Membership,
): Promise<LockedHouse | undefined> {
  const [scope] = await scopes.lockByIds([houseId]);
  const house = await houses.findByMemberId(accountId);
  return scope && house?.id === houseId ? { house, revision: scope.revision } : undefined;
}

/** Throws `not_found` for a non-member, who must not learn whether the house exists. */
export async function lockHouse(
  transaction: RepositorySet,
  membership: Membership,
): Promise<LockedHouse> {
  const lockedHouse = await lockHouseIfMember(transaction, membership);
  if (lockedHouse) return lockedHouse;
  const { houseId, accountId } = membership;
  throw new ApiError('not_found', `Account ${accountId} is in no house with id ${houseId}`);
}

/** Requires the locks on the account and on the house scope. */
export async function addHouseMember(
  transaction: RepositorySet,
  membership: Membership,
  now: Date,
): Promise<House> {
  await transaction.houses.addMember(membership.houseId, membership.accountId, now);
  await transaction.scopes.incrementRevision(membership.houseId);
  return (await lockHouse(transaction, membership)).house;
}

/** Unassigns the open chores that are due on the caller's current date or later. */
async function unassignFutureChores(
  { records }: RepositorySet,
  { house, revision }: LockedHouse,
  { accountId, now, utcOffsetMinutes }: MemberRemoval,
): Promise<void> {
  const today = new Date(now.getTime() + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 10);
  const chores = await records.listByEntityType(house.id, 'chore');
  const unassignedChores = chores
    .filter(
      ({ fields }) =>
        fields.assigneeId === accountId && !fields.done && String(fields.dueOn) >= today,
    )
    .map((chore, index) => {
      const timestamp = createServerTimestamp(now, chore.maxTimestamp);
      const merged = mergeChange(chore, { ...chore, timestamp, fields: { assigneeId: null } });
      return { ...merged, revision: revision + index + 1 };
    });
  await records.saveAll(unassignedChores);
}

/** Ownership passes to the longest-standing member, and a house without members is deleted. */
export async function removeHouseMember(
  transaction: RepositorySet,
  lockedHouse: LockedHouse,
  removal: MemberRemoval,
): Promise<void> {
  const { houses, scopes } = transaction;
  const { id: houseId, ownerId, members } = lockedHouse.house;
  const successor = members.find(({ id }) => id !== removal.accountId);
  if (!successor) {
    await houses.delete(houseId);
    return;
  }
  await houses.removeMember(removal.accountId);
  if (ownerId === removal.accountId) await houses.update(houseId, { ownerId: successor.id });
  await unassignFutureChores(transaction, lockedHouse, removal);
  await scopes.incrementRevision(houseId);
}
