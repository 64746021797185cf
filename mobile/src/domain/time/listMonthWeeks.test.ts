import { listMonthWeeks } from './listMonthWeeks';

it.each([
  ['2027-02-10', 1, 4],
  ['2027-02-10', 7, 5],
  ['2027-05-10', 1, 6],
])('the month of %s with firstWeekday %i has %i rows', (date, firstWeekday, expectedRowCount) => {
  expect(listMonthWeeks(date, firstWeekday)).toHaveLength(expectedRowCount);
});

it('returns null for the days of another month', () => {
  expect(listMonthWeeks('2027-05-10', 1)[0]).toEqual([
    ...Array(5).fill(null),
    '2027-05-01',
    '2027-05-02',
  ]);
});
