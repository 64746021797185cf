import { NO_ENTITLEMENT, resolveEntitlement } from './entitlement';

const trialEndsAt = '2027-03-17T09:00:00.000Z';
const subscription = { plus: true, source: 'store', expiresAt: '2027-04-12T09:00:00.000Z' };

it('grants the trial until the millisecond before trialEndsAt', () => {
  const now = new Date('2027-03-17T08:59:59.999Z');

  expect(resolveEntitlement(trialEndsAt, NO_ENTITLEMENT, now)).toEqual({
    plus: true,
    source: 'trial',
    expiresAt: trialEndsAt,
  });
});

it('ends the trial at trialEndsAt', () => {
  expect(resolveEntitlement(trialEndsAt, NO_ENTITLEMENT, new Date(trialEndsAt))).toEqual(
    NO_ENTITLEMENT,
  );
});

it('prefers a subscription to a running trial', () => {
  const now = new Date('2027-03-13T09:00:00.000Z');

  expect(resolveEntitlement(trialEndsAt, subscription, now)).toEqual(subscription);
});

it('ends a stored subscription at expiresAt', () => {
  const now = new Date(subscription.expiresAt);

  expect(resolveEntitlement(trialEndsAt, subscription, now)).toEqual(NO_ENTITLEMENT);
});

it('keeps a subscription that has no expiresAt', () => {
  const now = new Date('2037-01-01T00:00:00.000Z');

  expect(resolveEntitlement(trialEndsAt, { ...subscription, expiresAt: null }, now).plus).toBe(
    true,
  );
});
