import compact from 'lodash/compact';
import pick from 'lodash/pick';
import {
  deleteRecord,
  pickChangedFields,
  putRecord,
  saveRecord,
  updateRecord,
  type Change,
} from '../records/changes';
import type { CalendarEvent } from '../records/records';
import { addDaysToDate, countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '../time/localDate';
import { addMinutesToDateTime, getDatePart, MINUTES_PER_DAY } from '../time/localTime';
import { moveSpan } from './eventSpan';
import { getSeriesId, type EditScope } from './series';

/** A stored event, and a copy of it that has the dates of the selected week. */
export type EventSelection = { event: CalendarEvent; occurrence: CalendarEvent };

const SPAN_FIELDS = ['startAt', 'endAt', 'isAllDay'] as const;
const DETAIL_FIELDS = ['title', 'location', 'subjectId'];

function getStartDate({ startAt }: CalendarEvent): LocalDate {
  return getDatePart(startAt);
}

function shiftEvent(event: CalendarEvent, dayCount: number): CalendarEvent {
  const startAt = addMinutesToDateTime(event.startAt, dayCount * MINUTES_PER_DAY);
  return { ...event, ...moveSpan(event, startAt) };
}

/** Selects the last occurrence that starts by `date`, or the first one without a `date`. */
export function selectEventOccurrence(event: CalendarEvent, date?: LocalDate): EventSelection {
  if (!date || !event.recurrenceEndDate) return { event, occurrence: event };
  const lastDate = date < event.recurrenceEndDate ? date : event.recurrenceEndDate;
  const dayCount = Math.max(0, countDaysBetween(getStartDate(event), lastDate));
  return { event, occurrence: shiftEvent(event, dayCount - (dayCount % DAYS_PER_WEEK)) };
}

export function listEventEditScopes(
  { event, occurrence }: EventSelection,
  editedEvent: CalendarEvent,
): EditScope[] {
  if (!event.recurrenceEndDate) return ['all'];
  return compact<EditScope>([
    editedEvent.recurrenceEndDate === event.recurrenceEndDate && 'one',
    (event.seriesId !== null || occurrence.startAt > event.startAt) && 'following',
    'all',
  ]);
}

function createPart(event: CalendarEvent, id: string): Change {
  return putRecord('calendarEvent', { ...event, id, seriesId: getSeriesId(event) });
}

function truncateSeries({ event, occurrence }: EventSelection): Change {
  if (occurrence.startAt === event.startAt) return deleteRecord('calendarEvent', event.id);
  return updateRecord('calendarEvent', event.id, {
    recurrenceEndDate: addDaysToDate(getStartDate(occurrence), -1),
  });
}

/** An event has no exception records, so its series is split around the deleted occurrence. */
export function deleteEventOccurrence(
  selection: EventSelection,
  generateId: () => string,
): Change[] {
  const nextOccurrence = shiftEvent(selection.occurrence, DAYS_PER_WEEK);
  const { recurrenceEndDate } = selection.event;
  const hasNextOccurrence =
    recurrenceEndDate !== null && getStartDate(nextOccurrence) <= recurrenceEndDate;
  return compact([
    truncateSeries(selection),
    hasNextOccurrence && createPart(nextOccurrence, generateId()),
  ]);
}

/** Moving a weekly event to another day also moves its end, which keeps its number of occurrences. */
function shiftRecurrenceEnd(
  { recurrenceEndDate }: CalendarEvent,
  dayCount: number,
): LocalDate | null {
  return recurrenceEndDate && addDaysToDate(recurrenceEndDate, dayCount);
}

function countDaysBetweenStarts(first: CalendarEvent, second: CalendarEvent): number {
  return countDaysBetween(getStartDate(first), getStartDate(second));
}

/** `editedEvent` is the selected occurrence after the edit. */
export function editEvent(
  selection: EventSelection,
  editedEvent: CalendarEvent,
  scope: EditScope,
  generateId: () => string,
): Change[] {
  const { event, occurrence } = selection;
  const recurrenceEndDate =
    editedEvent.recurrenceEndDate === event.recurrenceEndDate
      ? shiftRecurrenceEnd(event, countDaysBetweenStarts(occurrence, editedEvent))
      : editedEvent.recurrenceEndDate;
  const editedSeries = { ...editedEvent, recurrenceEndDate };

  switch (scope) {
    case 'one':
      return [
        ...deleteEventOccurrence(selection, generateId),
        createPart({ ...editedEvent, recurrenceEndDate: null }, generateId()),
      ];
    case 'following':
      return [truncateSeries(selection), createPart(editedSeries, generateId())];
    case 'all': {
      const dayCount = recurrenceEndDate ? countDaysBetweenStarts(occurrence, event) : 0;
      return [saveRecord('calendarEvent', shiftEvent(editedSeries, dayCount), event)];
    }
  }
}

/** Applies the edited fields to the weekly records of `otherParts` that `scope` covers. */
export function propagateEventEdit(
  { occurrence }: EventSelection,
  editedEvent: CalendarEvent,
  scope: EditScope,
  otherParts: CalendarEvent[],
): Change[] {
  if (scope === 'one') return [];
  const changedFields = pickChangedFields(editedEvent, occurrence);
  const hasNewSpan = SPAN_FIELDS.some((name) => name in changedFields);

  return otherParts
    .filter(
      (part) => part.recurrenceEndDate && (scope === 'all' || part.startAt > occurrence.startAt),
    )
    .map((part) => {
      const editedPart = shiftEvent(editedEvent, countDaysBetweenStarts(occurrence, part));
      return updateRecord('calendarEvent', part.id, {
        ...(pick(changedFields, DETAIL_FIELDS) as Partial<CalendarEvent>),
        ...(hasNewSpan && pick(editedPart, SPAN_FIELDS)),
        recurrenceEndDate: shiftRecurrenceEnd(part, countDaysBetweenStarts(part, editedPart)),
      });
    });
}
