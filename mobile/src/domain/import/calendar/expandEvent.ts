import findLast from 'lodash/findLast';
import sortBy from 'lodash/sortBy';
import type { CalendarEntry } from './calendarEntry';
import { UTC_ZONE_ID, type ConvertTime } from './createZoneConverter';
import { expandRule } from './expandRule';
import type { Period, SourceEvent, ZonedTime } from './parseEvent';
import { formatWallTime, getStartOfDay, MILLISECONDS_PER_DAY, type WallTime } from './wallTime';

/** Converts a time of one event to the target zone. */
type ResolveTime = (time: ZonedTime) => WallTime;

function listPeriods(event: SourceEvent, resolveTime: ResolveTime): Period[] {
  const { uid, start, rules, addedPeriods } = event;
  if (rules.length === 0 || event.recurrenceId) return [{ start, end: null }, ...addedPeriods];

  const nextYear = new Date(start.wallTime).getUTCFullYear() + 1;
  const wallTimes = rules.flatMap((rule) =>
    expandRule(rule, {
      start: start.wallTime,
      defaultEnd: new Date(start.wallTime).setUTCFullYear(nextYear),
      isAfterInstant: (wallTime, instantMs) =>
        resolveTime({ ...start, wallTime }) >
        resolveTime({ wallTime: instantMs, isDate: false, zoneId: UTC_ZONE_ID }),
    }),
  );
  if (wallTimes.length === 0) throw new RangeError(`RRULE of UID ${uid} has no occurrence`);
  return [
    ...wallTimes.map((wallTime) => ({ start: { ...start, wallTime }, end: null })),
    ...addedPeriods,
  ];
}

/** An exclusion is compared by date when it or the event has no time. */
function removeExcluded(
  periods: Period[],
  exclusions: ZonedTime[],
  resolveTime: ResolveTime,
): Period[] {
  if (exclusions.length === 0) return periods;
  const isAllDay = periods[0]?.start.isDate;
  const excludedTimes = new Set(exclusions.filter(({ isDate }) => !isDate).map(resolveTime));
  const excludedDays = new Set(
    exclusions
      .filter(({ isDate }) => isDate || isAllDay)
      .map((time) => getStartOfDay(time.wallTime)),
  );
  return periods.filter(
    ({ start }) =>
      !excludedTimes.has(resolveTime(start)) && !excludedDays.has(getStartOfDay(start.wallTime)),
  );
}

function createEntry(event: SourceEvent, startTime: WallTime, durationMs: number): CalendarEntry {
  const isAllDay = event.start.isDate;
  const start = isAllDay ? getStartOfDay(startTime) : startTime;
  const dayCount = Math.max(1, Math.ceil(durationMs / MILLISECONDS_PER_DAY));
  const end = start + (isAllDay ? dayCount * MILLISECONDS_PER_DAY : Math.max(0, durationMs));
  return {
    uid: event.uid,
    title: event.title,
    startAt: formatWallTime(start),
    endAt: formatWallTime(end),
    isAllDay,
    location: event.location,
    categories: event.categories,
  };
}

/** Returns the occurrences of `event`, without those that one of its `overrides` replaces. */
export function expandEvent(
  event: SourceEvent,
  overrides: SourceEvent[],
  convertTime: ConvertTime,
): CalendarEntry[] {
  if (event.isCancelled) return [];
  // A floating end or exception is in the zone of the start.
  const resolveTime: ResolveTime = ({ wallTime, isDate, zoneId }) =>
    isDate || event.start.isDate ? wallTime : convertTime(wallTime, zoneId ?? event.start.zoneId);
  const getDuration = ({ start, end }: Period): number | null =>
    end && resolveTime(end) - resolveTime(start);

  const replacedTimes = overrides.flatMap(({ recurrenceId }) => recurrenceId ?? []);
  const futureOverrides = sortBy(
    overrides.flatMap((override) =>
      override.appliesToFuture && override.recurrenceId
        ? { override, originalStart: resolveTime(override.recurrenceId) }
        : [],
    ),
    'originalStart',
  );
  const periods = removeExcluded(
    listPeriods(event, resolveTime),
    [...event.excludedTimes, ...replacedTimes],
    resolveTime,
  );

  return periods.flatMap((period) => {
    const start = resolveTime(period.start);
    const applicable = findLast(futureOverrides, ({ originalStart }) => originalStart < start);
    if (!applicable)
      return createEntry(event, start, getDuration(period) ?? getDuration(event) ?? 0);
    const { override, originalStart } = applicable;
    if (override.isCancelled) return [];
    const shiftMs = resolveTime(override.start) - originalStart;
    return createEntry(override, start + shiftMs, getDuration(override) ?? 0);
  });
}
