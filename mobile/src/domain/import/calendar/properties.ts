import ICAL from 'ical.js';
import type { RawComponent } from './splitComponents';

/** One value of a content line, in the jCal representation (RFC 7265). */
export type Property = { parameters: Partial<Record<string, string>>; value: unknown };

/** Keyed by lowercase property name. */
export type Properties = Partial<Record<string, Property[]>>;

const TEXT_PROPERTY_PATTERN = /^(UID|SUMMARY|LOCATION|CATEGORIES|TZID)[;:]/i;
const CODED_PROPERTY_PATTERN =
  /^(DTSTART|DTEND|DUE|DURATION|RRULE|RDATE|EXDATE|RECURRENCE-ID|STATUS|TZOFFSETTO)[;:]/i;

/** ical.js accepts dates, durations and rules only in upper case and without spaces. */
function normalizeCodedLine(line: string): string {
  const valueIndex = line.lastIndexOf(':');
  return line.slice(0, valueIndex) + line.slice(valueIndex).toUpperCase().replace(/\s/g, '');
}

/** Parses the properties that the import uses, without empty ones. Throws for an invalid line. */
export function parseProperties({ lines }: RawComponent): Properties {
  const properties: Properties = {};
  for (const line of lines) {
    const isCoded = CODED_PROPERTY_PATTERN.test(line) && !line.endsWith(':');
    if (!isCoded && !TEXT_PROPERTY_PATTERN.test(line)) continue;
    const [name, parameters, , ...values] = ICAL.parse.property(
      isCoded ? normalizeCodedLine(line) : line,
    ) as [string, Property['parameters'], string, ...unknown[]];
    for (const value of values) {
      if (value !== '') (properties[name] ??= []).push({ parameters, value });
    }
  }
  return properties;
}

export function getText(properties: Properties, name: string): string {
  return String(properties[name]?.[0]?.value ?? '').trim();
}
