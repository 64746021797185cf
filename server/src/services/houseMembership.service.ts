import { ApiError } from '../domain/apiError.js';
import { mergeChange } from '../domain/mergeChange.js';
import { createServerTimestamp } from '../domain/syncTimestamp.js';
import type { RepositorySet, Scope } from '../repositories/types.js';
import type { House } from '../validations/house.schemas.js';

export interface Membership {
  houseId: string;
  accountId: string;
}

/** Throws `not_found` for a non-member, who must not learn whether the house exists. */
export async function readHouse(
  { houses }: RepositorySet,
  { houseId, accountId }: Membership,
): Promise<House> {
  const house = await houses.findByMemberId(accountId);
  if (house?.id === houseId) return house;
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
  return readHouse(transaction, membership);
}

/** Unassigns the open chores that are due on the UTC date of `now` or later. */
async function unassignFutureChores(
  { records }: RepositorySet,
  scope: Scope,
  accountId: string,
  now: Date,
): Promise<void> {
  const today = now.toISOString().slice(0, 10);
  const chores = await records.listByEntityType(scope.id, 'chore');
  const unassignedChores = chores
    .filter(
      ({ fields }) =>
        fields.assigneeId === accountId && !fields.done && String(fields.dueOn) >= today,
    )
    .map((chore, index) => {
      const timestamp = createServerTimestamp(now, chore.maxTimestamp);
      const merged = mergeChange(chore, { ...chore, timestamp, fields: { assigneeId: null } });
      return { ...merged, revision: scope.revision + index + 1 };
    });
  await records.saveAll(unassignedChores);
}

/** Ownership passes to the longest-standing member, and a house without members is deleted. */
export async function removeHouseMember(
  transaction: RepositorySet,
  { houseId, accountId }: Membership,
  now: Date,
): Promise<void> {
  const { houses, scopes } = transaction;
  const [scope] = await scopes.lockByIds([houseId]);
  const house = await houses.findByMemberId(accountId);
  if (!scope || house?.id !== houseId) return;

  const successor = house.members.find((member) => member.id !== accountId);
  if (!successor) {
    await houses.delete(houseId);
    return;
  }
  await houses.removeMember(accountId);
  if (house.ownerId === accountId) await houses.update(houseId, { ownerId: successor.id });
  await unassignFutureChores(transaction, scope, accountId, now);
  await scopes.incrementRevision(houseId);
}
