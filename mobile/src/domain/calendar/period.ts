import {
  addDaysToDate,
  addMonthsToDate,
  DAYS_PER_WEEK,
  getMonthRange,
  getWeekRange,
  getYearText,
  type DateRange,
  type LocalDate,
  type Weekday,
} from '../time/localDate';

export const CALENDAR_VIEWS = ['day', 'week', 'month', 'year'] as const;

export type CalendarView = (typeof CALENDAR_VIEWS)[number];
export type Period = { view: CalendarView; range: DateRange };
export type PageOffset = -1 | 1;

const MONTHS_PER_YEAR = 12;

export function getPeriodRange(
  view: CalendarView,
  date: LocalDate,
  firstWeekday: Weekday,
): DateRange {
  switch (view) {
    case 'day':
      return { start: date, end: date };
    case 'week':
      return getWeekRange(date, firstWeekday);
    case 'month':
      return getMonthRange(date);
    case 'year':
      return { start: `${getYearText(date)}-01-01`, end: `${getYearText(date)}-12-31` };
  }
}

/** Moves `date` by one period of `view`. A day that the target month lacks becomes its last day. */
export function shiftDate(view: CalendarView, date: LocalDate, offset: PageOffset): LocalDate {
  switch (view) {
    case 'day':
      return addDaysToDate(date, offset);
    case 'week':
      return addDaysToDate(date, offset * DAYS_PER_WEEK);
    case 'month':
      return addMonthsToDate(date, offset);
    case 'year':
      return addMonthsToDate(date, offset * MONTHS_PER_YEAR);
  }
}
