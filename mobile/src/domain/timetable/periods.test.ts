import { getPeriodKey, listPeriods, suggestNextPeriod, suggestPeriod } from './periods';

function parsePeriod(key) {
  const [startTime, endTime] = key.split('-');
  return { startTime, endTime };
}

it('listPeriods returns distinct times in order', () => {
  const ranges = ['10:00-11:00', '08:00-08:45', '10:00-11:00'].map(parsePeriod);

  expect(listPeriods(ranges).map(getPeriodKey)).toEqual(['08:00-08:45', '10:00-11:00']);
});

it.each([
  ['10:00', '10:00-12:00'],
  ['14:00', '14:00-14:45'],
])('suggestPeriod at %s is %s', (startTime, expectedKey) => {
  const periods = ['08:00-08:45', '10:00-12:00'].map(parsePeriod);

  expect(getPeriodKey(suggestPeriod(periods, startTime))).toBe(expectedKey);
});

it.each([
  [[], '09:00-10:00'],
  [['08:00-08:45', '08:50-09:35'], '09:40-10:25'],
  [['11:00-12:00', '13:00-14:00'], '14:00-15:00'],
])('suggestNextPeriod after %j is %s', (keys, expectedKey) => {
  expect(getPeriodKey(suggestNextPeriod(keys.map(parsePeriod)))).toBe(expectedKey);
});
