import type { Class, Semester } from '../../../domain/records/records';
import { isValidTimeRange } from '../../../domain/time/timeRange';

/** The form holds the whole semester, because the editor can create it or change its rotation. */
export type ClassValues = Omit<Class, 'id' | 'semesterId'> & { semester: Semester };

/** The `subjectId` of a form in which no subject is chosen yet. */
export const NO_SUBJECT_ID = '';

export function toClassValues(
  { id, semesterId, ...fields }: Class,
  semester: Semester,
): ClassValues {
  return { ...fields, semester };
}

export function toClass({ semester, room, ...fields }: ClassValues, id: string): Class {
  return { ...fields, id, semesterId: semester.id, room: room.trim() };
}

export function areClassValuesValid(values: ClassValues): boolean {
  return (
    values.subjectId !== NO_SUBJECT_ID && values.weekdays.length > 0 && isValidTimeRange(values)
  );
}
