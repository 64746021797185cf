import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import sortedLastIndex from 'lodash/sortedLastIndex';
import { expandRule } from './expandRule';
import { getText, parseProperties } from './properties';
import type { RawComponent } from './splitComponents';
import { MILLISECONDS_PER_DAY, parseDateValue, type WallTime } from './wallTime';

export type Zone = { toInstant: (wallTime: WallTime) => number };
type IanaZone = Zone & { toWallTime: (instantMs: number) => WallTime };
type Transition = { wallTime: WallTime; offsetMs: number };

/** No zone changes its offset twice within this interval. */
const OFFSET_CACHE_INTERVAL_MS = 14 * MILLISECONDS_PER_DAY;

/** Outlook starts its rules in 1601. Only these years are expanded. */
const TRANSITION_YEARS = { first: 2000, last: 2060 };

/**
 * Returns the function that reads the offset of `timeZone` at an instant. `toZonedTime` and
 * `getTimezoneOffset` convert through the device's zone, and can be an hour off at a transition.
 */
function createOffsetReader(timeZone: string): (instantMs: number) => number {
  const dateTimeFormat = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
  });

  return (instantMs) => {
    const fields = dateTimeFormat.format(instantMs).split(/\D+/).map(Number);
    const [month = 1, day, year = 0, hour = 0, minute, second] = fields;
    // Some engines format midnight as hour 24.
    return Date.UTC(year, month - 1, day, hour % 24, minute, second) - instantMs;
  };
}

export function createIanaZone(name: string): IanaZone {
  const readOffset = createOffsetReader(name);
  const getBoundaryOffset = memoize((index: number) =>
    readOffset(index * OFFSET_CACHE_INTERVAL_MS),
  );

  // `Intl` is slow on Hermes, so it is asked about a single instant only near a transition.
  function getOffset(instantMs: number): number {
    const index = Math.floor(instantMs / OFFSET_CACHE_INTERVAL_MS);
    const offsetMs = getBoundaryOffset(index);
    return offsetMs === getBoundaryOffset(index + 1) ? offsetMs : readOffset(instantMs);
  }

  return {
    toWallTime: (instantMs) => instantMs + getOffset(instantMs),
    // A repeated or skipped time takes the offset from before the transition (RFC 5545, 3.3.5).
    toInstant: (wallTime) => {
      const earlierOffsetMs = getOffset(wallTime - MILLISECONDS_PER_DAY);
      const offsetMs = [earlierOffsetMs, getOffset(wallTime + MILLISECONDS_PER_DAY)].find(
        (candidateMs) => getOffset(wallTime - candidateMs) === candidateMs,
      );
      return wallTime - (offsetMs ?? earlierOffsetMs);
    },
  };
}

function listTransitions(observance: RawComponent): Transition[] {
  const properties = parseProperties(observance);
  const { rrule = [], rdate = [] } = properties;
  const offsetMs = getTimezoneOffset(getText(properties, 'tzoffsetto').slice(0, '+00:00'.length));
  const start = new Date(parseDateValue(getText(properties, 'dtstart')).wallTime);
  const firstYear = Math.max(start.getUTCFullYear(), TRANSITION_YEARS.first);

  return [
    start.getTime(),
    ...rdate.map(({ value }) => parseDateValue(value).wallTime),
    ...rrule.flatMap(({ value }) =>
      expandRule(value, {
        start: new Date(start).setUTCFullYear(firstYear),
        defaultEnd: Date.UTC(TRANSITION_YEARS.last + 1, 0),
        isAfterInstant: (wallTime, instantMs) => wallTime > instantMs + MILLISECONDS_PER_DAY,
      }),
    ),
  ].map((wallTime) => ({ wallTime, offsetMs }));
}

/** Builds a zone from a VTIMEZONE. Unlike `ICAL.Timezone`, this bounds the work that a rule causes. */
export function createDefinedZone(definition: RawComponent): Zone | null {
  const transitions = sortBy(definition.children.flatMap(listTransitions), 'wallTime');
  const wallTimes = transitions.map(({ wallTime }) => wallTime);
  const [firstTransition] = transitions;
  if (!firstTransition) return null;
  return {
    toInstant: (wallTime) =>
      wallTime -
      (transitions[sortedLastIndex(wallTimes, wallTime) - 1] ?? firstTransition).offsetMs,
  };
}
