import uniqueId from 'lodash/uniqueId';
import { buildEntity } from '../../dev/fixtures/testRecords';
import { applyChange } from '../src/domain/records/applyChange';
import type { Change } from '../src/domain/records/changes';
import { buildClassExceptionId } from '../src/domain/records/naturalIds';
import type { ClassException } from '../src/domain/records/records';
import { buildSchedule } from '../src/domain/timetable/schedule';
import type { Timetable } from '../src/domain/timetable/timetable';

const COLLECTION_NAMES = {
  class: 'classes',
  classException: 'exceptions',
  calendarEvent: 'events',
};

export const MARCH = { start: '2027-03-01', end: '2027-03-31' };

export function generateId() {
  return uniqueId('generated');
}

/** By default, one class on Wednesdays at 10:00. The week of 8 March 2027 is week A. */
export function buildTestTimetable(overrides?: Partial<Timetable>): Timetable {
  return {
    semesters: [buildEntity('semester')],
    classes: [buildEntity('class')],
    holidays: [],
    exceptions: [],
    events: [],
    ...overrides,
  };
}

export function buildTestException(date: string, overrides?: Partial<ClassException>) {
  return buildEntity('classException', {
    id: buildClassExceptionId('class', date),
    date,
    ...overrides,
  });
}

export function applyTimetableChanges(timetable: Timetable, changes: Change[]): Timetable {
  const result = { ...timetable };
  for (const change of changes) {
    const name = COLLECTION_NAMES[change.entityType];
    const changeResult = applyChange(
      change,
      result[name].find(({ id }) => id === change.id) ?? null,
    );
    if (!changeResult) continue;
    result[name] = result[name].filter(({ id }) => id !== change.id);
    if (changeResult.nextFields) result[name].push({ ...changeResult.nextFields, id: change.id });
  }
  return result;
}

/** The day of the month and start time of each item in March 2027: `10 09:00`. */
export function listMarchStarts(timetable: Timetable) {
  return buildSchedule(timetable, MARCH).map(
    ({ date, startTime }) => `${date.slice(8)} ${startTime}`,
  );
}
