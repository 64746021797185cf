import type { CalendarEvent } from '../records/records';
import {
  addDaysToDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  intersectRanges,
  listDates,
  type DateRange,
  type LocalDate,
} from '../time/localDate';
import { END_OF_DAY, getDatePart, getTimePart, START_OF_DAY } from '../time/localTime';
import type { TimeRange } from '../time/timeRange';
import { getSpanDates } from './eventSpan';

/** One day's part of an event. An event that crosses midnight has one for each of its days. */
export type EventOccurrence = TimeRange & { event: CalendarEvent; date: LocalDate };

function expandEvent(event: CalendarEvent, range: DateRange): EventOccurrence[] {
  const { start: firstDate, end: lastDate } = getSpanDates(event);
  const extraDayCount = countDaysBetween(firstDate, lastDate);
  const startTime = event.isAllDay ? START_OF_DAY : getTimePart(event.startAt);
  const fillsLastDate = event.isAllDay || getDatePart(event.endAt) > lastDate;
  const endTime = fillsLastDate ? END_OF_DAY : getTimePart(event.endAt);
  const lastStartDate = event.recurrenceEndDate ?? firstDate;
  const skippedWeekCount = Math.max(
    0,
    Math.ceil(countDaysBetween(lastDate, range.start) / DAYS_PER_WEEK),
  );
  const occurrences: EventOccurrence[] = [];

  for (
    let start = addDaysToDate(firstDate, skippedWeekCount * DAYS_PER_WEEK);
    start <= lastStartDate && start <= range.end;
    start = addDaysToDate(start, DAYS_PER_WEEK)
  ) {
    const end = addDaysToDate(start, extraDayCount);
    for (const date of listDates(intersectRanges({ start, end }, range))) {
      occurrences.push({
        event,
        date,
        startTime: date === start ? startTime : START_OF_DAY,
        endTime: date === end ? endTime : END_OF_DAY,
      });
    }
  }
  return occurrences;
}

export function expandEventOccurrences(
  events: CalendarEvent[],
  range: DateRange,
): EventOccurrence[] {
  return events.flatMap((event) => expandEvent(event, range));
}
