import { createTimeRange, doTimeRangesOverlap, isValidTimeRange, moveTimeRange } from './timeRange';

const range = { startTime: '09:00', endTime: '10:30' };

it('isValidTimeRange rejects an empty range', () => {
  expect(isValidTimeRange({ startTime: '09:00', endTime: '09:00' })).toBe(false);
});

it('createTimeRange clamps the end to 23:59', () => {
  expect(createTimeRange('23:30', 60).endTime).toBe('23:59');
});

it('moveTimeRange keeps the duration of a valid range', () => {
  expect(moveTimeRange(range, '13:15')).toEqual({ startTime: '13:15', endTime: '14:45' });
});

it('moveTimeRange keeps the end of an invalid range', () => {
  expect(moveTimeRange({ startTime: '11:00', endTime: '10:30' }, '09:00')).toEqual(range);
});

it.each([
  ['10:29', '11:00', true],
  ['09:15', '09:30', true],
  ['10:30', '11:00', false],
  ['08:00', '09:00', false],
])('doTimeRangesOverlap of 09:00-10:30 and %s-%s is %s', (startTime, endTime, expected) => {
  expect(doTimeRangesOverlap(range, { startTime, endTime })).toBe(expected);
});
