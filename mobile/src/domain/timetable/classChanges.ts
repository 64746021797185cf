import compact from 'lodash/compact';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import {
  deleteRecord,
  pickChangedFields,
  putRecord,
  saveRecord,
  updateRecord,
  type Change,
} from '../records/changes';
import { buildClassExceptionId } from '../records/naturalIds';
import type { Class, ClassException, Semester } from '../records/records';
import { addDaysToDate, type LocalDate } from '../time/localDate';
import type { TimeRange } from '../time/timeRange';
import { doesClassStartBefore, listClassExceptions } from './classes';
import { createOccurrence, type ClassOccurrence } from './expandClassOccurrences';
import { isSamePeriod } from './periods';
import { getSeriesId, listOtherParts, type EditScope } from './series';

/** A stored class with its exceptions, and the occurrence that the user selected. */
export type ClassSelection = {
  timetableClass: Class;
  exceptions: ClassException[];
  originalDate: LocalDate;
};

/** The fields of a class that an exception can override. */
const OCCURRENCE_FIELDS = ['startTime', 'endTime', 'room'];
const RANGE_FIELDS = ['semesterId', 'startDate', 'endDate'];

export function getSelectedOccurrence({
  timetableClass,
  exceptions,
  originalDate,
}: ClassSelection): ClassOccurrence {
  const exception = exceptions.find(({ date }) => date === originalDate);
  return createOccurrence(timetableClass, originalDate, exception);
}

/** Stores what `occurrence` overrides in its class. Without an override, it deletes the exception. */
export function saveOccurrence(timetableClass: Class, occurrence: ClassOccurrence): Change {
  const { originalDate, date, startTime, endTime, room, status } = occurrence;
  const id = buildClassExceptionId(timetableClass.id, originalDate);
  const hasClassTime = isSamePeriod(occurrence, timetableClass);
  const overrides = {
    newDate: date === originalDate ? null : date,
    newStart: hasClassTime ? null : startTime,
    newEndTime: hasClassTime ? null : endTime,
    newRoom: room === timetableClass.room ? null : room,
  };
  if (status !== 'cancelled' && Object.values(overrides).every((value) => value === null)) {
    return deleteRecord('classException', id);
  }
  return putRecord('classException', {
    ...overrides,
    id,
    classId: timetableClass.id,
    date: originalDate,
    kind: status === 'cancelled' ? 'cancelled' : 'moved',
  });
}

export function cancelOccurrence(selection: ClassSelection): Change {
  const occurrence = getSelectedOccurrence(selection);
  return saveOccurrence(selection.timetableClass, { ...occurrence, status: 'cancelled' });
}

/** A cancelled occurrence keeps its earlier move. A moved one returns to the class's pattern. */
export function restoreOccurrence(selection: ClassSelection): Change {
  const { timetableClass, originalDate } = selection;
  const occurrence = getSelectedOccurrence(selection);
  return saveOccurrence(
    timetableClass,
    occurrence.status === 'cancelled'
      ? { ...occurrence, status: 'scheduled' }
      : createOccurrence(timetableClass, originalDate),
  );
}

/** The id of an exception contains its class's id, so a transfer replaces the record. */
export function transferExceptions(exceptions: ClassException[], classId: string): Change[] {
  return exceptions.flatMap((exception) => [
    deleteRecord('classException', exception.id),
    putRecord('classException', {
      ...exception,
      id: buildClassExceptionId(classId, exception.date),
      classId,
    }),
  ]);
}

/** `exceptions` may include those of other classes, which are kept. */
export function deleteClass(classId: string, exceptions: ClassException[]): Change[] {
  return [
    deleteRecord('class', classId),
    ...listClassExceptions(exceptions, classId).map(({ id }) => deleteRecord('classException', id)),
  ];
}

/** The scopes that can hold the difference between the selected class and `editedClass`. */
export function listClassEditScopes(
  { timetableClass, originalDate }: ClassSelection,
  editedClass: Class,
  semester: Semester,
): EditScope[] {
  const fieldNames = Object.keys(pickChangedFields(editedClass, timetableClass));
  if (fieldNames.length === 0 || fieldNames.some((name) => RANGE_FIELDS.includes(name))) {
    return ['all'];
  }
  const hasEarlierDates =
    timetableClass.seriesId !== null ||
    doesClassStartBefore(timetableClass, semester, originalDate);
  return compact<EditScope>([
    fieldNames.every((name) => OCCURRENCE_FIELDS.includes(name)) && 'one',
    hasEarlierDates && 'following',
    'all',
  ]);
}

/** Both times if either changed, because they are valid only together. */
function pickChangedPeriod(editedClass: Class, timetableClass: Class): TimeRange | null {
  return isSamePeriod(editedClass, timetableClass)
    ? null
    : pick(editedClass, 'startTime', 'endTime');
}

/** Ends the class before `originalDate`, and continues it as `editedClass` in a new part. */
export function splitClass(
  { timetableClass, exceptions, originalDate }: ClassSelection,
  editedClass: Class,
  generateId: () => string,
): { followingPart: Class; changes: Change[] } {
  const followingPart = {
    ...editedClass,
    id: generateId(),
    seriesId: getSeriesId(timetableClass),
    startDate: originalDate,
  };
  const followingExceptions = exceptions.filter(({ date }) => date >= originalDate);
  const changes = [
    updateRecord('class', timetableClass.id, { endDate: addDaysToDate(originalDate, -1) }),
    putRecord('class', followingPart),
    ...transferExceptions(followingExceptions, followingPart.id),
  ];
  return { followingPart, changes };
}

/** Ends the class before `originalDate`, and deletes its exceptions from that date on. */
export function truncateClass({
  timetableClass,
  exceptions,
  originalDate,
}: ClassSelection): Change[] {
  return [
    updateRecord('class', timetableClass.id, { endDate: addDaysToDate(originalDate, -1) }),
    ...exceptions
      .filter(({ date }) => date >= originalDate)
      .map(({ id }) => deleteRecord('classException', id)),
  ];
}

export function editClass(
  selection: ClassSelection,
  editedClass: Class,
  scope: EditScope,
  generateId: () => string,
): Change[] {
  const { timetableClass, originalDate } = selection;
  switch (scope) {
    case 'one':
      return [
        saveOccurrence(timetableClass, {
          ...getSelectedOccurrence(selection),
          ...pickChangedPeriod(editedClass, timetableClass),
          ...(editedClass.room !== timetableClass.room && { room: editedClass.room }),
        }),
      ];
    case 'following':
      return timetableClass.startDate === originalDate
        ? [saveRecord('class', editedClass, timetableClass)]
        : splitClass(selection, editedClass, generateId).changes;
    case 'all':
      return [saveRecord('class', editedClass, timetableClass)];
  }
}

/** Applies the edited fields to the other parts of the class's series that `scope` covers. */
export function propagateClassEdit(
  { timetableClass, originalDate }: ClassSelection,
  editedClass: Class,
  scope: EditScope,
  classes: Class[],
): Change[] {
  if (scope === 'one') return [];
  const fields = {
    ...omit(pickChangedFields(editedClass, timetableClass), RANGE_FIELDS),
    ...pickChangedPeriod(editedClass, timetableClass),
  };
  return listOtherParts(classes, timetableClass)
    .filter(({ startDate }) => scope === 'all' || (startDate !== null && startDate > originalDate))
    .map(({ id }) => updateRecord('class', id, fields));
}
