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

/** One day's part of an event. An event that crosses midnight has one for each of its days. */
export type EventOccurrence = TimeRange & { event: CalendarEvent; date: LocalDate };

function expandEvent(event: CalendarEvent, range: DateRange): EventOccurrence[] {
  const firstDate = getDatePart(event.startAt);
  // `endAt` is exclusive, so an event that ends at midnight does not touch the next day.
  const endsAtMidnight = getTimePart(event.endAt) === START_OF_DAY && event.endAt > event.startAt;
  const extraDayCount =
    countDaysBetween(firstDate, getDatePart(event.endAt)) - (endsAtMidnight ? 1 : 0);
  const lastStartDate = event.recurrenceEndDate ?? firstDate;
  const occurrences: EventOccurrence[] = [];

  for (
    let start = firstDate;
    start <= lastStartDate && start <= range.end;
    start = addDaysToDate(start, DAYS_PER_WEEK)
  ) {
    const end = addDaysToDate(start, extraDayCount);
    for (const date of listDates(intersectRanges({ start, end }, range))) {
      occurrences.push({
        event,
        date,
        startTime: date === start && !event.isAllDay ? getTimePart(event.startAt) : START_OF_DAY,
        endTime:
          date === end && !event.isAllDay && !endsAtMidnight
            ? getTimePart(event.endAt)
            : END_OF_DAY,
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
