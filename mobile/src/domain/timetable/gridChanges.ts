import without from 'lodash/without';
import { putRecord, updateRecord, type Change } from '../records/changes';
import type { Class } from '../records/records';
import { getWeekday, type Weekday } from '../time/localDate';
import type { TimeRange } from '../time/timeRange';
import { deleteClass, transferExceptions } from './classChanges';
import { doRotationsOverlap, type Rotation } from './classes';
import { isSamePeriod } from './periods';
import type { Timetable } from './timetable';

/** The classes of one semester that the grid shows, with their exceptions. */
export type Grid = Pick<Timetable, 'classes' | 'exceptions'> & { semesterId: string };
export type GridCell = { weekday: Weekday; period: TimeRange; rotation: Rotation };
export type CellValue = Pick<Class, 'subjectId' | 'room'>;

const OPPOSITE_WEEKS = { A: 'B', B: 'A', all: null } as const;

export function listCellClasses(
  classes: Class[],
  { weekday, period, rotation }: GridCell,
): Class[] {
  return classes.filter(
    (timetableClass) =>
      timetableClass.weekdays.includes(weekday) &&
      isSamePeriod(timetableClass, period) &&
      doRotationsOverlap(timetableClass.rotation, rotation),
  );
}

/** Keeps the class on its other weekdays, and in the week that `cell` does not cover. */
function removeFromCell(
  { exceptions }: Grid,
  timetableClass: Class,
  cell: GridCell,
  generateId: () => string,
): Change[] {
  const { id } = timetableClass;
  const weekdays = without(timetableClass.weekdays, cell.weekday);
  const rotation = timetableClass.rotation === 'all' ? OPPOSITE_WEEKS[cell.rotation] : null;

  if (weekdays.length === 0) {
    return rotation ? [updateRecord('class', id, { rotation })] : deleteClass(id, exceptions);
  }
  if (!rotation) return [updateRecord('class', id, { weekdays })];

  const splitClass = {
    ...timetableClass,
    id: generateId(),
    seriesId: null,
    weekdays: [cell.weekday],
    rotation,
  };
  const weekdayExceptions = exceptions.filter(
    ({ classId, date }) => classId === id && getWeekday(date) === cell.weekday,
  );
  return [
    updateRecord('class', id, { weekdays }),
    putRecord('class', splitClass),
    ...transferExceptions(weekdayExceptions, splitClass.id),
  ];
}

/** Removes the subject of `value` from `cell` if it is there, and otherwise makes it the cell's class. */
export function toggleCell(
  grid: Grid,
  cell: GridCell,
  value: CellValue,
  generateId: () => string,
): { outcome: 'added' | 'replaced' | 'removed'; changes: Change[] } {
  const cellClasses = listCellClasses(grid.classes, cell);
  const subjectClasses = cellClasses.filter(({ subjectId }) => subjectId === value.subjectId);
  const removeClass = (timetableClass: Class): Change[] =>
    removeFromCell(grid, timetableClass, cell, generateId);

  if (subjectClasses.length > 0) {
    return { outcome: 'removed', changes: subjectClasses.flatMap(removeClass) };
  }
  const removals = cellClasses.flatMap(removeClass);
  const addition = putRecord('class', {
    ...value,
    ...cell.period,
    id: generateId(),
    semesterId: grid.semesterId,
    weekdays: [cell.weekday],
    rotation: cell.rotation,
    startDate: null,
    endDate: null,
    seriesId: null,
  });
  return { outcome: removals.length > 0 ? 'replaced' : 'added', changes: [...removals, addition] };
}

/** Makes the classes of week A weekly, and deletes those that only week B has. */
export function copyWeekAToB({ classes, exceptions }: Grid): Change[] {
  return classes.flatMap(({ id, rotation }) =>
    rotation === 'B' ? deleteClass(id, exceptions) : updateRecord('class', id, { rotation: 'all' }),
  );
}
