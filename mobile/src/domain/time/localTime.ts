import {
  addDaysToDate,
  countDaysBetween,
  padTwoDigits,
  toLocalDate,
  type LocalDate,
} from './localDate';

/** A 24-hour time of day, `09:00`. It sorts and compares as text. */
export type LocalTime = string;

/** A wall-clock time without a zone, `2027-03-13T09:00`. It sorts and compares as text. */
export type LocalDateTime = string;

export const MILLISECONDS_PER_MINUTE = 60_000;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;
export const START_OF_DAY: LocalTime = '00:00';
export const END_OF_DAY: LocalTime = '23:59';

export function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3, 5));
}

export function fromMinuteOfDay(minuteOfDay: number): LocalTime {
  const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  return `${padTwoDigits(hour)}:${padTwoDigits(minuteOfDay % MINUTES_PER_HOUR)}`;
}

export function combineDateTime(date: LocalDate, time: LocalTime): LocalDateTime {
  return `${date}T${time}`;
}

export function getDatePart(dateTime: LocalDateTime): LocalDate {
  return dateTime.slice(0, 10);
}

export function getTimePart(dateTime: LocalDateTime): LocalTime {
  return dateTime.slice(11, 16);
}

/** Positive east of UTC, the opposite of `getTimezoneOffset`. */
export function getUtcOffsetMinutes(date: Date): number {
  return -date.getTimezoneOffset();
}

export function toLocalTime(date: Date): LocalTime {
  return fromMinuteOfDay(date.getHours() * MINUTES_PER_HOUR + date.getMinutes());
}

export function toLocalDateTime(date: Date): LocalDateTime {
  return combineDateTime(toLocalDate(date), toLocalTime(date));
}

/** Returns the instant at which the device's wall clock shows `dateTime`. */
export function parseLocalDateTime(dateTime: LocalDateTime): Date {
  return new Date(`${dateTime}:00`);
}

/** Wall-clock arithmetic: a daylight-saving change does not shift the result. */
export function addMinutesToDateTime(dateTime: LocalDateTime, minutes: number): LocalDateTime {
  const totalMinutes = toMinuteOfDay(getTimePart(dateTime)) + minutes;
  const dayCount = Math.floor(totalMinutes / MINUTES_PER_DAY);
  return combineDateTime(
    addDaysToDate(getDatePart(dateTime), dayCount),
    fromMinuteOfDay(totalMinutes - dayCount * MINUTES_PER_DAY),
  );
}

/** Wall-clock minutes, negative when `end` is before `start`. */
export function countMinutesBetween(start: LocalDateTime, end: LocalDateTime): number {
  const dayCount = countDaysBetween(getDatePart(start), getDatePart(end));
  return (
    dayCount * MINUTES_PER_DAY + toMinuteOfDay(getTimePart(end)) - toMinuteOfDay(getTimePart(start))
  );
}
