import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import type { Room } from '../records/records';
import type { Interval } from '../revision/intervals';
import { DAYS_PER_WEEK, getWeekday, type Weekday } from '../time/localDate';
import {
  addMinutesToDateTime,
  END_OF_DAY,
  getDatePart,
  getTimePart,
  MINUTES_PER_DAY,
  toMinuteOfDay,
  type LocalDateTime,
  type LocalTime,
} from '../time/localTime';
import type { FreeSlot } from './slotGroups';

const MINUTES_PER_WEEK = DAYS_PER_WEEK * MINUTES_PER_DAY;

/** `changesAt` is when `isFree` next changes. It is null for a room that is always or never free. */
export type Availability = { isFree: boolean; changesAt: LocalDateTime | null };

export type RoomStatus = Room & Availability;

function toMinuteOfWeek(weekday: Weekday, time: LocalTime): number {
  return (weekday - 1) * MINUTES_PER_DAY + toMinuteOfDay(time);
}

/** Returns the slots of this week and the next that end after `now`, in minutes from `now`. */
function listUpcomingIntervals(freeSlots: FreeSlot[], now: LocalDateTime): Interval[] {
  const currentMinute = toMinuteOfWeek(getWeekday(getDatePart(now)), getTimePart(now));
  const intervals = freeSlots
    .filter(({ start, end }) => start < end)
    .flatMap(({ weekday, start, end }) =>
      [-currentMinute, MINUTES_PER_WEEK - currentMinute].map((offset) => ({
        start: offset + toMinuteOfWeek(weekday, start),
        end: offset + toMinuteOfWeek(weekday, end === END_OF_DAY ? '24:00' : end),
      })),
    );
  return sortBy(intervals, 'start').filter(({ end }) => end > 0);
}

/** Slots that touch or overlap count as one, and an end of 23:59 means midnight. */
export function calculateAvailability(freeSlots: FreeSlot[], now: LocalDateTime): Availability {
  const intervals = listUpcomingIntervals(freeSlots, now);
  const [nextInterval] = intervals;
  if (!nextInterval) return { isFree: false, changesAt: null };
  if (nextInterval.start > 0) {
    return { isFree: false, changesAt: addMinutesToDateTime(now, nextInterval.start) };
  }

  let freeMinutes = 0;
  for (const { start, end } of intervals) {
    if (start <= freeMinutes) freeMinutes = Math.max(freeMinutes, end);
  }
  const isAlwaysFree = freeMinutes >= MINUTES_PER_WEEK;
  return { isFree: true, changesAt: isAlwaysFree ? null : addMinutesToDateTime(now, freeMinutes) };
}

/** Lists the free rooms, longest free first, and then the others, soonest free first. */
export function listRoomStatuses(rooms: Room[], now: LocalDateTime): RoomStatus[] {
  const statuses = rooms.map((room) => ({
    ...room,
    ...calculateAvailability(room.freeSlots, now),
  }));
  const [freeRooms, otherRooms] = partition(statuses, 'isFree');
  // lodash orders null after every string, which here means "never changes".
  return [
    ...orderBy(freeRooms, ['changesAt', 'name'], ['desc', 'asc']),
    ...orderBy(otherRooms, ['changesAt', 'name']),
  ];
}
