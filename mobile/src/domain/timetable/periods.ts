import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { toMinuteOfDay, type LocalTime } from '../time/localTime';
import {
  createTimeRange,
  getDurationMinutes,
  moveTimeRange,
  type TimeRange,
} from '../time/timeRange';

const DEFAULT_PERIOD: TimeRange = { startTime: '09:00', endTime: '10:00' };

/** A longer gap between two periods is a lunch break or a free period, which does not repeat. */
const MAX_BREAK_MINUTES = 15;

export function getPeriodKey({ startTime, endTime }: TimeRange): string {
  return `${startTime}-${endTime}`;
}

export function isSamePeriod(first: TimeRange, second: TimeRange): boolean {
  return first.startTime === second.startTime && first.endTime === second.endTime;
}

/** The distinct times of `ranges`, earliest first. */
export function listPeriods(ranges: TimeRange[]): TimeRange[] {
  const periods = ranges.map(({ startTime, endTime }) => ({ startTime, endTime }));
  return sortBy(uniqBy(periods, getPeriodKey), getPeriodKey);
}

/** The period that starts at `startTime`, or a new one that is as long as the first period. */
export function suggestPeriod(periods: TimeRange[], startTime?: LocalTime): TimeRange {
  const firstPeriod = periods[0] ?? DEFAULT_PERIOD;
  if (!startTime) return firstPeriod;
  return (
    periods.find((period) => period.startTime === startTime) ??
    moveTimeRange(firstPeriod, startTime)
  );
}

/** The first period after `period`, or a new one that repeats its length and the break before it. */
export function suggestNextPeriod(periods: TimeRange[], period = periods.at(-1)): TimeRange {
  if (!period) return DEFAULT_PERIOD;
  const nextPeriod = periods.find(({ startTime }) => startTime >= period.endTime);
  if (nextPeriod) return nextPeriod;

  const previousPeriod = periods.filter(({ endTime }) => endTime <= period.startTime).at(-1);
  const gapMinutes = previousPeriod
    ? toMinuteOfDay(period.startTime) - toMinuteOfDay(previousPeriod.endTime)
    : 0;
  const breakRange = createTimeRange(
    period.endTime,
    gapMinutes > MAX_BREAK_MINUTES ? 0 : gapMinutes,
  );
  return createTimeRange(breakRange.endTime, getDurationMinutes(period));
}
