import groupBy from 'lodash/groupBy';
import type { Deadline, StudyBlock } from '../records/records';
import { listDates, type LocalDate } from '../time/localDate';
import { getDatePart, toMinuteOfDay } from '../time/localTime';
import { listBusyPeriods } from './busyPeriods';
import { padInterval, subtractIntervals, type Interval } from './intervals';
import { isRestDay, type RevisionInput } from './revisionInput';
import {
  BREAK_MINUTES,
  DAYTIME,
  getElapsedInterval,
  getMinuteOfDay,
  STEP_MINUTES,
  toInterval,
} from './studyBlocks';

const PREFERRED_HOURS: Interval = { start: toMinuteOfDay('09:00'), end: toMinuteOfDay('21:00') };

/** The planner's working state for one date. `reserveInterval` updates it. */
export type PlanDay = {
  date: LocalDate;
  busyIntervals: Interval[];
  gaps: Interval[];
  /** Cached, because every deadline reads it for every day. */
  longestGapMinutes: number;
  /** What is left of the daily limit. */
  availableMinutes: number;
};

export function reserveInterval(day: PlanDay, interval: Interval): void {
  day.gaps = subtractIntervals(day.gaps, [padInterval(interval, BREAK_MINUTES)]);
  day.longestGapMinutes = measureLongestGap(day.gaps);
  day.availableMinutes -= interval.end - interval.start;
}

/** Returns each date from today to `lastDate`, with the time of `reservedBlocks` already taken. */
export function buildPlanDays(
  input: RevisionInput,
  lastDate: LocalDate,
  reservedBlocks: StudyBlock[],
): PlanDay[] {
  const { now, settings } = input;
  const busyPeriodsByDate = groupBy(listBusyPeriods(input), ({ date }) => date);
  const blocksByDate = groupBy(reservedBlocks, ({ start }) => getDatePart(start));

  return listDates({ start: getDatePart(now), end: lastDate }).map((date) => {
    const busyIntervals = busyPeriodsByDate[date] ?? [];
    const gaps = subtractIntervals([DAYTIME], [getElapsedInterval(date, now), ...busyIntervals]);
    const day = {
      date,
      busyIntervals,
      gaps,
      longestGapMinutes: measureLongestGap(gaps),
      availableMinutes: isRestDay(date, settings) ? 0 : settings.dailyMinutes,
    };
    for (const block of blocksByDate[date] ?? []) reserveInterval(day, toInterval(block));
    return day;
  });
}

function roundUpToStep(minute: number): number {
  return Math.ceil(minute / STEP_MINUTES) * STEP_MINUTES;
}

function listGapsBeforeDeadline({ date, gaps }: PlanDay, { dueAt }: Deadline): Interval[] {
  if (!dueAt.startsWith(date)) return gaps;
  return subtractIntervals(gaps, [{ start: getMinuteOfDay(dueAt), end: Infinity }]);
}

function measureLongestGap(gaps: Interval[]): number {
  return gaps.reduce((longest, { start, end }) => Math.max(longest, end - roundUpToStep(start)), 0);
}

/** The longest uninterrupted time that `day` has for `deadline`, within the daily limit. */
export function calculateCapacity(day: PlanDay, deadline: Deadline): number {
  const gaps = listGapsBeforeDeadline(day, deadline);
  const gapMinutes = gaps === day.gaps ? day.longestGapMinutes : measureLongestGap(gaps);
  return Math.min(gapMinutes, day.availableMinutes);
}

/** Prefers 09:00–21:00 with a break around busy time, then those hours, then any daytime. */
export function findBestStart(
  day: PlanDay,
  deadline: Deadline,
  minutes: number,
): number | undefined {
  function findEarliestStart(gaps: Interval[], hours: Interval): number | undefined {
    for (const gap of gaps) {
      const start = roundUpToStep(Math.max(gap.start, hours.start));
      if (start + minutes <= Math.min(gap.end, hours.end)) return start;
    }
    return undefined;
  }

  const gaps = listGapsBeforeDeadline(day, deadline);
  const paddedIntervals = day.busyIntervals.map((interval) => padInterval(interval, BREAK_MINUTES));
  return (
    findEarliestStart(subtractIntervals(gaps, paddedIntervals), PREFERRED_HOURS) ??
    findEarliestStart(gaps, PREFERRED_HOURS) ??
    findEarliestStart(gaps, DAYTIME)
  );
}
