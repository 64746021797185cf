import chunk from 'lodash/chunk';
import {
  DAYS_PER_WEEK,
  getMonthRange,
  getWeekRange,
  isDateInRange,
  listDates,
  type LocalDate,
  type Weekday,
} from './localDate';

/** Returns the month of `date` as rows of seven cells, with `null` for days of other months. */
export function listMonthWeeks(date: LocalDate, firstWeekday: Weekday): (LocalDate | null)[][] {
  const month = getMonthRange(date);
  const gridDates = listDates({
    start: getWeekRange(month.start, firstWeekday).start,
    end: getWeekRange(month.end, firstWeekday).end,
  });
  return chunk(
    gridDates.map((gridDate) => (isDateInRange(gridDate, month) ? gridDate : null)),
    DAYS_PER_WEEK,
  );
}
