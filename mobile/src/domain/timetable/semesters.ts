import sortBy from 'lodash/sortBy';
import type { Semester } from '../records/records';
import {
  addDaysToDate,
  countDaysBetween,
  getWeekRange,
  getYearText,
  type DateRange,
  type LocalDate,
  type Weekday,
} from '../time/localDate';

const MIN_SUGGESTED_DAY_COUNT = 56;

/** The usual half of a school year around `today`: September to January, or February to July. */
export function suggestSemesterRange(today: LocalDate): DateRange {
  const year = Number(getYearText(today));
  const month = Number(today.slice(5, 7));
  if (month >= 2 && month <= 7) return { start: `${year}-02-01`, end: `${year}-07-31` };
  const startYear = month === 1 ? year - 1 : year;
  return { start: `${startYear}-09-01`, end: `${startYear + 1}-01-31` };
}

/** An unnamed semester whose first week is week A. */
export function createSemester(
  id: string,
  { start, end }: DateRange,
  firstWeekday: Weekday,
): Semester {
  return { id, name: '', start, end, rotationAnchorDate: getWeekRange(start, firstWeekday).start };
}

/** The usual half of a school year that follows `semesters` and has not ended by `date`. */
export function suggestNextSemesterRange(semesters: Semester[], date: LocalDate): DateRange {
  const lastEnd = sortBy(semesters, 'end').at(-1)?.end;
  const currentRange = suggestSemesterRange(date);
  if (!lastEnd || lastEnd < currentRange.start) return currentRange;

  const start = addDaysToDate(lastEnd, 1);
  const range = suggestSemesterRange(start);
  if (countDaysBetween(start, range.end) < MIN_SUGGESTED_DAY_COUNT) {
    return suggestSemesterRange(addDaysToDate(range.end, 1));
  }
  return start > range.start ? { start, end: range.end } : range;
}

/** The semester that contains `date`, or else the next one to start. */
export function findActiveSemester(semesters: Semester[], date: LocalDate): Semester | undefined {
  return sortBy(semesters, 'start').find(({ end }) => end >= date);
}
