import sumBy from 'lodash/sumBy';
import { buildRevisionInput } from '../../../../dev/fixtures/buildRevisionInput';
import { buildEntity } from '../../../../dev/fixtures/testRecords';
import { addDaysToDate, countDaysBetween } from '../time/localDate';
import { getDatePart } from '../time/localTime';
import { buildPlanChanges, buildRevisionPlan } from './buildRevisionPlan';

const TODAY = '2027-03-10';

function buildExam(daysLeft: number, weight: number, fields = {}) {
  return buildEntity('deadline', {
    dueAt: `${addDaysToDate(TODAY, daysLeft)}T09:00`,
    weight,
    ...fields,
  });
}

function buildEvent(startTime: string, endTime: string) {
  return buildEntity('calendarEvent', {
    startAt: `${TODAY}T${startTime}`,
    endAt: `${TODAY}T${endTime}`,
  });
}

function buildPlan(overrides: Parameters<typeof buildRevisionInput>[0]) {
  return buildRevisionPlan(buildRevisionInput(overrides));
}

function getDayOffset({ start }: { start: string }) {
  return countDaysBetween(TODAY, getDatePart(start));
}

describe('the amount of time', () => {
  it.each([
    [5, 60],
    [12, 72],
    [30, 180],
    [100, 600],
  ])('for weight %i is exactly %i minutes', (weight, expectedMinutes) => {
    const { blocks } = buildPlan({ deadlines: [buildExam(14, weight)] });

    expect(sumBy(blocks, 'minutes')).toBe(expectedMinutes);
  });

  it('fills 10 days of 60 minutes with 2 × 30 a day', () => {
    const { blocks } = buildPlan({ deadlines: [buildExam(10, 100)], dailyMinutes: 60 });

    expect(blocks.map(({ minutes }) => minutes)).toEqual(Array(20).fill(30));
  });

  it('is 300 placed and 300 left over for 600 minutes in 5 days of 60', () => {
    const { blocks, shortfalls } = buildPlan({ deadlines: [buildExam(5, 100)], dailyMinutes: 60 });

    expect(sumBy(blocks, 'minutes')).toBe(300);
    expect(shortfalls).toMatchObject([{ unplacedMinutes: 300 }]);
  });

  it('is allocated to the nearest exam first', () => {
    const deadlines = [buildExam(3, 20, { id: 'later' }), buildExam(2, 20, { id: 'sooner' })];

    expect(buildPlan({ deadlines, dailyMinutes: 60 }).shortfalls).toMatchObject([
      { deadline: { id: 'later' }, unplacedMinutes: 60 },
    ]);
  });

  it('fits for exams in 2 and 20 days with 120 minutes each and 60 a day', () => {
    const deadlines = [buildExam(20, 20, { id: 'later' }), buildExam(2, 20, { id: 'sooner' })];

    expect(buildPlan({ deadlines, dailyMinutes: 60 }).shortfalls).toEqual([]);
  });

  it('is packed when even shares would waste part of each daily limit', () => {
    const deadlines = [buildExam(3, 20, { id: 'first' }), buildExam(3, 10, { id: 'second' })];

    expect(buildPlan({ deadlines, dailyMinutes: 60 }).shortfalls).toEqual([]);
  });

  it.each([
    [false, 0],
    [true, 60],
  ])(
    'for an assignment with includesAssignments %s is %i',
    (includesAssignments, expectedMinutes) => {
      const { blocks } = buildPlan({
        deadlines: [buildExam(5, 10, { kind: 'assignment' })],
        includesAssignments,
      });

      expect(sumBy(blocks, 'minutes')).toBe(expectedMinutes);
    },
  );

  it('is 0 for a done exam', () => {
    expect(buildPlan({ deadlines: [buildExam(5, 10, { status: 'done' })] }).blocks).toEqual([]);
  });
});

describe('the choice of days', () => {
  it('spaces 180 minutes evenly over 30 days, up to the day before the exam', () => {
    const { blocks } = buildPlan({ deadlines: [buildExam(30, 30)] });

    expect(blocks.map(getDayOffset)).toEqual([4, 9, 14, 19, 24, 29]);
  });

  it('skips a day whose only gap is 20 minutes', () => {
    const { blocks } = buildPlan({
      events: [buildEvent('07:00', '12:00'), buildEvent('12:20', '22:00')],
    });

    expect(blocks.map(getDayOffset)).toEqual([1, 1, 2, 2]);
  });

  it('skips a rest day', () => {
    expect(buildPlan({ restWeekdays: [4] }).blocks.map(getDayOffset)).toEqual([0, 0, 2, 2]);
  });

  it('uses the hours before an exam that is today', () => {
    const { blocks } = buildPlan({ now: `${TODAY}T07:30`, deadlines: [buildExam(0, 10)] });

    expect(blocks.map(({ start }) => start)).toEqual([`${TODAY}T07:30`, `${TODAY}T08:10`]);
  });
});

describe('the first block of a day', () => {
  it.each([
    ['at 09:00 on a free day', [], '09:00'],
    ['after a break that follows an event', [buildEvent('08:30', '10:02')], '10:15'],
    [
      'without a break when the gap is tight',
      [buildEvent('09:00', '12:00'), buildEvent('12:40', '21:00')],
      '12:00',
    ],
    ['before 09:00 when the preferred hours are taken', [buildEvent('09:00', '22:00')], '08:00'],
    [
      'at 09:00 despite an all-day event',
      [buildEntity('calendarEvent', { isAllDay: true })],
      '09:00',
    ],
  ])('starts %s', (_description, events, expectedTime) => {
    expect(buildPlan({ events }).blocks[0].start).toBe(`${TODAY}T${expectedTime}`);
  });
});

describe('a rebuild', () => {
  it.each([
    ['counts a done block', { done: true, start: '2027-03-09T16:00' }, 90],
    ['counts a pinned block', { isPinned: true }, 90],
    ['counts a block in progress', { start: `${TODAY}T07:45` }, 90],
    ['spreads a missed block again', { start: '2027-03-09T16:00' }, 120],
    ['spreads a missed pinned block again', { isPinned: true, start: '2027-03-09T16:00' }, 120],
    ['rounds a remainder under 25 up to one block', { done: true, minutes: 110 }, 25],
  ])('%s', (_description, fields, expectedMinutes) => {
    const { blocks } = buildPlan({ blocks: [buildEntity('studyBlock', fields)] });

    expect(sumBy(blocks, 'minutes')).toBe(expectedMinutes);
  });

  it('changes only the stored blocks that are neither done nor pinned', () => {
    const blocks = [
      buildEntity('studyBlock', { id: 'done', done: true }),
      buildEntity('studyBlock', { id: 'pinned', isPinned: true }),
      buildEntity('studyBlock', { id: 'generated' }),
    ];

    const changes = buildPlanChanges(buildRevisionInput({ blocks }));

    expect(changes.filter(({ id }) => !id.startsWith('deadline_'))).toMatchObject([
      { operation: 'delete', id: 'generated' },
    ]);
  });

  it('gives the same ids on two devices that build on different days', () => {
    const deadlines = [buildExam(30, 30)];

    const firstPlan = buildPlan({ deadlines });
    const secondPlan = buildPlan({ deadlines, now: '2027-03-12T18:00' });

    expect(secondPlan.blocks.map(({ id }) => id)).toEqual(firstPlan.blocks.map(({ id }) => id));
  });

  it('does not reuse the id of a done block', () => {
    const { blocks } = buildPlan({
      blocks: [buildEntity('studyBlock', { id: 'deadline_2', done: true })],
    });

    expect(blocks.map(({ id }) => id)).toEqual(['deadline_1', 'deadline_3', 'deadline_4']);
  });
});
