import findLast from 'lodash/findLast';
import min from 'lodash/min';
import type { Class, ClassException, Semester } from '../records/records';
import {
  countDaysBetween,
  intersectRanges,
  type DateRange,
  type LocalDate,
} from '../time/localDate';
import { doTimeRangesOverlap } from '../time/timeRange';

export type Rotation = Class['rotation'];

/** One A week and one B week, in which a student sees every class once and corrects it. */
const CORRECTION_DAY_COUNT = 14;

export function doRotationsOverlap(first: Rotation, second: Rotation): boolean {
  return first === 'all' || second === 'all' || first === second;
}

/** The class's own dates, with the semester's in place of a missing one. */
export function getClassRange(
  { startDate, endDate }: Pick<Class, 'startDate' | 'endDate'>,
  semester: Semester,
): DateRange {
  return { start: startDate ?? semester.start, end: endDate ?? semester.end };
}

export function doesClassStartBefore(
  timetableClass: Class,
  semester: Semester,
  date: LocalDate,
): boolean {
  return getClassRange(timetableClass, semester).start < date;
}

/** The number of days for which the running `semester` has had a class, or 0 if it is not running. */
export function calculateTimetableAgeDays(
  classes: Class[],
  semester: Semester,
  today: LocalDate,
): number {
  const firstDate = min(
    classes
      .filter(({ semesterId }) => semesterId === semester.id)
      .map(({ createdOn }) =>
        createdOn && createdOn > semester.start ? createdOn : semester.start,
      ),
  );
  return firstDate && today <= semester.end ? Math.max(0, countDaysBetween(firstDate, today)) : 0;
}

/** An edit to an established timetable is more likely a change than a correction. */
export function isTimetableEstablished(
  classes: Class[],
  semester: Semester,
  today: LocalDate,
): boolean {
  return calculateTimetableAgeDays(classes, semester, today) >= CORRECTION_DAY_COUNT;
}

/** The classes of `semester`, without those whose own end date has passed. */
export function listActiveClasses(classes: Class[], semester: Semester, today: LocalDate): Class[] {
  const date = today < semester.end ? today : semester.end;
  return classes.filter(
    ({ semesterId, endDate }) => semesterId === semester.id && (endDate ?? date) >= date,
  );
}

/** The classes with which the semester before `semester` ends. `semesters` must be in date order. */
export function listPreviousClasses(
  classes: Class[],
  semesters: Semester[],
  semester: Semester,
): Class[] {
  const previousSemester = findLast(semesters, ({ start }) => start < semester.start);
  return previousSemester ? listActiveClasses(classes, previousSemester, previousSemester.end) : [];
}

export function listClassExceptions(
  exceptions: ClassException[],
  classId: string | undefined,
): ClassException[] {
  return exceptions.filter((exception) => exception.classId === classId);
}

/** `classes` must be in order of creation. Returns an empty string if the subject has no room. */
export function findLastRoom(classes: Class[], subjectId: string | null): string {
  return (
    findLast(classes, (other) => other.subjectId === subjectId && other.room !== '')?.room ?? ''
  );
}

export function listOverlappingClasses(
  timetableClass: Class,
  classes: Class[],
  semester: Semester,
): Class[] {
  const range = getClassRange(timetableClass, semester);
  return classes.filter((other) => {
    const sharedRange = intersectRanges(range, getClassRange(other, semester));
    return (
      other.id !== timetableClass.id &&
      other.semesterId === semester.id &&
      other.weekdays.some((weekday) => timetableClass.weekdays.includes(weekday)) &&
      doRotationsOverlap(other.rotation, timetableClass.rotation) &&
      doTimeRangesOverlap(other, timetableClass) &&
      sharedRange.start <= sharedRange.end
    );
  });
}
