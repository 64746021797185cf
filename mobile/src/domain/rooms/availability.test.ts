import { buildEntity } from '../../../../dev/fixtures/testRecords';
import { listWeekdays } from '../time/localDate';
import { calculateAvailability, listRoomStatuses } from './availability';

const WEDNESDAY = 3;
const NOW = '2027-03-10T10:20';

function buildSlot(start, end, weekday = WEDNESDAY) {
  return { weekday, start, end };
}

const allWeekSlots = listWeekdays(1).map((weekday) => buildSlot('00:00', '23:59', weekday));

describe('calculateAvailability', () => {
  it.each([
    ['2027-03-10T08:59', false, '2027-03-10T09:00'],
    ['2027-03-10T09:00', true, '2027-03-10T14:00'],
    ['2027-03-10T13:59', true, '2027-03-10T14:00'],
    ['2027-03-10T14:00', false, '2027-03-17T09:00'],
    ['2027-03-27T12:00', false, '2027-03-31T09:00'],
  ])('at %s, a Wednesday 09:00-14:00 slot has isFree %s until %s', (now, isFree, changesAt) => {
    expect(calculateAvailability([buildSlot('09:00', '14:00')], now)).toEqual({
      isFree,
      changesAt,
    });
  });

  it.each([
    ['touches it', buildSlot('12:00', '15:00'), '2027-03-10T15:00'],
    ['overlaps it', buildSlot('11:00', '13:00'), '2027-03-10T13:00'],
    ['lies inside it', buildSlot('10:00', '11:00'), '2027-03-10T12:00'],
    ['follows a gap', buildSlot('12:05', '15:00'), '2027-03-10T12:00'],
  ])('finds the end of a 09:00-12:00 slot when another %s', (_, otherSlot, expectedEnd) => {
    expect(calculateAvailability([otherSlot, buildSlot('09:00', '12:00')], NOW).changesAt).toBe(
      expectedEnd,
    );
  });

  it('joins a Sunday slot that ends at 23:59 to a Monday slot that starts at 00:00', () => {
    const slots = [buildSlot('20:00', '23:59', 7), buildSlot('00:00', '02:00', 1)];

    expect(calculateAvailability(slots, '2027-03-14T23:59')).toEqual({
      isFree: true,
      changesAt: '2027-03-15T02:00',
    });
  });

  it('has no end when the slots cover the week', () => {
    expect(calculateAvailability(allWeekSlots, NOW)).toEqual({ isFree: true, changesAt: null });
  });

  it('ignores a slot of zero length', () => {
    expect(calculateAvailability([buildSlot('12:00', '12:00')], NOW)).toEqual({
      isFree: false,
      changesAt: null,
    });
  });
});

it('lists the longest free rooms first, and then the soonest free', () => {
  const rooms = Object.entries({
    never: [],
    tomorrow: [buildSlot('08:00', '09:00', 4)],
    noon: [buildSlot('12:00', '13:00')],
    short: [buildSlot('09:00', '11:00')],
    long: [buildSlot('09:00', '18:00')],
    always: allWeekSlots,
  }).map(([name, freeSlots]) => buildEntity('room', { name, freeSlots }));

  const names = listRoomStatuses(rooms, NOW).map(({ name }) => name);

  expect(names).toEqual(['always', 'long', 'short', 'noon', 'tomorrow', 'never']);
});
