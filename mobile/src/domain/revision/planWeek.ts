import times from 'lodash/times';
import { addDaysToDate, countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '../time/localDate';

function listWeekDates(today: LocalDate, firstDayOffset: number): LocalDate[] {
  return times(DAYS_PER_WEEK, (index) => addDaysToDate(today, firstDayOffset + index));
}

/** The plan is paged in runs of seven days from `today`. Returns the page that holds `date`. */
export function listPageDates(date: LocalDate, today: LocalDate): LocalDate[] {
  const pageIndex = Math.floor(countDaysBetween(today, date) / DAYS_PER_WEEK);
  return listWeekDates(today, pageIndex * DAYS_PER_WEEK);
}

/** Seven days centered on `date`, shifted so that none is before `today`. */
export function listSurroundingDates(date: LocalDate, today: LocalDate): LocalDate[] {
  const firstDayOffset = countDaysBetween(today, date) - Math.floor(DAYS_PER_WEEK / 2);
  return listWeekDates(today, Math.max(firstDayOffset, 0));
}
