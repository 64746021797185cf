import { buildEntity } from '../../../../dev/fixtures/testRecords';
import { buildTestException, buildTestTimetable, MARCH } from '../../../test/testTimetable';
import { expandClassOccurrences } from './expandClassOccurrences';

const autumnSemester = buildEntity('semester', { start: '2026-09-01', end: '2027-01-31' });

function listOccurrenceDates(overrides, range = MARCH) {
  return expandClassOccurrences(buildTestTimetable(overrides), range)
    .map(({ date }) => date)
    .sort();
}

it('ends a Monday class on 25 January in a semester that ends on 31 January', () => {
  const dates = listOccurrenceDates(
    { semesters: [autumnSemester], classes: [buildEntity('class', { weekdays: [1] })] },
    { start: '2027-01-25', end: '2027-02-03' },
  );

  expect(dates).toEqual(['2027-01-25']);
});

it('includes the first and last date of the semester', () => {
  const semesters = [buildEntity('semester', { start: '2027-03-10', end: '2027-03-17' })];

  expect(listOccurrenceDates({ semesters })).toEqual(['2027-03-10', '2027-03-17']);
});

it('skips a holiday on 11 November', () => {
  const holidays = [buildEntity('holiday', { startDate: '2026-11-11', endDate: '2026-11-11' })];

  const dates = listOccurrenceDates(
    { semesters: [autumnSemester], holidays },
    { start: '2026-11-01', end: '2026-11-30' },
  );

  expect(dates).toEqual(['2026-11-04', '2026-11-18', '2026-11-25']);
});

it('limits a class to its own date range', () => {
  const classes = [buildEntity('class', { startDate: '2027-03-17', endDate: '2027-03-24' })];

  expect(listOccurrenceDates({ classes })).toEqual(['2027-03-17', '2027-03-24']);
});

it('returns an occurrence that is moved past the end of its semester', () => {
  const exceptions = [buildTestException('2027-01-27', { kind: 'moved', newDate: '2027-03-02' })];

  expect(listOccurrenceDates({ semesters: [autumnSemester], exceptions })).toEqual(['2027-03-02']);
});

it('keeps the duration when an exception has only newStart', () => {
  const exceptions = [buildTestException('2027-03-10', { kind: 'moved', newStart: '14:30' })];

  const occurrences = expandClassOccurrences(buildTestTimetable({ exceptions }), {
    start: '2027-03-10',
    end: '2027-03-10',
  });

  expect(occurrences).toMatchObject([{ startTime: '14:30', endTime: '15:30' }]);
});
