import { buildRevisionInput } from '../../../../dev/fixtures/buildRevisionInput';
import { buildEntity } from '../../../../dev/fixtures/testRecords';
import { fromMinuteOfDay } from '../time/localTime';
import { buildAgenda, calculateDraggedStart } from './agenda';

it('lists blocks, classes and the gaps from now on in time order', () => {
  const input = buildRevisionInput({
    blocks: [buildEntity('studyBlock')],
    classes: [buildEntity('class')],
  });

  const rows = buildAgenda(input, '2027-03-10');

  expect(rows.map(({ type, start }) => `${fromMinuteOfDay(start)} ${type}`)).toEqual([
    '08:00 gap',
    '10:00 class',
    '11:00 gap',
    '16:00 block',
    '16:30 gap',
  ]);
});

it.each([
  [0, 600],
  [-50, 525],
  [80, 735],
  [-100, 435],
  [150, 875],
])('converts a drag by %i points to start minute %i', (translationY, expectedMinute) => {
  const rows = [
    { start: 480, end: 600, height: 40 },
    { start: 600, end: 630, height: 60 },
    { start: 630, end: 870, height: 100 },
  ];

  expect(calculateDraggedStart(rows, 1, translationY)).toBe(expectedMinute);
});
