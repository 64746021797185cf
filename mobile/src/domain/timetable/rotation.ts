import countBy from 'lodash/countBy';
import uniq from 'lodash/uniq';
import type { Holiday, Semester } from '../records/records';
import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekday,
  listDates,
  type LocalDate,
} from '../time/localDate';

export type RotationWeek = 'A' | 'B';

const SCHOOL_DAYS_PER_WEEK = 5;

function getWeekIndex(anchorDate: LocalDate, date: LocalDate): number {
  return Math.floor(countDaysBetween(anchorDate, date) / DAYS_PER_WEEK);
}

/** A week pauses the rotation when pausing holidays cover its Monday to Friday. */
function listPausedWeekIndexes(semester: Semester, holidays: Holiday[]): number[] {
  const pausedDates = holidays
    .filter(
      ({ pausesRotation, startDate, endDate }) =>
        pausesRotation && startDate <= semester.end && endDate >= semester.start,
    )
    .flatMap(({ startDate, endDate }) => listDates({ start: startDate, end: endDate }))
    .filter((date) => getWeekday(date) <= SCHOOL_DAYS_PER_WEEK);
  const dayCountsByWeek = countBy(uniq(pausedDates), (date) =>
    getWeekIndex(semester.rotationAnchorDate, date),
  );
  return Object.keys(dayCountsByWeek)
    .filter((weekIndex) => dayCountsByWeek[weekIndex] === SCHOOL_DAYS_PER_WEEK)
    .map(Number);
}

/** Returns the function that tells a date's week by counting weeks from the semester's anchor. */
export function createRotationLookup(
  semester: Semester,
  holidays: Holiday[],
): (date: LocalDate) => RotationWeek {
  const pausedWeekIndexes = listPausedWeekIndexes(semester, holidays);
  return (date) => {
    const weekIndex = getWeekIndex(semester.rotationAnchorDate, date);
    const pausedWeekCount = pausedWeekIndexes.filter(
      (index) => index >= Math.min(0, weekIndex) && index < Math.max(0, weekIndex),
    ).length;
    return (Math.abs(weekIndex) - pausedWeekCount) % 2 === 0 ? 'A' : 'B';
  };
}
