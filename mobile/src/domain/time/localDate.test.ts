import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
  getMonthRange,
  getWeekday,
  getWeekRange,
  intersectRanges,
  isDateInRange,
  listDates,
  listWeekdays,
  toLocalDate,
} from './localDate';

it.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2027-03-13', 30, '2027-04-12'],
])('addDaysToDate(%s, %i) is %s', (date, dayCount, expectedDate) => {
  expect(addDaysToDate(date, dayCount)).toBe(expectedDate);
});

it('addMonthsToDate clamps to the end of a shorter month', () => {
  expect(addMonthsToDate('2027-01-31', 1)).toBe('2027-02-28');
});

describe('countDaysBetween', () => {
  it.each([
    ['Los Angeles', '2027-03-13', '2027-03-15'],
    ['Berlin', '2027-03-27', '2027-03-29'],
    ['Auckland', '2027-04-03', '2027-04-05'],
  ])('counts whole days across the daylight-saving change of %s', (_zone, start, end) => {
    expect(countDaysBetween(start, end)).toBe(2);
  });

  it('is negative when end is before start', () => {
    expect(countDaysBetween('2027-03-10', '2027-03-07')).toBe(-3);
  });
});

it.each([0, 23])('toLocalDate returns the date of the device zone at hour %i', (hour) => {
  expect(toLocalDate(new Date(2027, 2, 10, hour, 30))).toBe('2027-03-10');
});

it.each([
  ['2027-03-08', 1],
  ['2027-03-14', 7],
])('getWeekday(%s) is %i', (date, expectedWeekday) => {
  expect(getWeekday(date)).toBe(expectedWeekday);
});

it('listWeekdays starts at firstWeekday', () => {
  expect(listWeekdays(7)).toEqual([7, 1, 2, 3, 4, 5, 6]);
});

it.each([
  [1, '2027-03-08', '2027-03-14'],
  [6, '2027-03-13', '2027-03-19'],
  [7, '2027-03-14', '2027-03-20'],
])('getWeekRange of a Sunday with firstWeekday %i is %s to %s', (firstWeekday, start, end) => {
  expect(getWeekRange('2027-03-14', firstWeekday)).toEqual({ start, end });
});

it('getMonthRange includes a leap day', () => {
  expect(getMonthRange('2028-02-10')).toEqual({ start: '2028-02-01', end: '2028-02-29' });
});

it('listDates includes both bounds', () => {
  expect(listDates({ start: '2027-03-27', end: '2027-03-29' })).toEqual([
    '2027-03-27',
    '2027-03-28',
    '2027-03-29',
  ]);
});

it('the intersection of disjoint ranges has no dates', () => {
  const intersection = intersectRanges(getMonthRange('2027-01-01'), getMonthRange('2027-03-01'));

  expect(listDates(intersection)).toEqual([]);
});

it.each([
  ['2027-02-28', false],
  ['2027-03-01', true],
  ['2027-03-31', true],
  ['2027-04-01', false],
])('isDateInRange(%s, March) is %s', (date, expected) => {
  expect(isDateInRange(date, { start: '2027-03-01', end: '2027-03-31' })).toBe(expected);
});
