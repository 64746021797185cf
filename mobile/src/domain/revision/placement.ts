import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import type { Deadline } from '../records/records';
import type { LocalDate } from '../time/localDate';
import {
  combineDateTime,
  fromMinuteOfDay,
  getDatePart,
  type LocalDateTime,
} from '../time/localTime';
import { listBusyPeriodsOnDate } from './busyPeriods';
import { doIntervalsOverlap } from './intervals';
import { buildPlanDays, findBestStart } from './planDays';
import { listPlannedDeadlines, type RevisionInput } from './revisionInput';
import {
  DAYTIME,
  DEFAULT_BLOCK_MINUTES,
  getMinuteOfDay,
  STEP_MINUTES,
  toInterval,
  type StudyBlockWithDeadline,
} from './studyBlocks';

const SNAP_MINUTES = 15;

/** A snapped start that is taken gives way to a free one at these distances. */
const SNAP_OFFSETS = [0, 5, -5, 10, -10, 15, -15];

export type Conflict = 'night' | 'past' | 'afterDeadline' | 'busy' | 'otherBlock' | 'noFreeTime';

/** Where a block goes when the user moves it, or why it cannot go there. */
export type Placement =
  { start: LocalDateTime; conflict?: undefined } | { start?: undefined; conflict: Conflict };

/** Returns the function that tries a start minute for `block` on `date`. */
function createPlacementCheck(
  input: RevisionInput,
  block: StudyBlockWithDeadline,
  date: LocalDate,
): (startMinute: number) => Placement {
  const busyPeriods = listBusyPeriodsOnDate(input, date);
  const blockIntervals = input.blocks
    .filter(({ id, start }) => id !== block.id && getDatePart(start) === date)
    .map(toInterval);

  return (startMinute) => {
    const interval = { start: startMinute, end: startMinute + block.minutes };
    if (interval.start < DAYTIME.start || interval.end > DAYTIME.end) return { conflict: 'night' };

    const start = combineDateTime(date, fromMinuteOfDay(interval.start));
    const end = combineDateTime(date, fromMinuteOfDay(interval.end));
    if (busyPeriods.some((other) => doIntervalsOverlap(other, interval)))
      return { conflict: 'busy' };
    if (start < input.now && !block.done) return { conflict: 'past' };
    if (end > block.deadline.dueAt) return { conflict: 'afterDeadline' };
    if (blockIntervals.some((other) => doIntervalsOverlap(other, interval)))
      return { conflict: 'otherBlock' };
    return { start };
  };
}

function findFreePlacement(placements: Placement[]): Placement | undefined {
  return placements.find(({ conflict }) => !conflict);
}

export function findConflict(
  input: RevisionInput,
  block: StudyBlockWithDeadline,
): Conflict | undefined {
  const checkPlacement = createPlacementCheck(input, block, getDatePart(block.start));
  return checkPlacement(getMinuteOfDay(block.start)).conflict;
}

/** Moves `block` within its day to the quarter-hour nearest to `startMinute`. */
export function moveToTime(
  input: RevisionInput,
  block: StudyBlockWithDeadline,
  startMinute: number,
): Placement {
  const distance = Math.abs(startMinute - getMinuteOfDay(block.start));
  if (distance < SNAP_MINUTES / 2) return { start: block.start };

  const checkPlacement = createPlacementCheck(input, block, getDatePart(block.start));
  const snappedMinute = Math.round(startMinute / SNAP_MINUTES) * SNAP_MINUTES;
  const placements = SNAP_OFFSETS.map((offset) => checkPlacement(snappedMinute + offset));
  return findFreePlacement(placements) ?? checkPlacement(snappedMinute);
}

/** Moves `block` to the free time of `date` that is nearest to its current time of day. */
export function moveToDate(
  input: RevisionInput,
  block: StudyBlockWithDeadline,
  date: LocalDate,
): Placement {
  if (date < getDatePart(input.now)) return { conflict: 'past' };
  if (date > getDatePart(block.deadline.dueAt)) return { conflict: 'afterDeadline' };

  const currentMinute = getMinuteOfDay(block.start);
  const startMinutes = sortBy(range(DAYTIME.start, DAYTIME.end, STEP_MINUTES), (minute) =>
    Math.abs(minute - currentMinute),
  );
  const placements = startMinutes.map(createPlacementCheck(input, block, date));
  return findFreePlacement(placements) ?? { conflict: 'noFreeTime' };
}

/** Moves `block` a quarter-hour earlier or later, and further if that time is taken. */
export function moveToAdjacentTime(
  input: RevisionInput,
  block: StudyBlockWithDeadline,
  direction: -1 | 1,
): Placement {
  const startMinutes = range(
    getMinuteOfDay(block.start) + direction * SNAP_MINUTES,
    direction === 1 ? DAYTIME.end : DAYTIME.start - 1,
    direction * STEP_MINUTES,
  );
  const placements = startMinutes.map(createPlacementCheck(input, block, getDatePart(block.start)));
  return findFreePlacement(placements) ?? { conflict: 'noFreeTime' };
}

/** The default deadline of a block that is added on `date`: the next one after it, or else on it. */
export function findDeadlineForDate(input: RevisionInput, date: LocalDate): Deadline | undefined {
  const deadlines = listPlannedDeadlines(input).filter(({ dueAt }) => getDatePart(dueAt) >= date);
  return deadlines.find(({ dueAt }) => getDatePart(dueAt) > date) ?? deadlines[0];
}

/** The default start of a block that is added by hand. It is `now` when no free time is left. */
export function suggestStart(
  input: RevisionInput,
  deadline: Deadline,
  firstDate = getDatePart(input.now),
): LocalDateTime {
  for (const day of buildPlanDays(input, getDatePart(deadline.dueAt), input.blocks)) {
    if (day.date < firstDate) continue;
    const startMinute = findBestStart(day, deadline, DEFAULT_BLOCK_MINUTES);
    if (startMinute !== undefined) return combineDateTime(day.date, fromMinuteOfDay(startMinute));
  }
  return input.now;
}
