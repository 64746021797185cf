import ICAL from 'ical.js';
import castArray from 'lodash/castArray';
import { UTC_ZONE_ID } from './createZoneConverter';
import { getText, parseProperties, type Property } from './properties';
import type { RawComponent } from './splitComponents';
import { parseDateValue, type WallTime } from './wallTime';

/** `zoneId` is `undefined` for a date and for a floating time. */
export type ZonedTime = { wallTime: WallTime; isDate: boolean; zoneId: string | undefined };
export type Period = { start: ZonedTime; end: ZonedTime | null };

/** A VEVENT or VTODO, before its recurrence is expanded. */
export type SourceEvent = Period & {
  uid: string;
  title: string;
  location: string;
  categories: string[];
  isCancelled: boolean;
  rules: unknown[];
  addedPeriods: Period[];
  excludedTimes: ZonedTime[];
  /** Set on an override: the original start of the occurrence that it replaces. */
  recurrenceId: ZonedTime | null;
  /** Whether an override also applies to the later occurrences. */
  appliesToFuture: boolean;
};

function parseTime({ value, parameters }: Property): ZonedTime {
  const { wallTime, isDate, isUtc } = parseDateValue(value);
  const zoneId = isUtc ? UTC_ZONE_ID : parameters.tzid?.trim();
  return { wallTime, isDate, zoneId: isDate ? undefined : zoneId };
}

/** `endProperty` holds either a time or a duration. */
function parsePeriod(startProperty: Property, endProperty: Property | undefined): Period {
  const start = parseTime(startProperty);
  if (!endProperty?.value) return { start, end: null };
  const endText = String(endProperty.value);
  if (!endText.includes('P')) return { start, end: parseTime(endProperty) };
  const durationMs = ICAL.Duration.fromString(endText).toSeconds() * 1000;
  return { start, end: { ...start, wallTime: start.wallTime + durationMs } };
}

function parseAddedPeriod({ value, parameters }: Property): Period {
  const [start, end] = castArray(value);
  return parsePeriod({ value: start, parameters }, { value: end, parameters });
}

/** Throws if the component has no valid start. */
export function parseEvent(component: RawComponent): SourceEvent {
  const properties = parseProperties(component);
  const { due, dtstart, dtend, duration } = properties;
  const { categories = [], rrule = [], rdate = [], exdate = [] } = properties;
  const uid = getText(properties, 'uid');
  const startProperty = (due ?? dtstart)?.[0];
  const recurrenceId = properties['recurrence-id']?.[0];
  if (!startProperty) throw new RangeError(`${component.name} with UID ${uid} has no DTSTART`);

  return {
    ...parsePeriod(startProperty, (dtend ?? duration)?.[0]),
    uid,
    title: getText(properties, 'summary').normalize('NFC'),
    location: getText(properties, 'location').normalize('NFC'),
    categories: categories.map(({ value }) => String(value).trim()).filter(Boolean),
    isCancelled: getText(properties, 'status') === 'CANCELLED',
    rules: rrule.map(({ value }) => value),
    addedPeriods: rdate.map(parseAddedPeriod),
    excludedTimes: exdate.map(parseTime),
    recurrenceId: recurrenceId ? parseTime(recurrenceId) : null,
    appliesToFuture: recurrenceId?.parameters.range?.toUpperCase() === 'THISANDFUTURE',
  };
}
