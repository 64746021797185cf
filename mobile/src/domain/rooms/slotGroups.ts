import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { FIELD_LIMITS } from '../records/fieldRules.generated';
import type { Room } from '../records/records';
import { DAYS_PER_WEEK, type Weekday } from '../time/localDate';
import { isValidTimeRange, type TimeRange } from '../time/timeRange';

export type FreeSlot = Room['freeSlots'][number];

/** The form in which free slots are edited: one time range on several weekdays. */
export type SlotGroup = TimeRange & { weekdays: Weekday[] };

export const MAX_SLOT_GROUPS = Math.floor(FIELD_LIMITS.room.freeSlots.maxItems / DAYS_PER_WEEK);

export const DEFAULT_SLOT_GROUP: SlotGroup = {
  weekdays: [1, 2, 3, 4, 5],
  startTime: '09:00',
  endTime: '17:00',
};

export function isValidSlotGroup(group: SlotGroup): boolean {
  return group.weekdays.length > 0 && isValidTimeRange(group);
}

/** Groups the slots that have the same times, earliest first. */
export function groupFreeSlots(freeSlots: FreeSlot[]): SlotGroup[] {
  const groups: SlotGroup[] = [];
  for (const { weekday, start, end } of sortBy(freeSlots, ['start', 'end', 'weekday'])) {
    const group = groups.find(({ startTime, endTime }) => startTime === start && endTime === end);
    if (group) group.weekdays = union(group.weekdays, [weekday]);
    else groups.push({ weekdays: [weekday], startTime: start, endTime: end });
  }
  return groups;
}

export function expandSlotGroups(groups: SlotGroup[]): FreeSlot[] {
  return groups.flatMap(({ weekdays, startTime, endTime }) =>
    weekdays.map((weekday) => ({ weekday, start: startTime, end: endTime })),
  );
}
