import clamp from 'lodash/clamp';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import type { Deadline, StudyBlock } from '../records/records';
import { combineDateTime, fromMinuteOfDay } from '../time/localTime';
import { calculateCapacity, findBestStart, reserveInterval, type PlanDay } from './planDays';
import {
  DEFAULT_BLOCK_MINUTES,
  MAX_BLOCK_MINUTES,
  MIN_BLOCK_MINUTES,
  STEP_MINUTES,
} from './studyBlocks';

/** The least time that can be divided into two blocks. */
const MIN_DIVISIBLE_MINUTES = 2 * MIN_BLOCK_MINUTES;

export type BlockSlot = Pick<StudyBlock, 'start' | 'minutes'>;

/** `even` spreads the time over the days. `compact` fills one day after another. */
export type Distribution = 'even' | 'compact';

type Allocation = { deadline: Deadline; slots: BlockSlot[]; remainingMinutes: number };

function divideInSteps(minutes: number, partCount: number): number {
  if (partCount <= 1) return minutes;
  return Math.floor(minutes / partCount / STEP_MINUTES) * STEP_MINUTES;
}

/** Shortens a block that would leave a remainder too short for a block of its own. */
function avoidShortRemainder(blockMinutes: number, remainingMinutes: number): number {
  if (blockMinutes === remainingMinutes) return blockMinutes;
  return Math.min(blockMinutes, remainingMinutes - MIN_BLOCK_MINUTES);
}

/** Adds blocks of up to `shareMinutes` in total to `day`. */
function fillDay(allocation: Allocation, day: PlanDay, shareMinutes: number): void {
  const { deadline } = allocation;
  let dayMinutes = Math.min(shareMinutes, day.availableMinutes);

  while (dayMinutes >= MIN_BLOCK_MINUTES) {
    const evenMinutes = divideInSteps(dayMinutes, Math.ceil(dayMinutes / MAX_BLOCK_MINUTES));
    const minutes = avoidShortRemainder(
      Math.min(evenMinutes, calculateCapacity(day, deadline)),
      allocation.remainingMinutes,
    );
    const start = findBestStart(day, deadline, minutes);
    if (minutes < MIN_BLOCK_MINUTES || start === undefined) return;

    reserveInterval(day, { start, end: start + minutes });
    allocation.slots.push({ start: combineDateTime(day.date, fromMinuteOfDay(start)), minutes });
    allocation.remainingMinutes -= minutes;
    dayMinutes -= minutes;
  }
}

/** Gives equal shares to evenly spaced days that end with the last of `days`. */
function fillDaysEvenly(allocation: Allocation, days: PlanDay[]): void {
  const blockCount = Math.floor(allocation.remainingMinutes / DEFAULT_BLOCK_MINUTES);
  const dayCount = clamp(blockCount, 1, days.length);
  const spacedDays = range(1, dayCount + 1).flatMap(
    (ordinal) => days[Math.ceil((ordinal * days.length) / dayCount) - 1] ?? [],
  );
  // The tightest days come first, so that the others absorb what those cannot hold.
  sortBy(spacedDays, (day) => calculateCapacity(day, allocation.deadline)).forEach((day, index) =>
    fillDay(allocation, day, divideInSteps(allocation.remainingMinutes, dayCount - index)),
  );
}

/** Reserves blocks in `days` until they cover `minutes` or no further block fits. */
export function allocateBlocks(
  deadline: Deadline,
  minutes: number,
  days: PlanDay[],
  distribution: Distribution,
): BlockSlot[] {
  if (minutes <= 0) return [];
  const allocation: Allocation = {
    deadline,
    slots: [],
    remainingMinutes: Math.max(minutes, MIN_BLOCK_MINUTES),
  };

  while (allocation.remainingMinutes > 0) {
    const isDivisible = allocation.remainingMinutes >= MIN_DIVISIBLE_MINUTES;
    const requiredCapacity = isDivisible ? MIN_BLOCK_MINUTES : allocation.remainingMinutes;
    const openDays = days.filter((day) => calculateCapacity(day, deadline) >= requiredCapacity);

    if (openDays.length === 0) {
      if (requiredCapacity === MIN_BLOCK_MINUTES) break;
      // The remainder fits nowhere as one block, so it is rounded up to two of the shortest.
      allocation.remainingMinutes = MIN_DIVISIBLE_MINUTES;
    } else if (distribution === 'even') {
      fillDaysEvenly(allocation, openDays);
    } else {
      for (const day of openDays) fillDay(allocation, day, allocation.remainingMinutes);
    }
  }
  return sortBy(allocation.slots, ({ start }) => start);
}
