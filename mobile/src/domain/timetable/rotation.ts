import { millisecondsInWeek } from 'date-fns/constants';
import countBy from 'lodash/countBy';
import uniq from 'lodash/uniq';
import type { Holiday, Semester } from '../records/records';
import {
  addDaysToDate,
  DAYS_PER_WEEK,
  getWeekday,
  getWeekRange,
  isWeekend,
  listDates,
  SCHOOL_DAYS_PER_WEEK,
  type LocalDate,
  type Weekday,
} from '../time/localDate';

export type RotationWeek = 'A' | 'B';

function getWeekIndex(anchorDate: LocalDate, date: LocalDate): number {
  // A date without a time parses as UTC, where every week has the same length.
  return Math.floor((Date.parse(date) - Date.parse(anchorDate)) / millisecondsInWeek);
}

/** A week pauses the rotation when pausing holidays cover its Monday to Friday. */
function listPausedWeekIndexes(semester: Semester, holidays: Holiday[]): number[] {
  // The anchor lies outside a semester that was shortened, and the pauses up to it still count.
  const { start, end, rotationAnchorDate } = semester;
  const firstWeekIndex = Math.min(0, getWeekIndex(rotationAnchorDate, start));
  const firstDate = addDaysToDate(rotationAnchorDate, firstWeekIndex * DAYS_PER_WEEK);
  const lastDate = end > rotationAnchorDate ? end : rotationAnchorDate;
  const pausedDates = holidays
    .filter(
      ({ pausesRotation, startDate, endDate }) =>
        pausesRotation && startDate <= lastDate && endDate >= firstDate,
    )
    .flatMap(({ startDate, endDate }) => listDates({ start: startDate, end: endDate }))
    .filter((date) => !isWeekend(getWeekday(date)));
  const dayCountsByWeek = countBy(uniq(pausedDates), (date) =>
    getWeekIndex(rotationAnchorDate, date),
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

/** Returns the `rotationAnchorDate` that makes the week of `date` the given `week`. */
export function findRotationAnchor(
  semester: Semester,
  holidays: Holiday[],
  { date, week, firstWeekday }: { date: LocalDate; week: RotationWeek; firstWeekday: Weekday },
): LocalDate {
  let rotationAnchorDate = getWeekRange(date, firstWeekday).start;
  // A paused week does not count, so the A week before a B week can be several weeks back.
  while (createRotationLookup({ ...semester, rotationAnchorDate }, holidays)(date) !== week) {
    rotationAnchorDate = addDaysToDate(rotationAnchorDate, -DAYS_PER_WEEK);
  }
  return rotationAnchorDate;
}
