import { randomBytes, randomUUID } from 'node:crypto';
import type { RepositorySet } from '../../src/repositories/types.js';

export const START_TIME = new Date('2027-03-10T09:00:00.000Z');

export const DEADLINE = {
  kind: 'exam',
  title: 'Biology midterm',
  dueAt: '2027-03-13T09:00',
  hasDueTime: true,
  weight: 20,
  status: 'open',
  note: '',
  isDeleted: false,
};
export const SHOPPING_ITEM = { text: 'Oat milk', checked: false, isDeleted: false };
export const CHORE = { title: 'Dishes', dueOn: '2027-03-10', done: false, isDeleted: false };

export function createTestEmail() {
  return `${randomUUID()}@example.com`;
}

export function createTimestamp(offsetMs: number, deviceId = 'device-a') {
  return `${new Date(START_TIME.getTime() + offsetMs).toISOString()}_0000_${deviceId}`;
}

/** Creates another change to the record of `change`. */
export function createEdit(change: object, fields: object, offsetMs = 1, deviceId?: string) {
  return { ...change, fields, timestamp: createTimestamp(offsetMs, deviceId) };
}

/** The first account owns the house, and the others join in order. */
export async function createTestHouse({ houses, scopes }: RepositorySet, accountIds: string[]) {
  const id = randomUUID();
  const joinCode = randomBytes(3).toString('hex').toUpperCase();
  await houses.create(id, {
    name: 'Elm Street',
    joinCode,
    ownerId: accountIds[0],
    currency: 'EUR',
  });
  for (const [index, accountId] of accountIds.entries()) {
    await houses.addMember(id, accountId, new Date(START_TIME.getTime() + index));
    await scopes.incrementRevision(id);
  }
  return id;
}
