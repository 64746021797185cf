import fc from 'fast-check';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { buildRevisionInput } from '../../../../dev/fixtures/buildRevisionInput';
import { buildEntity } from '../../../../dev/fixtures/testRecords';
import { addDaysToDate, getWeekday, listDates } from '../time/localDate';
import { fromMinuteOfDay, getDatePart, getTimePart, toMinuteOfDay } from '../time/localTime';
import { createTimeRange, getDurationMinutes } from '../time/timeRange';
import { buildRevisionPlan } from './buildRevisionPlan';
import { summarizePlan } from './planStatus';

const TODAY = '2027-03-10';
const WEEKDAYS = range(1, 8);

const timeArbitrary = fc.noBias(fc.integer({ min: 5 * 60, max: 23 * 60 })).map(fromMinuteOfDay);
const dateTimeArbitrary = fc
  .tuple(fc.nat(10), timeArbitrary)
  .map(([dayOffset, time]) => `${addDaysToDate(TODAY, dayOffset)}T${time}`);

const classArbitrary = fc
  .tuple(fc.subarray(WEEKDAYS), timeArbitrary, fc.integer({ min: 20, max: 400 }))
  .map(([weekdays, startTime, minutes]) =>
    buildEntity('class', { weekdays, ...createTimeRange(startTime, minutes) }),
  );

const examsArbitrary = fc
  .array(
    fc.record({
      dueAt: dateTimeArbitrary,
      weight: fc.nat(100),
      durationMinutes: fc.integer({ min: 15, max: 180 }),
    }),
    { minLength: 1, maxLength: 5 },
  )
  .map((exams) =>
    exams.map((fields, index) => buildEntity('deadline', { ...fields, id: `exam${index}` })),
  );

const doneBlockArbitrary = dateTimeArbitrary.map((start) =>
  buildEntity('studyBlock', { deadlineId: 'exam0', start, done: true }),
);

const inputArbitrary = fc
  .record({
    now: timeArbitrary.map((time) => `${TODAY}T${time}`),
    deadlines: examsArbitrary,
    classes: fc.array(classArbitrary, { maxLength: 12 }),
    blocks: fc.array(doneBlockArbitrary, { maxLength: 3 }),
    dailyMinutes: fc.integer({ min: 25, max: 360 }),
    restWeekdays: fc.subarray(WEEKDAYS, { maxLength: 3 }),
  })
  .map(buildRevisionInput);

function checkEveryPlan(checkPlan) {
  fc.assert(
    fc.property(inputArbitrary, (input) => checkPlan(buildRevisionPlan(input), input)),
    { seed: 20270310, numRuns: 100 },
  );
}

function toSpan({ start, minutes }) {
  const startMinute = toMinuteOfDay(getTimePart(start));
  return { date: getDatePart(start), startMinute, endMinute: startMinute + minutes };
}

function listBusySpans({ schedule, deadlines }) {
  return [
    ...schedule.map((item) => ({
      start: `${item.date}T${item.startTime}`,
      minutes: getDurationMinutes(item),
    })),
    ...deadlines.map(({ dueAt, durationMinutes }) => ({ start: dueAt, minutes: durationMinutes })),
  ].map(toSpan);
}

function hasOverlap(span, otherSpans, marginMinutes = 0) {
  return otherSpans.some(
    ({ date, startMinute, endMinute }) =>
      date === span.date &&
      span.startMinute < endMinute + marginMinutes &&
      startMinute < span.endMinute + marginMinutes,
  );
}

function isBeforeDeadline({ date, endMinute }, { dueAt }) {
  return date === TODAY
    ? `${date}T${fromMinuteOfDay(endMinute)}` <= dueAt
    : date < getDatePart(dueAt);
}

function calculateSpareMinutes(date, plan, { blocks, settings }) {
  const dailyLimit = settings.restWeekdays.includes(getWeekday(date)) ? 0 : settings.dailyMinutes;
  return (
    dailyLimit -
    sumBy(
      [...blocks, ...plan.blocks].filter(({ start }) => start.startsWith(date)),
      'minutes',
    )
  );
}

it('never overlaps a class or an exam', () => {
  checkEveryPlan(({ blocks }, input) => {
    const busySpans = listBusySpans(input);
    expect(blocks.filter((block) => hasOverlap(toSpan(block), busySpans))).toEqual([]);
  });
});

it('never uses 22:00–07:00', () => {
  checkEveryPlan(({ blocks }) => {
    expect(
      blocks.map(toSpan).filter((span) => span.startMinute < 7 * 60 || span.endMinute > 22 * 60),
    ).toEqual([]);
  });
});

it('makes every block 25–50 minutes long', () => {
  checkEveryPlan(({ blocks }) => {
    expect(blocks.filter(({ minutes }) => minutes < 25 || minutes > 50)).toEqual([]);
  });
});

it('starts every block on a 5-minute step', () => {
  checkEveryPlan(({ blocks }) => {
    expect(blocks.filter((block) => toSpan(block).startMinute % 5 !== 0)).toEqual([]);
  });
});

it('keeps 10 minutes between blocks', () => {
  checkEveryPlan(({ blocks }, input) => {
    const spans = [...blocks, ...input.blocks].map(toSpan);
    expect(
      blocks.filter((block, index) => hasOverlap(toSpan(block), spans.slice(index + 1), 10)),
    ).toEqual([]);
  });
});

it('stays within the daily limit, which is 0 on a rest day', () => {
  checkEveryPlan((plan, input) => {
    expect(
      plan.blocks.filter(({ start }) => calculateSpareMinutes(getDatePart(start), plan, input) < 0),
    ).toEqual([]);
  });
});

it('puts every block between now and its exam', () => {
  checkEveryPlan(({ blocks }, { now, deadlines }) => {
    const invalidBlocks = blocks.filter((block) => {
      const exam = deadlines.find(({ id }) => id === block.deadlineId);
      return block.start < now || !isBeforeDeadline(toSpan(block), exam);
    });
    expect(invalidBlocks).toEqual([]);
  });
});

it('reports no leftover time while a block of it would still fit', () => {
  checkEveryPlan((plan, input) => {
    const busySpans = listBusySpans(input);
    const blockSpans = [...plan.blocks, ...input.blocks].map(toSpan);

    const usableSpans = plan.shortfalls.flatMap(({ deadline }) =>
      listDates({ start: TODAY, end: getDatePart(deadline.dueAt) })
        .filter((date) => calculateSpareMinutes(date, plan, input) >= 25)
        .flatMap((date) =>
          range(7 * 60, 22 * 60 - 20, 5).map((minute) => `${date}T${fromMinuteOfDay(minute)}`),
        )
        .filter((start) => start >= input.now)
        .map((start) => toSpan({ start, minutes: 25 }))
        .filter(
          (span) =>
            isBeforeDeadline(span, deadline) &&
            !hasOverlap(span, busySpans) &&
            !hasOverlap(span, blockSpans, 10),
        ),
    );

    expect(usableSpans).toEqual([]);
  });
});

it('gives the same plan whatever the order of the deadlines', () => {
  checkEveryPlan((plan, input) => {
    expect(buildRevisionPlan({ ...input, deadlines: [...input.deadlines].reverse() })).toEqual(
      plan,
    );
  });
});

it('is not outdated once it is stored', () => {
  checkEveryPlan(({ blocks }, input) => {
    expect(summarizePlan({ ...input, blocks: [...input.blocks, ...blocks] }).status).not.toBe(
      'outdated',
    );
  });
});
