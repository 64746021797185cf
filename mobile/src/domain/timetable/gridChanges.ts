import without from 'lodash/without';
import { putRecord, updateRecord, type Change } from '../records/changes';
import type { Class, ClassException, Semester } from '../records/records';
import { getWeekday, type LocalDate, type Weekday } from '../time/localDate';
import type { TimeRange } from '../time/timeRange';
import { applyChanges } from './applyChanges';
import { deleteClass, splitClass, transferExceptions } from './classChanges';
import {
  doesClassStartBefore,
  doRotationsOverlap,
  listClassExceptions,
  type Rotation,
} from './classes';
import { isSamePeriod } from './periods';
import type { Timetable } from './timetable';

/** The classes of one semester that the grid shows, with their exceptions. */
export type Grid = Pick<Timetable, 'classes' | 'exceptions'> & {
  semester: Semester;
  today: LocalDate;
  /** When true, an edit applies from `today`. Otherwise it applies to a class's whole range. */
  keepsPastDates: boolean;
};
export type GridCell = { weekday: Weekday; period: TimeRange; rotation: Rotation };
export type CellValue = Pick<Class, 'subjectId' | 'room'>;
type ClassPattern = CellValue & TimeRange & Pick<Class, 'weekdays' | 'rotation'>;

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

/** Applies `buildChanges` to each class or, with `keepsPastDates`, to its part from today on. */
function editClasses(
  { exceptions: allExceptions, semester, today, keepsPastDates }: Grid,
  classes: Class[],
  generateId: () => string,
  buildChanges: (timetableClass: Class, exceptions: ClassException[]) => Change[],
): Change[] {
  return classes.flatMap((timetableClass) => {
    const exceptions = listClassExceptions(allExceptions, timetableClass.id);
    if (!keepsPastDates || !doesClassStartBefore(timetableClass, semester, today)) {
      return buildChanges(timetableClass, exceptions);
    }
    const selection = { timetableClass, exceptions, originalDate: today };
    const { followingPart, changes } = splitClass(selection, timetableClass, generateId);
    return [
      ...changes,
      ...buildChanges(followingPart, applyChanges('classException', exceptions, changes)),
    ];
  });
}

function addClass(
  { semester, today, keepsPastDates }: Grid,
  pattern: ClassPattern,
  id: string,
): Change {
  return putRecord('class', {
    ...pattern,
    id,
    semesterId: semester.id,
    startDate: keepsPastDates ? today : null,
    endDate: null,
    seriesId: null,
    createdOn: today,
  });
}

/** Keeps the class on its other weekdays, and in the week that `cell` does not cover. */
function removeFromCell(
  timetableClass: Class,
  exceptions: ClassException[],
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

  const otherWeekClass = {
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
    putRecord('class', otherWeekClass),
    ...transferExceptions(weekdayExceptions, otherWeekClass.id),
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
  const removeClasses = (classes: Class[]): Change[] =>
    editClasses(grid, classes, generateId, (timetableClass, exceptions) =>
      removeFromCell(timetableClass, exceptions, cell, generateId),
    );

  if (subjectClasses.length > 0) {
    return { outcome: 'removed', changes: removeClasses(subjectClasses) };
  }
  const pattern = { ...value, ...cell.period, weekdays: [cell.weekday], rotation: cell.rotation };
  return {
    outcome: cellClasses.length > 0 ? 'replaced' : 'added',
    changes: [...removeClasses(cellClasses), addClass(grid, pattern, generateId())],
  };
}

/** Makes the classes of week A weekly, and deletes those that only week B has. */
export function copyWeekAToB(grid: Grid, generateId: () => string): Change[] {
  const rotatingClasses = grid.classes.filter(({ rotation }) => rotation !== 'all');
  return editClasses(grid, rotatingClasses, generateId, ({ id, rotation }, exceptions) =>
    rotation === 'B'
      ? deleteClass(id, exceptions)
      : [updateRecord('class', id, { rotation: 'all' })],
  );
}

export function movePeriod(
  grid: Grid,
  period: TimeRange,
  nextPeriod: TimeRange,
  generateId: () => string,
): Change[] {
  const periodClasses = grid.classes.filter((other) => isSamePeriod(other, period));
  return editClasses(grid, periodClasses, generateId, ({ id }) => [
    updateRecord('class', id, nextPeriod),
  ]);
}

/** Adds the `classes` of another semester to the grid, without their own dates and exceptions. */
export function copyClasses(grid: Grid, classes: Class[], generateId: () => string): Change[] {
  return classes.map((timetableClass) => addClass(grid, timetableClass, generateId()));
}
