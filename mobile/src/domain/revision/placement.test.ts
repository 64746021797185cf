import { buildRevisionInput } from '../../../../dev/fixtures/buildRevisionInput';
import { buildEntity } from '../../../../dev/fixtures/testRecords';
import { toMinuteOfDay } from '../time/localTime';
import { moveToAdjacentTime, moveToDate, moveToTime, suggestStart } from './placement';

const deadline = buildEntity('deadline');
const block = { ...buildEntity('studyBlock', { start: '2027-03-10T16:00' }), deadline };
const input = buildRevisionInput({
  blocks: [
    block,
    buildEntity('studyBlock', { id: 'other', start: '2027-03-10T16:40', minutes: 50 }),
  ],
  classes: [
    buildEntity('class', { startTime: '09:00', endTime: '10:50' }),
    buildEntity('class', { weekdays: [4], startTime: '15:00', endTime: '16:30' }),
    buildEntity('class', { weekdays: [5], startTime: '07:00', endTime: '22:00' }),
  ],
});

it.each([
  ['13:08', { start: '2027-03-10T13:15' }],
  ['16:05', { start: '2027-03-10T16:00' }],
  ['10:48', { start: '2027-03-10T10:50' }],
  ['09:45', { conflict: 'busy' }],
  ['16:50', { conflict: 'otherBlock' }],
  ['22:10', { conflict: 'night' }],
  ['06:00', { conflict: 'night' }],
  ['07:15', { conflict: 'past' }],
])('moveToTime at %s gives %j', (time, expectedPlacement) => {
  expect(moveToTime(input, block, toMinuteOfDay(time))).toEqual(expectedPlacement);
});

it.each([
  ['2027-03-11', { start: '2027-03-11T16:30' }],
  ['2027-03-12', { conflict: 'noFreeTime' }],
  ['2027-03-13', { start: '2027-03-13T08:30' }],
  ['2027-03-14', { conflict: 'afterDeadline' }],
  ['2027-03-09', { conflict: 'past' }],
])('moveToDate on %s gives %j', (date, expectedPlacement) => {
  expect(moveToDate(input, block, date)).toEqual(expectedPlacement);
});

it.each([
  [-1, '2027-03-10T15:45'],
  [1, '2027-03-10T17:30'],
] as const)('moveToAdjacentTime in direction %i gives %s', (direction, expectedStart) => {
  expect(moveToAdjacentTime(input, block, direction)).toEqual({ start: expectedStart });
});

it('suggests the first free time in the preferred hours', () => {
  expect(suggestStart(input, deadline)).toBe('2027-03-10T11:00');
});
