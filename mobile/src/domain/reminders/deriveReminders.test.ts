import merge from 'lodash/merge';
import { buildEntity } from '../../../../dev/fixtures/testRecords';
import { buildTestException, buildTestTimetable } from '../../../test/testTimetable';
import { buildSchedule } from '../timetable/schedule';
import type { Timetable } from '../timetable/timetable';
import { deriveReminders, type ReminderSources } from './deriveReminders';
import { selectActiveReminders, selectUpcomingReminders } from './reminders';
import { DEFAULT_REMINDER_SETTINGS } from './reminderSettings';

const deadline = buildEntity('deadline');
const studyBlock = { ...buildEntity('studyBlock'), deadline };

function buildTestSchedule(overrides?: Partial<Timetable>) {
  return buildSchedule(buildTestTimetable(overrides), { start: '2027-03-10', end: '2027-03-17' });
}

function buildEventSchedule(fields: object) {
  return buildTestSchedule({ classes: [], events: [buildEntity('calendarEvent', fields)] });
}

function deriveTestReminders(sources: Partial<ReminderSources>, settings?: object) {
  return deriveReminders(
    {
      today: '2027-03-10',
      schedule: [],
      deadlines: [],
      studyBlocks: [],
      hasMoodToday: false,
      ...sources,
    },
    merge({}, DEFAULT_REMINDER_SETTINGS, settings),
  );
}

function listTriggers(sources: Partial<ReminderSources>, settings?: object) {
  return deriveTestReminders(sources, settings).map(({ triggerAt }) => triggerAt);
}

describe('classes', () => {
  it('triggers leadMinutes before each occurrence', () => {
    const triggers = listTriggers(
      { schedule: buildTestSchedule() },
      { class: { leadMinutes: 15 } },
    );

    expect(triggers).toEqual(['2027-03-10T09:45', '2027-03-17T09:45']);
  });

  it("omits a cancelled occurrence and keeps the next week's", () => {
    const schedule = buildTestSchedule({ exceptions: [buildTestException('2027-03-10')] });

    expect(listTriggers({ schedule })).toEqual(['2027-03-17T09:50']);
  });

  it('uses the time and room of a moved occurrence', () => {
    const exception = buildTestException('2027-03-10', {
      kind: 'moved',
      newStart: '14:00',
      newRoom: 'B14',
    });

    const [reminder] = deriveTestReminders({
      schedule: buildTestSchedule({ exceptions: [exception] }),
    });

    expect(reminder).toMatchObject({ triggerAt: '2027-03-10T13:50', item: { location: 'B14' } });
  });

  it.each([
    ['the same room', '', false],
    ['another room', 'Lab 2', true],
  ])(
    'for the second half of a double lesson in %s (%j), has a reminder: %s',
    (_, room, expected) => {
      const secondHalf = buildEntity('class', {
        id: 'second',
        startTime: '11:00',
        endTime: '12:00',
        room,
      });
      const schedule = buildTestSchedule({ classes: [buildEntity('class'), secondHalf] });

      expect(listTriggers({ schedule }).includes('2027-03-10T10:50')).toBe(expected);
    },
  );
});

describe('events', () => {
  it.each([
    ['without a subject', {}, ['2027-03-10T15:30']],
    ['with a subject, as a class', { subjectId: 'subject' }, ['2027-03-10T15:50']],
    ['that lasts all day', { isAllDay: true }, []],
    ['that crosses midnight', { endAt: '2027-03-11T02:00' }, ['2027-03-10T15:30']],
  ])('derives the triggers of an event %s', (_, fields, expectedTriggers) => {
    expect(listTriggers({ schedule: buildEventSchedule(fields) })).toEqual(expectedTriggers);
  });

  it.each([
    ['2027-03-11T23:30', '2027-03-11T22:00'],
    ['2027-03-11T04:00', '2027-03-10T22:00'],
    ['2027-03-11T06:00', '2027-03-10T22:00'],
    ['2027-03-11T06:15', '2027-03-11T06:00'],
  ])('moves the trigger for %s out of the quiet hours, to %s', (startAt, expectedTrigger) => {
    const schedule = buildEventSchedule({ startAt, endAt: '2027-03-11T23:45' });

    expect(listTriggers({ schedule })).toEqual([expectedTrigger]);
  });
});

describe('deadlines', () => {
  it.each([
    ['2027-03-13T09:00', true, '2027-03-13T07:30'],
    ['2027-03-13T23:59', false, '2027-03-13T07:30'],
    ['2027-03-13T08:00', true, '2027-03-13T07:00'],
    ['2027-03-13T00:30', true, '2027-03-12T22:00'],
  ])('due %s (hasDueTime %s) triggers the day before and at %s', (dueAt, hasDueTime, expected) => {
    const deadlines = [{ ...deadline, dueAt, hasDueTime }];

    expect(listTriggers({ deadlines })).toEqual(['2027-03-12T17:00', expected]);
  });

  it('keeps the wall-clock time across a daylight-saving change', () => {
    const deadlines = [{ ...deadline, dueAt: '2027-03-30T09:00' }];

    expect(listTriggers({ deadlines }, { deadline: { leadDays: 7 } })[0]).toBe('2027-03-23T17:00');
  });

  it('triggers once when repeatsOnDueDate is false', () => {
    const triggers = listTriggers(
      { deadlines: [deadline] },
      { deadline: { repeatsOnDueDate: false } },
    );

    expect(triggers).toEqual(['2027-03-12T17:00']);
  });

  it('triggers once when both triggers coincide', () => {
    const deadlines = [{ ...deadline, dueAt: '2027-03-13T00:30' }];

    expect(listTriggers({ deadlines }, { deadline: { time: '22:00' } })).toEqual([
      '2027-03-12T22:00',
    ]);
  });

  it('omits a done deadline', () => {
    expect(listTriggers({ deadlines: [{ ...deadline, status: 'done' }] })).toEqual([]);
  });
});

describe('study blocks', () => {
  it.each([
    ['an open block', {}, ['2027-03-10T15:55']],
    ['a done block', { done: true }, []],
    ['a block of a done deadline', { deadline: buildEntity('deadline', { status: 'done' }) }, []],
  ])('derives the triggers of %s', (_, fields, expectedTriggers) => {
    expect(listTriggers({ studyBlocks: [{ ...studyBlock, ...fields }] })).toEqual(expectedTriggers);
  });
});

describe('check-in', () => {
  const settings = { checkIn: { isEnabled: true } };

  it('triggers on seven evenings', () => {
    expect(listTriggers({}, settings)).toHaveLength(7);
  });

  it('skips today once a mood is logged', () => {
    expect(listTriggers({ hasMoodToday: true }, settings)[0]).toBe('2027-03-11T20:30');
  });
});

it.each([
  ['class', { schedule: buildTestSchedule() }],
  ['event', { schedule: buildEventSchedule({}) }],
  ['deadline', { deadlines: [deadline] }],
  ['studyBlock', { studyBlocks: [studyBlock] }],
])('derives nothing for the disabled kind %s', (kind, sources) => {
  expect(listTriggers(sources, { [kind]: { isEnabled: false } })).toEqual([]);
});

it('selects the future reminders of all kinds in order of triggerAt', () => {
  const reminders = deriveTestReminders({
    schedule: buildTestSchedule(),
    deadlines: [deadline],
    studyBlocks: [studyBlock],
  });

  const types = selectUpcomingReminders(reminders, '2027-03-10T09:50').map(({ item }) => item.type);

  expect(types).toEqual(['studyBlock', 'exam', 'exam', 'class']);
});

it.each([
  ['2027-03-12T16:59', 0],
  ['2027-03-12T17:00', 1],
  ['2027-03-13T07:30', 1],
  ['2027-03-13T09:00', 0],
])('at %s a deadline has %i active reminders', (now, expectedCount) => {
  const reminders = deriveTestReminders({ deadlines: [deadline] });

  expect(selectActiveReminders(reminders, now)).toHaveLength(expectedCount);
});
