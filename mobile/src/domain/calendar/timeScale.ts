import clamp from 'lodash/clamp';
import {
  fromMinuteOfDay,
  MINUTES_PER_HOUR,
  toMinuteOfDay,
  type LocalTime,
} from '../time/localTime';
import type { TimeRange } from '../time/timeRange';
import type { LaneAssignment } from './assignLanes';

/** The vertical axis of a time grid. `endHour` is exclusive and `hourHeight` is in points. */
export type TimeScale = { startHour: number; endHour: number; hourHeight: number };

export type Frame = { top: number; left: number; width: number; height: number };
export type VerticalSlop = { top: number; bottom: number };

type TimeScaleOptions = {
  viewportHeight: number;
  minHourHeight: number;
  /** Given when the grid shows today. It extends the end of the scale, never the start. */
  currentHour?: number;
};

const DEFAULT_START_HOUR = 8;
const DEFAULT_END_HOUR = 18;

export const SLOT_MINUTES = 30;

/** Covers the default hours and all of `ranges`, and fills at least `viewportHeight`. */
export function createTimeScale(
  ranges: TimeRange[],
  { viewportHeight, minHourHeight, currentHour = 0 }: TimeScaleOptions,
): TimeScale {
  const toHours = (time: LocalTime): number => toMinuteOfDay(time) / MINUTES_PER_HOUR;
  const startHours = ranges.map(({ startTime }) => Math.floor(toHours(startTime)));
  const endHours = ranges.map(({ endTime }) => Math.ceil(toHours(endTime)));
  const startHour = Math.min(DEFAULT_START_HOUR, ...startHours);
  const endHour = Math.max(DEFAULT_END_HOUR, currentHour + 1, ...endHours);
  const hourHeight = Math.max(minHourHeight, Math.floor(viewportHeight / (endHour - startHour)));
  return { startHour, endHour, hourHeight };
}

export function getDurationHeight({ hourHeight }: TimeScale, minutes: number): number {
  return (minutes * hourHeight) / MINUTES_PER_HOUR;
}

/** Returns the distance of `time` from the top of the scale, negative before `startHour`. */
export function getTimeOffset(scale: TimeScale, time: LocalTime): number {
  return getDurationHeight(scale, toMinuteOfDay(time) - scale.startHour * MINUTES_PER_HOUR);
}

/** Returns the start of the slot at `offset`, or of the nearest slot outside the scale. */
export function getSlotTime(
  { startHour, endHour, hourHeight }: TimeScale,
  offset: number,
): LocalTime {
  const minute = clamp(
    (startHour + offset / hourHeight) * MINUTES_PER_HOUR,
    startHour * MINUTES_PER_HOUR,
    endHour * MINUTES_PER_HOUR - 1,
  );
  return fromMinuteOfDay(Math.floor(minute / SLOT_MINUTES) * SLOT_MINUTES);
}

/** Returns the rectangle of an item within its day column. */
export function getBlockFrame(
  scale: TimeScale,
  { item, startMinute, endMinute, laneIndex, laneCount }: LaneAssignment<TimeRange>,
  columnWidth: number,
): Frame {
  const width = columnWidth / laneCount;
  return {
    top: getTimeOffset(scale, item.startTime),
    left: laneIndex * width,
    width,
    height: getDurationHeight(scale, endMinute - startMinute),
  };
}

/**
 * Returns how far the touch area of `frame` extends towards `minHeight`. It takes at most half of
 * the gap to one of `frames`, so that it covers neither that block nor its touch area.
 */
export function getBlockHitSlop(frame: Frame, frames: Frame[], minHeight: number): VerticalSlop {
  const missingHeight = Math.max(0, minHeight - frame.height);
  let maxTop = missingHeight;
  let maxBottom = missingHeight;
  for (const other of frames) {
    const isInOtherLane =
      other.left + other.width <= frame.left || frame.left + frame.width <= other.left;
    if (other === frame || isInOtherLane) continue;
    if (other.top < frame.top)
      maxTop = clamp((frame.top - other.top - other.height) / 2, 0, maxTop);
    else maxBottom = clamp((other.top - frame.top - frame.height) / 2, 0, maxBottom);
  }
  const top = Math.min(maxTop, Math.max(missingHeight / 2, missingHeight - maxBottom));
  return { top, bottom: Math.min(maxBottom, missingHeight - top) };
}
