import { buildEntity } from '../../../../dev/fixtures/testRecords';
import { buildTestTimetable } from '../../../test/testTimetable';
import { getDayOfMonth } from '../time/localDate';
import type { Timetable } from '../timetable/timetable';
import {
  buildCalendarDays,
  countItems,
  findSchoolDayRotation,
  listHolidaySpans,
  trimEmptyWeekend,
  type CalendarRecords,
} from './calendarDays';

const week = { start: '2027-03-08', end: '2027-03-14' };
const wednesday = { start: '2027-03-10', end: '2027-03-10' };

function buildTimetable(overrides?: Partial<Timetable>): Timetable {
  return buildTestTimetable({ classes: [], ...overrides });
}

function buildDays(records: Partial<CalendarRecords>, range = week) {
  return buildCalendarDays(
    { timetable: buildTimetable(), deadlines: [], studyBlocks: [], ...records },
    range,
  );
}

const cancelledTimetable = buildTimetable({
  classes: [buildEntity('class')],
  exceptions: [buildEntity('classException')],
});

describe('buildCalendarDays', () => {
  it('orders items by start time, after those without a time', () => {
    const deadline = buildEntity('deadline', {
      kind: 'assignment',
      dueAt: '2027-03-10T23:59',
      hasDueTime: false,
    });
    const studyBlock = { ...buildEntity('studyBlock', { start: '2027-03-10T12:00' }), deadline };
    const timetable = buildTimetable({
      classes: [buildEntity('class')],
      events: [buildEntity('calendarEvent')],
    });

    const [day] = buildDays(
      { timetable, deadlines: [deadline], studyBlocks: [studyBlock] },
      wednesday,
    );

    expect(day.items.map(({ kind }) => kind)).toEqual([
      'assignment',
      'class',
      'studyBlock',
      'event',
    ]);
  });

  it('keeps a cancelled class', () => {
    const [day] = buildDays({ timetable: cancelledTimetable }, wednesday);

    expect(day.items).toMatchObject([{ kind: 'class', status: 'cancelled' }]);
  });

  it('treats an event with a subject as a class', () => {
    const events = [buildEntity('calendarEvent', { subjectId: 'subject' })];

    const [day] = buildDays({ timetable: buildTimetable({ events }) }, wednesday);

    expect(day.items[0].kind).toBe('class');
  });

  it.each([
    [{ kind: 'exam', durationMinutes: 90 }, '10:30'],
    [{ kind: 'exam', durationMinutes: null }, '10:00'],
    [{ kind: 'exam', hasDueTime: false }, undefined],
    [{ kind: 'assignment' }, undefined],
  ] as const)('gives a 09:00 deadline with %j the endTime %s', (fields, expected) => {
    const deadlines = [buildEntity('deadline', { ...fields, dueAt: '2027-03-10T09:00' })];

    const [day] = buildDays({ deadlines }, wednesday);

    expect(day.items[0].endTime).toBe(expected);
  });
});

describe('countItems', () => {
  it('counts each kind', () => {
    const timetable = buildTimetable({ classes: [buildEntity('class', { weekdays: [1, 3] })] });

    const counts = countItems(buildDays({ timetable, deadlines: [buildEntity('deadline')] }));

    expect(counts).toMatchObject({ total: 3, class: 2, exam: 1 });
  });

  it('excludes cancelled classes', () => {
    expect(countItems(buildDays({ timetable: cancelledTimetable })).total).toBe(0);
  });
});

describe('trimEmptyWeekend', () => {
  function listVisibleDays({ dueDate = '2027-03-10', today = '2027-03-10', range = week }) {
    const days = buildDays(
      { deadlines: [buildEntity('deadline', { dueAt: `${dueDate}T09:00` })] },
      range,
    );
    return trimEmptyWeekend(days, today).map(({ date }) => getDayOfMonth(date));
  }

  it('drops an empty weekend', () => {
    expect(listVisibleDays({})).toEqual([8, 9, 10, 11, 12]);
  });

  it('keeps a Saturday that has an item', () => {
    expect(listVisibleDays({ dueDate: '2027-03-13' })).toEqual([8, 9, 10, 11, 12, 13]);
  });

  it('keeps an empty Saturday before a Sunday that has an item', () => {
    expect(listVisibleDays({ dueDate: '2027-03-14' })).toHaveLength(7);
  });

  it('keeps today', () => {
    expect(listVisibleDays({ today: '2027-03-13' })).toContain(13);
  });

  it('drops both ends of a week that starts on Sunday', () => {
    const range = { start: '2027-03-07', end: '2027-03-13' };

    expect(listVisibleDays({ range })).toEqual([8, 9, 10, 11, 12]);
  });
});

describe('listHolidaySpans', () => {
  it('joins the days of one holiday', () => {
    const holiday = buildEntity('holiday', { startDate: '2027-03-10', endDate: '2027-03-12' });

    const spans = listHolidaySpans(
      buildDays({ timetable: buildTimetable({ holidays: [holiday] }) }),
    );

    expect(spans).toEqual([
      { startDate: '2027-03-08', dayCount: 2 },
      { startDate: '2027-03-10', dayCount: 3, holiday },
      { startDate: '2027-03-13', dayCount: 2 },
    ]);
  });
});

describe('findSchoolDayRotation', () => {
  const classes = [buildEntity('class', { rotation: 'A' })];

  it('ignores a leading Sunday, which belongs to the previous rotation week', () => {
    const timetable = buildTimetable({ classes });
    const days = buildDays({ timetable }, { start: '2027-03-07', end: '2027-03-13' });

    expect(findSchoolDayRotation(timetable, days)).toBe('A');
  });

  it('returns null for a week of holiday', () => {
    const holidays = [buildEntity('holiday', { startDate: '2027-03-08', endDate: '2027-03-12' })];
    const timetable = buildTimetable({ classes, holidays });

    expect(findSchoolDayRotation(timetable, buildDays({ timetable }))).toBeNull();
  });
});
