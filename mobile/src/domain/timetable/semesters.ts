import type { Semester } from '../records/records';
import { getWeekRange, type DateRange, type LocalDate, type Weekday } from '../time/localDate';

/** The usual half of a school year around `today`: September to January, or February to July. */
export function suggestSemesterRange(today: LocalDate): DateRange {
  const year = Number(today.slice(0, 4));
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
