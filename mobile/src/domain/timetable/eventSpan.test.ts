import { canRepeatWeekly, setSpanEndTime } from './eventSpan';

const startAt = '2027-03-10T22:00';

it.each([
  ['2027-03-10T23:00', '02:00', '2027-03-11T02:00'],
  ['2027-03-11T02:00', '23:30', '2027-03-10T23:30'],
  ['2027-03-13T12:00', '23:30', '2027-03-13T23:30'],
])('setSpanEndTime changes endAt %s with %s to %s', (endAt, endTime, expectedEndAt) => {
  expect(setSpanEndTime({ startAt, endAt }, endTime).endAt).toBe(expectedEndAt);
});

it.each([
  ['2027-03-17T00:00', true],
  ['2027-03-17T00:01', false],
])('canRepeatWeekly from 10 March to %s is %s', (endAt, expected) => {
  expect(canRepeatWeekly({ startAt, endAt })).toBe(expected);
});
