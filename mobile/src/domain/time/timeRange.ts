import { fromMinuteOfDay, MINUTES_PER_DAY, toMinuteOfDay, type LocalTime } from './localTime';

/** A span within one day. The start is inclusive and the end exclusive. */
export type TimeRange = { startTime: LocalTime; endTime: LocalTime };

export function isValidTimeRange({ startTime, endTime }: TimeRange): boolean {
  return startTime < endTime;
}

export function getDurationMinutes({ startTime, endTime }: TimeRange): number {
  return toMinuteOfDay(endTime) - toMinuteOfDay(startTime);
}

/** The end is cut at 23:59. */
export function createTimeRange(startTime: LocalTime, durationMinutes: number): TimeRange {
  const endMinute = Math.min(toMinuteOfDay(startTime) + durationMinutes, MINUTES_PER_DAY - 1);
  return { startTime, endTime: fromMinuteOfDay(endMinute) };
}

/** Keeps the duration of a valid range, and the end of an invalid one. */
export function moveTimeRange(range: TimeRange, startTime: LocalTime): TimeRange {
  return isValidTimeRange(range)
    ? createTimeRange(startTime, getDurationMinutes(range))
    : { startTime, endTime: range.endTime };
}

export function doTimeRangesOverlap(first: TimeRange, second: TimeRange): boolean {
  return first.startTime < second.endTime && second.startTime < first.endTime;
}
