import { randomFillSync } from 'node:crypto';
import { requireNativeModule } from 'expo';
import { version } from 'uuid';
import { createIdGenerator } from './idGenerator';

const { getRandomValues } = requireNativeModule('ExpoCrypto');

beforeEach(() => {
  jest.setSystemTime(new Date('2027-03-10T10:20:00Z'));
  getRandomValues.mockReset().mockImplementation(randomFillSync);
});

it('returns a version 7 UUID', () => {
  expect(version(createIdGenerator()())).toBe(7);
});

it('returns 20,000 strictly ascending ids within one millisecond', () => {
  const ids = Array.from({ length: 20_000 }, createIdGenerator());

  expect(ids).toEqual([...new Set(ids)].sort());
});

it('calls the native module once per millisecond', () => {
  Array.from({ length: 100 }, createIdGenerator());

  expect(getRandomValues).toHaveBeenCalledTimes(1);
});

it('keeps ascending when the system clock moves backwards', () => {
  const generateId = createIdGenerator();
  const firstId = generateId();

  jest.setSystemTime(new Date('2027-03-10T09:00:00Z'));

  expect(generateId() > firstId).toBe(true);
});

it('returns different ids on two devices in the same millisecond', () => {
  expect(createIdGenerator()()).not.toBe(createIdGenerator()());
});
