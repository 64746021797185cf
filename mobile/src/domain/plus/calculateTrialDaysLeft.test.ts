import { parseLocalDateTime } from '../time/localTime';
import { calculateTrialDaysLeft } from './calculateTrialDaysLeft';

const trialEndsAt = parseLocalDateTime('2027-03-17T10:20').toISOString();

it.each([
  ['2027-03-10T10:20', 7],
  ['2027-03-16T23:59', 1],
  ['2027-03-17T00:00', 0],
])('counts calendar days from %s as %i', (now, expectedDayCount) => {
  expect(calculateTrialDaysLeft(trialEndsAt, parseLocalDateTime(now))).toBe(expectedDayCount);
});
