import type { Deadline, StudyBlock } from '../records/records';
import type { LocalDate } from '../time/localDate';
import { getDatePart, getTimePart, toMinuteOfDay, type LocalDateTime } from '../time/localTime';
import type { Interval } from './intervals';

export const MIN_BLOCK_MINUTES = 25;
export const DEFAULT_BLOCK_MINUTES = 30;
export const MAX_BLOCK_MINUTES = 50;
export const STEP_MINUTES = 5;
export const BREAK_MINUTES = 10;

export const DAYTIME: Interval = { start: toMinuteOfDay('07:00'), end: toMinuteOfDay('22:00') };

export type StudyBlockWithDeadline = StudyBlock & { deadline: Deadline };

export function getMinuteOfDay(dateTime: LocalDateTime): number {
  return toMinuteOfDay(getTimePart(dateTime));
}

export function toInterval({ start, minutes }: Pick<StudyBlock, 'start' | 'minutes'>): Interval {
  const startMinute = getMinuteOfDay(start);
  return { start: startMinute, end: startMinute + minutes };
}

/** The part of `date`, which is today or later, that is behind the clock. */
export function getElapsedInterval(date: LocalDate, now: LocalDateTime): Interval {
  return { start: 0, end: date === getDatePart(now) ? getMinuteOfDay(now) : 0 };
}

/** A pending block is not done and has not ended. A block that ended without being done is missed. */
export function isPending(block: StudyBlock, now: LocalDateTime): boolean {
  if (block.done) return false;
  if (getDatePart(block.start) !== getDatePart(now)) return block.start > now;
  return toInterval(block).end > getMinuteOfDay(now);
}

/** Today's next block, or else one left from earlier today, or else the first of a later day. */
export function findNextBlock<Block extends StudyBlock>(
  sortedBlocks: Block[],
  now: LocalDateTime,
): Block | undefined {
  const today = getDatePart(now);
  const openBlocks = sortedBlocks.filter(({ done, start }) => !done && start >= today);
  return (
    openBlocks.find((block) => getDatePart(block.start) === today && isPending(block, now)) ??
    openBlocks[0]
  );
}
