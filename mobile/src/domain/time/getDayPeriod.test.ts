import { getDayPeriod } from './getDayPeriod';

it.each([
  ['03:59', 'evening'],
  ['04:00', 'morning'],
  ['11:59', 'morning'],
  ['12:00', 'afternoon'],
  ['18:00', 'evening'],
])('%s is in the %s', (time, expectedPeriod) => {
  expect(getDayPeriod(time)).toBe(expectedPeriod);
});
