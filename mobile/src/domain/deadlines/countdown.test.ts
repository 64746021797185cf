import { calculateDaysLeft } from './countdown';
import { createDue } from './dueDates';

it.each([
  ['2027-03-10T08:00', '2027-03-11T17:00', 1],
  ['2027-03-10T20:00', '2027-03-13T09:00', 3],
  ['2027-03-13T08:59', '2027-03-13T09:00', 0],
  ['2027-03-13T09:01', '2027-03-13T09:00', null],
  ['2027-03-10T23:30', '2027-04-10T00:15', 31],
])('at %s, a deadline due %s has %s days left', (now, dueAt, expectedDays) => {
  expect(calculateDaysLeft(dueAt, now)).toBe(expectedDays);
});

it('keeps a deadline without a time due until the end of its day', () => {
  const { dueAt } = createDue('2027-03-13');

  expect(calculateDaysLeft(dueAt, '2027-03-13T23:59')).toBe(0);
});
