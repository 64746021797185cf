import findLast from 'lodash/findLast';
import type { Class, ClassException, Semester } from '../records/records';
import { intersectRanges, type DateRange, type LocalDate } from '../time/localDate';
import { doTimeRangesOverlap } from '../time/timeRange';

export type Rotation = Class['rotation'];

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

/** The classes of `semester`, without those whose own end date has passed. */
export function listActiveClasses(classes: Class[], semester: Semester, today: LocalDate): Class[] {
  const date = today < semester.end ? today : semester.end;
  return classes.filter(
    ({ semesterId, endDate }) => semesterId === semester.id && (endDate ?? date) >= date,
  );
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
