import { expandSlotGroups, groupFreeSlots } from './slotGroups';

const monday = { weekday: 1, start: '09:00', end: '12:00' };
const friday = { ...monday, weekday: 5 };
const mondayEvening = { weekday: 1, start: '18:00', end: '20:00' };
const groups = [
  { weekdays: [1, 5], startTime: '09:00', endTime: '12:00' },
  { weekdays: [1], startTime: '18:00', endTime: '20:00' },
];

it('groups slots by their times, earliest first', () => {
  expect(groupFreeSlots([mondayEvening, friday, monday])).toEqual(groups);
});

it('drops a duplicate slot', () => {
  expect(groupFreeSlots([monday, monday])).toMatchObject([{ weekdays: [1] }]);
});

it('expands a group into one slot for each weekday', () => {
  expect(expandSlotGroups(groups)).toEqual([monday, friday, mondayEvening]);
});
