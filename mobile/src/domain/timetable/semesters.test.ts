import { buildEntity } from '../../../../dev/fixtures/testRecords';
import { findActiveSemester, suggestNextSemesterRange, suggestSemesterRange } from './semesters';

it.each([
  ['2026-08-20', '2026-09-01', '2027-01-31'],
  ['2027-01-15', '2026-09-01', '2027-01-31'],
  ['2027-02-01', '2027-02-01', '2027-07-31'],
])('suggestSemesterRange on %s is %s to %s', (today, start, end) => {
  expect(suggestSemesterRange(today)).toEqual({ start, end });
});

it.each([
  ['2025-06-30', '2027-02-01', '2027-07-31'],
  ['2027-03-26', '2027-03-27', '2027-07-31'],
  ['2027-06-25', '2027-09-01', '2028-01-31'],
])(
  'suggestNextSemesterRange after a semester that ends on %s is %s to %s',
  (lastEnd, start, end) => {
    const semesters = [buildEntity('semester', { start: '2025-01-01', end: lastEnd })];

    expect(suggestNextSemesterRange(semesters, '2027-03-10')).toEqual({ start, end });
  },
);

it.each([
  ['2027-06-25', 'semester'],
  ['2027-08-01', 'autumn'],
  ['2028-02-01', undefined],
])('findActiveSemester on %s is %s', (date, expectedId) => {
  const autumn = buildEntity('semester', { id: 'autumn', start: '2027-09-01', end: '2028-01-31' });

  expect(findActiveSemester([autumn, buildEntity('semester')], date)?.id).toBe(expectedId);
});
