import { buildEntity } from '../../../../dev/fixtures/testRecords';
import { buildTestException, buildTestTimetable } from '../../../test/testTimetable';
import { buildSchedule, findNextClass, isInProgress } from './schedule';

const day = { start: '2027-03-10', end: '2027-03-10' };

it('sorts classes and events by start time', () => {
  const events = [buildEntity('calendarEvent', { startAt: '2027-03-10T07:00' })];

  const schedule = buildSchedule(buildTestTimetable({ events }), day);

  expect(schedule.map(({ source }) => source.type)).toEqual(['event', 'class']);
});

it.each([
  [false, 0],
  [true, 1],
])(
  'with includesCancelled %s, returns %i cancelled classes',
  (includesCancelled, expectedCount) => {
    const timetable = buildTestTimetable({ exceptions: [buildTestException('2027-03-10')] });

    expect(buildSchedule(timetable, day, { includesCancelled })).toHaveLength(expectedCount);
  },
);

it.each([
  ['09:59', false],
  ['10:00', true],
  ['11:00', false],
])('isInProgress of a 10:00-11:00 class at %s is %s', (time, expected) => {
  const [item] = buildSchedule(buildTestTimetable(), day);

  expect(isInProgress(item, `2027-03-10T${time}`)).toBe(expected);
});

it('findNextClass returns the first class after a holiday', () => {
  const timetable = buildTestTimetable({
    semesters: [buildEntity('semester', { start: '2026-09-01', end: '2027-01-31' })],
    classes: [buildEntity('class', { weekdays: [1, 2, 3, 4, 5] })],
    holidays: [buildEntity('holiday', { startDate: '2026-10-26', endDate: '2026-10-30' })],
  });
  const schedule = buildSchedule(timetable, { start: '2026-10-23', end: '2026-11-30' });

  expect(findNextClass(schedule, 'subject', '2026-10-23').date).toBe('2026-11-02');
});
