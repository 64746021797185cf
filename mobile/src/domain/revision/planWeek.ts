import {
  addDaysToDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  listDates,
  type DateRange,
  type LocalDate,
} from '../time/localDate';

function createWeekRange(today: LocalDate, firstDayOffset: number): DateRange {
  const start = addDaysToDate(today, firstDayOffset);
  return { start, end: addDaysToDate(start, DAYS_PER_WEEK - 1) };
}

/** The plan is paged in runs of seven days from `today`. Returns the page that holds `date`. */
export function getPageRange(date: LocalDate, today: LocalDate): DateRange {
  const pageIndex = Math.floor(countDaysBetween(today, date) / DAYS_PER_WEEK);
  return createWeekRange(today, pageIndex * DAYS_PER_WEEK);
}

/** Seven days centered on `date`, shifted so that none is before `today`. */
export function listSurroundingDates(date: LocalDate, today: LocalDate): LocalDate[] {
  const firstDayOffset = countDaysBetween(today, date) - Math.floor(DAYS_PER_WEEK / 2);
  return listDates(createWeekRange(today, Math.max(firstDayOffset, 0)));
}
