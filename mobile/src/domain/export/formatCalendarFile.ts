import ICAL from 'ical.js';
import type { CalendarEntry } from '../import/calendar/calendarEntry';
import { getDatePart, type LocalDateTime } from '../time/localTime';

/** A property in the jCal representation (RFC 7265). */
type JCalProperty = [name: string, parameters: object, type: string, ...values: string[]];

function createTextProperty(name: string, ...values: string[]): JCalProperty {
  // ical.js escapes a line feed, but would write a carriage return as it is.
  return [name, {}, 'text', ...values.map((value) => value.replace(/\r\n?/g, '\n'))];
}

function createTimeProperty(name: string, time: LocalDateTime, isAllDay: boolean): JCalProperty {
  return isAllDay ? [name, {}, 'date', getDatePart(time)] : [name, {}, 'date-time', `${time}:00`];
}

function listEventProperties(entry: CalendarEntry, now: Date): JCalProperty[] {
  const { uid, title, startAt, endAt, isAllDay, location, categories } = entry;
  const properties: JCalProperty[] = [
    createTextProperty('uid', uid),
    ['dtstamp', {}, 'date-time', now.toISOString().replace(/\.\d+/, '')],
    createTextProperty('summary', title),
    createTimeProperty('dtstart', startAt, isAllDay),
  ];
  if (endAt > startAt) properties.push(createTimeProperty('dtend', endAt, isAllDay));
  if (location) properties.push(createTextProperty('location', location));
  if (categories.length > 0) properties.push(createTextProperty('categories', ...categories));
  return properties;
}

/** Writes an iCalendar file. Its times are floating, as the planner's are. */
export function formatCalendarFile(entries: CalendarEntry[], now: Date): string {
  return ICAL.stringify([
    'vcalendar',
    [createTextProperty('version', '2.0'), createTextProperty('prodid', '-//Dogear//Planner//EN')],
    entries.map((entry) => ['vevent', listEventProperties(entry, now), []]),
  ]);
}
