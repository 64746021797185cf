import { randomUUID } from 'node:crypto';
import { ApiError } from '../domain/apiError.js';
import { DAY_MS } from '../domain/durations.js';
import type { AccountPatch, RepositorySet } from '../repositories/types.js';
import type { Account } from '../validations/account.schemas.js';
import type { ServiceContext } from './context.js';
import { lockHouseIfMember, removeHouseMember } from './houseMembership.service.js';

const TRIAL_DURATION_MS = 7 * DAY_MS;

export function createAccountDeletedError(accountId: string): ApiError {
  return new ApiError('account_deleted', `Account ${accountId} no longer exists`);
}

/** Requires the lock on the login state of `email`, which serializes creation. */
export async function findOrCreateAccount(
  { accounts }: RepositorySet,
  { email, locale }: Pick<Account, 'email' | 'locale'>,
  now: Date,
): Promise<Account> {
  const existingAccount = await accounts.findByEmail(email);
  if (existingAccount) return existingAccount;

  const account: Account = {
    id: randomUUID(),
    email,
    displayName: '',
    createdAt: now.toISOString(),
    trialEndsAt: new Date(now.getTime() + TRIAL_DURATION_MS).toISOString(),
    locale,
    theme: 'paper',
    darkMode: 'system',
    currency: null,
    avatarUrl: null,
    hasCompletedSetup: false,
  };
  await accounts.create(account);
  return account;
}

export async function lockAccount(
  { accounts }: RepositorySet,
  accountId: string,
): Promise<Account> {
  const account = await accounts.lockById(accountId);
  if (!account) throw createAccountDeletedError(accountId);
  return account;
}

/** A change to a field that housemates see increments the revision of the house. */
export async function applyAccountPatch(
  transaction: RepositorySet,
  accountId: string,
  patch: AccountPatch,
): Promise<Account> {
  const { accounts, houses, scopes } = transaction;
  const previous = await lockAccount(transaction, accountId);
  await accounts.update(accountId, patch);

  const account = { ...previous, ...patch };
  if (account.displayName !== previous.displayName || account.avatarUrl !== previous.avatarUrl) {
    const house = await houses.findByMemberId(accountId);
    if (house) await scopes.incrementRevision(house.id);
  }
  return account;
}

export function updateAccount(
  context: ServiceContext,
  accountId: string,
  patch: AccountPatch,
): Promise<Account> {
  return context.repositories.runInTransaction((transaction) =>
    applyAccountPatch(transaction, accountId, patch),
  );
}

export async function deleteAccount(
  context: ServiceContext,
  { id, email }: Account,
  utcOffsetMinutes: number,
): Promise<void> {
  await context.repositories.runInTransaction(async (transaction) => {
    await transaction.loginStates.delete(email);
    await transaction.accounts.lockById(id);
    const house = await transaction.houses.findByMemberId(id);
    if (house) {
      // Both scopes in one call, so that they lock in the same order as in a concurrent push.
      await transaction.scopes.lockByIds([id, house.id]);
      const lockedHouse = await lockHouseIfMember(transaction, {
        houseId: house.id,
        accountId: id,
      });
      const removal = { accountId: id, now: context.clock.now(), utcOffsetMinutes };
      if (lockedHouse) await removeHouseMember(transaction, lockedHouse, removal);
    }
    await transaction.accounts.delete(id);
  });
}
