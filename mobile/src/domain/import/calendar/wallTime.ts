import { MILLISECONDS_PER_MINUTE, MINUTES_PER_DAY, type LocalDateTime } from '../../time/localTime';

/** A wall-clock reading as milliseconds, counted as if it were UTC. Every day has 24 hours. */
export type WallTime = number;

export type DateValue = { wallTime: WallTime; isDate: boolean; isUtc: boolean };

export const MILLISECONDS_PER_DAY = MINUTES_PER_DAY * MILLISECONDS_PER_MINUTE;

/** ical.js appends `T::` to a date that lacks `VALUE=DATE`. */
const DATE_VALUE_PATTERN = /^(\d{4}-\d\d-(\d\d))(?:T::|T(\d\d:\d\d):(\d\d)?(Z)?)?$/;

/** Parses a jCal date or date-time. */
export function parseDateValue(value: unknown): DateValue {
  const [, date, day, time, seconds = '00', utcSuffix] =
    DATE_VALUE_PATTERN.exec(String(value)) ?? [];
  const wallTime = Date.parse(`${date}T${time ?? '00:00'}:${seconds}Z`);
  if (Number.isNaN(wallTime) || new Date(`${date}T00:00:00Z`).getUTCDate() !== Number(day)) {
    throw new RangeError(`value must be a date or date-time, received ${value}`);
  }
  return { wallTime, isDate: time === undefined, isUtc: utcSuffix !== undefined };
}

export function getStartOfDay(wallTime: WallTime): WallTime {
  return Math.floor(wallTime / MILLISECONDS_PER_DAY) * MILLISECONDS_PER_DAY;
}

export function formatWallTime(wallTime: WallTime): LocalDateTime {
  const isoText = new Date(wallTime).toISOString();
  if (!/^\d/.test(isoText)) throw new RangeError(`year must be 0-9999, received ${isoText}`);
  return isoText.slice(0, 16);
}
