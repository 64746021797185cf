import { getPeriodRange, shiftDate } from './period';

describe('getPeriodRange', () => {
  it.each([
    ['day', '2027-03-10', '2027-03-10'],
    ['week', '2027-03-08', '2027-03-14'],
    ['month', '2027-03-01', '2027-03-31'],
    ['year', '2027-01-01', '2027-12-31'],
  ] as const)('returns the %s around the date', (view, start, end) => {
    expect(getPeriodRange(view, '2027-03-10', 1)).toEqual({ start, end });
  });

  it('starts a week on firstWeekday', () => {
    expect(getPeriodRange('week', '2027-03-10', 7).start).toBe('2027-03-07');
  });
});

describe('shiftDate', () => {
  it.each([
    ['day', '2027-03-28', 1, '2027-03-29'],
    ['week', '2027-01-04', -1, '2026-12-28'],
    ['month', '2027-01-31', 1, '2027-02-28'],
    ['year', '2028-02-29', -1, '2027-02-28'],
  ] as const)('moves the %s of %s by %i to %s', (view, date, offset, expected) => {
    expect(shiftDate(view, date, offset)).toBe(expected);
  });
});
