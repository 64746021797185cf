import compact from 'lodash/compact';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import type { CalendarEntry, EntryKind } from '../import/calendar/calendarEntry';
import { getEntryKind } from '../import/plan/importedRecords';
import type { CalendarEvent, Deadline, Subject } from '../records/records';
import { countDaysBetween, DAYS_PER_WEEK, type DateRange } from '../time/localDate';
import {
  addMinutesToDateTime,
  combineDateTime,
  getDatePart,
  MINUTES_PER_DAY,
} from '../time/localTime';
import { createAllDaySpan, moveSpan, type EventSpan } from '../timetable/eventSpan';
import { buildSchedule } from '../timetable/schedule';
import type { Timetable } from '../timetable/timetable';

export const EXPORT_RANGE: DateRange = { start: '1900-01-01', end: '2999-12-31' };
export const EXPORT_UID_SUFFIX = '@dogear';

export type Planner = { timetable: Timetable; deadlines: Deadline[]; subjects: Subject[] };

function listEventSpans({ startAt, endAt, recurrenceEndDate }: CalendarEvent): EventSpan[] {
  if (!recurrenceEndDate) return [{ startAt, endAt }];
  const dayCount = countDaysBetween(getDatePart(startAt), recurrenceEndDate);
  return range(0, dayCount + 1, DAYS_PER_WEEK).map((dayOffset) =>
    moveSpan({ startAt, endAt }, addMinutesToDateTime(startAt, dayOffset * MINUTES_PER_DAY)),
  );
}

function getDeadlineSpan({ kind, dueAt, hasDueTime, durationMinutes }: Deadline): EventSpan {
  const date = getDatePart(dueAt);
  if (!hasDueTime) return createAllDaySpan({ start: date, end: date });
  const minutes = kind === 'exam' ? (durationMinutes ?? 0) : 0;
  return { startAt: dueAt, endAt: addMinutesToDateTime(dueAt, minutes) };
}

/** Returns every class, event and deadline. `fallbackTitle` names a class whose subject is gone. */
export function listPlannerEntries(
  { timetable, deadlines, subjects }: Planner,
  fallbackTitle: string,
): CalendarEntry[] {
  const subjectNames = new Map<string | null, string>(subjects.map(({ id, name }) => [id, name]));
  const listCategories = (kind: EntryKind, subjectId: string | null): string[] =>
    compact([kind, subjectNames.get(subjectId)]);

  // A schedule splits an event at midnight, so events are expanded separately.
  const classEntries = buildSchedule({ ...timetable, events: [] }, EXPORT_RANGE).map((item) => ({
    uid: `${item.key}${EXPORT_UID_SUFFIX}`,
    title: subjectNames.get(item.subjectId) ?? fallbackTitle,
    startAt: combineDateTime(item.date, item.startTime),
    endAt: combineDateTime(item.date, item.endTime),
    isAllDay: false,
    location: item.location,
    categories: listCategories('class', item.subjectId),
  }));
  const eventEntries = timetable.events.flatMap((event) =>
    listEventSpans(event).map((span, index) => ({
      ...span,
      uid: `${event.id}_${index}${EXPORT_UID_SUFFIX}`,
      title: event.title,
      isAllDay: event.isAllDay,
      location: event.location,
      categories: listCategories(getEntryKind(event), event.subjectId),
    })),
  );
  const deadlineEntries = deadlines.map((deadline) => ({
    ...getDeadlineSpan(deadline),
    uid: `${deadline.id}${EXPORT_UID_SUFFIX}`,
    title: deadline.title,
    isAllDay: !deadline.hasDueTime,
    location: deadline.room ?? '',
    categories: listCategories(deadline.kind, deadline.subjectId),
  }));
  return sortBy([...classEntries, ...eventEntries, ...deadlineEntries], 'startAt');
}
