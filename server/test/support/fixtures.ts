import { randomUUID } from 'node:crypto';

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

export function createObjectWithKeys(keyCount: number) {
  return Object.fromEntries(Array.from({ length: keyCount }, (_, index) => [`key-${index}`, 0]));
}
