import type { CalendarEvent, Class, ClassException, Holiday, Semester } from '../records/records';
import { isDateInRange, type LocalDate } from '../time/localDate';
import { createRotationLookup, type RotationWeek } from './rotation';

export type Timetable = {
  semesters: Semester[];
  holidays: Holiday[];
  classes: Class[];
  exceptions: ClassException[];
  events: CalendarEvent[];
};

export function findSemester(semesters: Semester[], date: LocalDate): Semester | undefined {
  return semesters.find((semester) => isDateInRange(date, semester));
}

export function findHoliday(holidays: Holiday[], date: LocalDate): Holiday | undefined {
  return holidays.find(({ startDate, endDate }) => startDate <= date && date <= endDate);
}

export function hasRotation(classes: Class[], semester: Semester): boolean {
  return classes.some(
    ({ semesterId, rotation }) => semesterId === semester.id && rotation !== 'all',
  );
}

/** Returns `null` outside a semester, and in a semester whose classes do not rotate. */
export function findRotationWeek(
  { semesters, holidays, classes }: Timetable,
  date: LocalDate,
): RotationWeek | null {
  const semester = findSemester(semesters, date);
  return semester && hasRotation(classes, semester)
    ? createRotationLookup(semester, holidays)(date)
    : null;
}
