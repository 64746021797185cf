import { buildEntity } from '../../../../dev/fixtures/testRecords';
import { findNextBlock } from './studyBlocks';

const blocks = [
  buildEntity('studyBlock', { id: 'done', start: '2027-03-10T08:00', done: true }),
  buildEntity('studyBlock', { id: 'morning', start: '2027-03-10T09:00' }),
  buildEntity('studyBlock', { id: 'afternoon', start: '2027-03-10T16:00' }),
  buildEntity('studyBlock', { id: 'friday', start: '2027-03-12T09:00' }),
];

it.each([
  ['2027-03-10T07:00', 'morning'],
  ['2027-03-10T12:00', 'afternoon'],
  ['2027-03-10T20:00', 'morning'],
  ['2027-03-11T07:00', 'friday'],
  ['2027-03-13T07:00', undefined],
])('findNextBlock at %s returns %s', (now, expectedId) => {
  expect(findNextBlock(blocks, now)?.id).toBe(expectedId);
});
