import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { getISODay } from 'date-fns/getISODay';

/** A calendar date without a zone, `2027-03-13`. It sorts and compares as text. */
export type LocalDate = string;

/** Both bounds are inclusive. */
export type DateRange = { start: LocalDate; end: LocalDate };

/** ISO 8601 numbering: 1 is Monday and 7 is Sunday. */
export type Weekday = number;

export const DAYS_PER_WEEK = 7;
/** Monday to Friday. */
export const SCHOOL_DAYS_PER_WEEK = 5;

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function toLocalDate(date: Date): LocalDate {
  return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}

/** Returns noon in the device zone, which exists on every date, unlike midnight. */
export function parseLocalDate(date: LocalDate): Date {
  return new Date(`${date}T12:00:00`);
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function addMonthsToDate(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(parseLocalDate(date), monthCount));
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(end), parseLocalDate(start));
}

export function getWeekday(date: LocalDate): Weekday {
  return getISODay(parseLocalDate(date));
}

export function isWeekend(weekday: Weekday): boolean {
  return weekday > SCHOOL_DAYS_PER_WEEK;
}

export function listWeekdays(firstWeekday: Weekday): Weekday[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => ((firstWeekday - 1 + index) % DAYS_PER_WEEK) + 1,
  );
}

export function getWeekRange(date: LocalDate, firstWeekday: Weekday): DateRange {
  const dayIndex = (getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const start = addDaysToDate(date, -dayIndex);
  return { start, end: addDaysToDate(start, DAYS_PER_WEEK - 1) };
}

export function getMonthRange(date: LocalDate): DateRange {
  return { start: `${date.slice(0, 7)}-01`, end: toLocalDate(endOfMonth(parseLocalDate(date))) };
}

/** Empty when `end` is before `start`. */
export function listDates({ start, end }: DateRange): LocalDate[] {
  if (end < start) return [];
  return eachDayOfInterval({ start: parseLocalDate(start), end: parseLocalDate(end) }).map(
    toLocalDate,
  );
}

export function isDateInRange(date: LocalDate, { start, end }: DateRange): boolean {
  return start <= date && date <= end;
}

export function getYearText(date: LocalDate): string {
  return date.slice(0, 4);
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8, 10));
}

/** The end is before the start when the ranges do not overlap. */
export function intersectRanges(first: DateRange, second: DateRange): DateRange {
  return {
    start: first.start > second.start ? first.start : second.start,
    end: first.end < second.end ? first.end : second.end,
  };
}
