import type { CalendarEvent } from '../records/records';
import { addDaysToDate, countDaysBetween, DAYS_PER_WEEK, type DateRange } from '../time/localDate';
import {
  addMinutesToDateTime,
  combineDateTime,
  countMinutesBetween,
  getDatePart,
  getTimePart,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  START_OF_DAY,
  type LocalDateTime,
  type LocalTime,
} from '../time/localTime';

/** `startAt` is inclusive and `endAt` exclusive. */
export type EventSpan = Pick<CalendarEvent, 'startAt' | 'endAt'>;

const DEFAULT_START_TIME: LocalTime = '16:00';

/** The dates that the span touches. A span that ends at midnight does not touch the next day. */
export function getSpanDates({ startAt, endAt }: EventSpan): DateRange {
  const endDate = getDatePart(endAt);
  const endsAtMidnight = getTimePart(endAt) === START_OF_DAY && endAt > startAt;
  return {
    start: getDatePart(startAt),
    end: endsAtMidnight ? addDaysToDate(endDate, -1) : endDate,
  };
}

export function createAllDaySpan({ start, end }: DateRange): EventSpan {
  return {
    startAt: combineDateTime(start, START_OF_DAY),
    endAt: combineDateTime(addDaysToDate(end, 1), START_OF_DAY),
  };
}

/** Runs from `startTime` on the first date to an hour after `startTime` on the last. */
export function createTimedSpan(
  { start, end }: DateRange,
  startTime = DEFAULT_START_TIME,
): EventSpan {
  return {
    startAt: combineDateTime(start, startTime),
    endAt: addMinutesToDateTime(combineDateTime(end, startTime), MINUTES_PER_HOUR),
  };
}

/** Keeps the duration. */
export function moveSpan(span: EventSpan, startAt: LocalDateTime): EventSpan {
  const durationMinutes = countMinutesBetween(span.startAt, span.endAt);
  return { startAt, endAt: addMinutesToDateTime(startAt, durationMinutes) };
}

/** A span of up to 24 hours ends at the first `endTime` after its start. A longer one keeps its end date. */
export function setSpanEndTime({ startAt, endAt }: EventSpan, endTime: LocalTime): EventSpan {
  if (countMinutesBetween(startAt, endAt) > MINUTES_PER_DAY) {
    return { startAt, endAt: combineDateTime(getDatePart(endAt), endTime) };
  }
  const endDate = addDaysToDate(getDatePart(startAt), endTime > getTimePart(startAt) ? 0 : 1);
  return { startAt, endAt: combineDateTime(endDate, endTime) };
}

export function isValidSpan({ startAt, endAt }: EventSpan): boolean {
  return startAt < endAt;
}

/** False when two weekly occurrences would share a date. */
export function canRepeatWeekly(span: EventSpan): boolean {
  const { start, end } = getSpanDates(span);
  return countDaysBetween(start, end) < DAYS_PER_WEEK;
}
