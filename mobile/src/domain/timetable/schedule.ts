import sortBy from 'lodash/sortBy';
import { addDaysToDate, type DateRange, type LocalDate } from '../time/localDate';
import { combineDateTime, type LocalDateTime } from '../time/localTime';
import type { TimeRange } from '../time/timeRange';
import { expandClassOccurrences, type ClassOccurrence } from './expandClassOccurrences';
import { expandEventOccurrences } from './expandEventOccurrences';
import type { Timetable } from './timetable';

/** Reaches the next class of a fortnightly subject across a three-week holiday. */
const NEXT_CLASS_SEARCH_DAY_COUNT = 42;

/** A class occurrence or one day of an event. An event with a subject counts as a class. */
export type ScheduleItem = TimeRange & {
  key: string;
  source:
    | { type: 'class'; classId: string; originalDate: LocalDate }
    | { type: 'event'; eventId: string };
  date: LocalDate;
  isAllDay: boolean;
  subjectId: string | null;
  /** `null` for a timetable class, which goes by its subject's name. */
  title: string | null;
  location: string;
  status: ClassOccurrence['status'];
};

/** Returns the classes and events of `range` in time order, without cancelled classes by default. */
export function buildSchedule(
  timetable: Timetable,
  range: DateRange,
  { includesCancelled = false } = {},
): ScheduleItem[] {
  const classItems = expandClassOccurrences(timetable, range)
    .filter(({ status }) => includesCancelled || status !== 'cancelled')
    .map(({ classId, originalDate, room, ...occurrence }): ScheduleItem => ({
      ...occurrence,
      key: `${classId}_${originalDate}`,
      source: { type: 'class', classId, originalDate },
      isAllDay: false,
      title: null,
      location: room,
    }));
  const eventItems = expandEventOccurrences(timetable.events, range).map(
    ({ event, ...occurrence }): ScheduleItem => ({
      ...occurrence,
      key: `${event.id}_${occurrence.date}`,
      source: { type: 'event', eventId: event.id },
      isAllDay: event.isAllDay,
      subjectId: event.subjectId,
      title: event.title,
      location: event.location,
      status: 'scheduled',
    }),
  );
  return sortBy([...classItems, ...eventItems], getStartDateTime);
}

export function getStartDateTime({ date, startTime }: ScheduleItem): LocalDateTime {
  return combineDateTime(date, startTime);
}

export function isInProgress(item: ScheduleItem, now: LocalDateTime): boolean {
  return (
    !item.isAllDay &&
    getStartDateTime(item) <= now &&
    now < combineDateTime(item.date, item.endTime)
  );
}

export function findNextItem(
  schedule: ScheduleItem[],
  now: LocalDateTime,
): ScheduleItem | undefined {
  return schedule.find((item) => !item.isAllDay && getStartDateTime(item) > now);
}

export function getNextClassRange(today: LocalDate): DateRange {
  return { start: today, end: addDaysToDate(today, NEXT_CLASS_SEARCH_DAY_COUNT) };
}

/** The subject's first class after today, so that homework is not due in the second half of a double. */
export function findNextClass(
  schedule: ScheduleItem[],
  subjectId: string,
  today: LocalDate,
): ScheduleItem | undefined {
  return schedule.find(
    (item) => item.subjectId === subjectId && !item.isAllDay && item.date > today,
  );
}
