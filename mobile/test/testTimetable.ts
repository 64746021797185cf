import uniqueId from 'lodash/uniqueId';
import { buildEntity } from '../../dev/fixtures/testRecords';
import type { Change } from '../src/domain/records/changes';
import { buildClassExceptionId } from '../src/domain/records/naturalIds';
import type { ClassException } from '../src/domain/records/records';
import { applyChanges } from '../src/domain/timetable/applyChanges';
import { buildSchedule } from '../src/domain/timetable/schedule';
import type { Timetable } from '../src/domain/timetable/timetable';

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
  return {
    ...timetable,
    classes: applyChanges('class', timetable.classes, changes),
    exceptions: applyChanges('classException', timetable.exceptions, changes),
    events: applyChanges('calendarEvent', timetable.events, changes),
  };
}

/** The day of the month and start time of each item in March 2027: `10 09:00`. */
export function listMarchStarts(timetable: Timetable) {
  return buildSchedule(timetable, MARCH).map(
    ({ date, startTime }) => `${date.slice(8)} ${startTime}`,
  );
}
