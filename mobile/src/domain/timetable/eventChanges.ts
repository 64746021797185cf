import compact from 'lodash/compact';
import { deleteRecord, putRecord, saveRecord, updateRecord, type Change } from '../records/changes';
import type { CalendarEvent } from '../records/records';
import { addDaysToDate, countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '../time/localDate';
import { addMinutesToDateTime, getDatePart, MINUTES_PER_DAY } from '../time/localTime';
import type { EditScope } from './editScope';
import { moveSpan } from './eventSpan';

/** A stored event, and a copy of it that has the dates of the selected week. */
export type EventSelection = { event: CalendarEvent; occurrence: CalendarEvent };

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
    occurrence.startAt > event.startAt && 'following',
    'all',
  ]);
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
    hasNextOccurrence && putRecord('calendarEvent', { ...nextOccurrence, id: generateId() }),
  ]);
}

/** `editedEvent` is the selected occurrence after the edit. */
export function editEvent(
  selection: EventSelection,
  editedEvent: CalendarEvent,
  scope: EditScope,
  generateId: () => string,
): Change[] {
  const { event, occurrence } = selection;
  switch (scope) {
    case 'one':
      return [
        ...deleteEventOccurrence(selection, generateId),
        putRecord('calendarEvent', { ...editedEvent, id: generateId(), recurrenceEndDate: null }),
      ];
    case 'following':
      return [
        truncateSeries(selection),
        putRecord('calendarEvent', { ...editedEvent, id: generateId() }),
      ];
    case 'all': {
      const dayCount = editedEvent.recurrenceEndDate
        ? countDaysBetween(getStartDate(occurrence), getStartDate(event))
        : 0;
      return [saveRecord('calendarEvent', shiftEvent(editedEvent, dayCount), event)];
    }
  }
}
