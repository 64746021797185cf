import { buildRevisionInput } from '../../../../dev/fixtures/buildRevisionInput';
import { buildEntity } from '../../../../dev/fixtures/testRecords';
import { buildRevisionPlan } from './buildRevisionPlan';
import { summarizePlan } from './planStatus';

/** 40 minutes at 09:00 on 10, 11 and 12 March. */
const { blocks } = buildRevisionPlan(buildRevisionInput());

it('is complete while every minute is done or pending', () => {
  expect(summarizePlan(buildRevisionInput({ blocks, now: '2027-03-10T09:20' })).status).toBe(
    'complete',
  );
});

it.each([
  ['a block is missed', { now: '2027-03-10T09:40' }],
  ['a class is added over a block', { classes: [buildEntity('class', { startTime: '09:00' })] }],
  [
    'an exam is added',
    { deadlines: [buildEntity('deadline'), buildEntity('deadline', { id: 'second' })] },
  ],
  [
    'the exam moves earlier',
    { deadlines: [buildEntity('deadline', { dueAt: '2027-03-12T14:00' })] },
  ],
  ['the weight is lowered', { deadlines: [buildEntity('deadline', { weight: 10 })] }],
  ['the exam is finished', { deadlines: [buildEntity('deadline', { status: 'done' })] }],
  ['a planned day becomes a rest day', { restWeekdays: [4] }],
])('is outdated when %s', (_description, overrides) => {
  expect(summarizePlan(buildRevisionInput({ blocks, ...overrides })).status).toBe('outdated');
});

it('is incomplete when a rebuild would place no more time', () => {
  const input = buildRevisionInput({ dailyMinutes: 30 });

  const summary = summarizePlan({ ...input, blocks: buildRevisionPlan(input).blocks });

  expect(summary).toMatchObject({ status: 'incomplete', progressList: [{ unplacedMinutes: 30 }] });
});
