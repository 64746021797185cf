import sortBy from 'lodash/sortBy';
import type { CalendarEntry } from './calendar/calendarEntry';
import { createZoneConverter } from './calendar/createZoneConverter';
import { expandEvent } from './calendar/expandEvent';
import { parseEvent, type SourceEvent } from './calendar/parseEvent';
import { splitComponents } from './calendar/splitComponents';
import { groupToMap } from './groupToMap';
import { IMPORT_LIMITS, ImportError } from './importError';
import { runTask, type Task } from './task';

type CalendarOptions = {
  /** The IANA zone whose wall clock the entries use. */
  timeZone: string;
};

export type ParsedCalendar = {
  /** In time order. */
  entries: CalendarEntry[];
  /** The number of events that could not be read. */
  skippedCount: number;
};

/** The incremental form of `parseCalendarFile`. It also reports the zones that it does not know. */
export function* createCalendarTask(
  text: string,
  { timeZone }: CalendarOptions,
): Task<ParsedCalendar & { unknownZoneIds: string[] }> {
  const components = splitComponents(text);
  const eventComponents = components.filter(({ name }) => name === 'VEVENT' || name === 'VTODO');
  const zoneDefinitions = components.filter(({ name }) => name === 'VTIMEZONE');
  const { convertTime, unknownZoneIds } = createZoneConverter(zoneDefinitions, timeZone);
  let skippedCount = 0;

  function readOrSkip<Item>(readItems: () => Item[]): Item[] {
    try {
      return readItems();
    } catch (error) {
      if (error instanceof ImportError) throw error;
      skippedCount += 1;
      return [];
    }
  }

  const events: SourceEvent[] = [];
  for (const [index, component] of eventComponents.entries()) {
    events.push(...readOrSkip(() => [parseEvent(component)]));
    yield index / eventComponents.length / 2;
  }

  const overridesByUid = groupToMap(
    events.filter((event) => event.recurrenceId),
    (event) => event.uid,
  );
  const entriesByKey = new Map<string, CalendarEntry>();
  for (const [index, event] of events.entries()) {
    const overrides = event.recurrenceId ? [] : (overridesByUid.get(event.uid) ?? []);
    for (const entry of readOrSkip(() => expandEvent(event, overrides, convertTime))) {
      entriesByKey.set(`${entry.startAt}\n${entry.uid}\n${entry.title}`, entry);
    }
    if (entriesByKey.size > IMPORT_LIMITS.occurrences) throw new ImportError('tooManyOccurrences');
    yield (1 + index / events.length) / 2;
  }
  return { entries: sortBy([...entriesByKey.values()], 'startAt'), skippedCount, unknownZoneIds };
}

/** Reads an iCalendar file as one entry per occurrence. Throws `ImportError` for an unusable file. */
export function parseCalendarFile(text: string, options: CalendarOptions): ParsedCalendar {
  const { entries, skippedCount } = runTask(createCalendarTask(text, options));
  return { entries, skippedCount };
}
