import keyBy from 'lodash/keyBy';
import memoize from 'lodash/memoize';
import { buildClassExceptionId } from '../records/naturalIds';
import type { Class, ClassException } from '../records/records';
import {
  getWeekday,
  intersectRanges,
  isDateInRange,
  listDates,
  type DateRange,
  type LocalDate,
  type Weekday,
} from '../time/localDate';
import { moveTimeRange, type TimeRange } from '../time/timeRange';
import { createRotationLookup } from './rotation';
import { findHoliday, type Timetable } from './timetable';

export type ClassOccurrence = TimeRange & {
  classId: string;
  subjectId: string;
  /** The date that the class's pattern gives, which identifies the occurrence after a move. */
  originalDate: LocalDate;
  date: LocalDate;
  room: string;
  status: 'scheduled' | 'moved' | 'cancelled';
};

export function createOccurrence(
  timetableClass: Class,
  originalDate: LocalDate,
  exception?: ClassException,
): ClassOccurrence {
  const { startTime, endTime } = exception?.newStart
    ? moveTimeRange(timetableClass, exception.newStart)
    : timetableClass;
  return {
    classId: timetableClass.id,
    subjectId: timetableClass.subjectId,
    originalDate,
    date: exception?.newDate ?? originalDate,
    startTime,
    endTime: exception?.newEndTime ?? endTime,
    room: exception?.newRoom ?? timetableClass.room,
    status: exception?.kind ?? 'scheduled',
  };
}

/** Returns the occurrences that fall in `range`, cancelled ones included, in no particular order. */
export function expandClassOccurrences(
  { semesters, holidays, classes, exceptions }: Omit<Timetable, 'events'>,
  range: DateRange,
): ClassOccurrence[] {
  const exceptionsById = keyBy(exceptions, ({ classId, date }) =>
    buildClassExceptionId(classId, date),
  );
  const datesMovedIntoRange = exceptions
    .filter(({ newDate }) => newDate && isDateInRange(newDate, range))
    .map(({ date }) => date);
  const occurrences: ClassOccurrence[] = [];

  for (const semester of semesters) {
    const semesterClasses = classes.filter(({ semesterId }) => semesterId === semester.id);
    if (semesterClasses.length === 0) continue;
    const getRotationWeek = createRotationLookup(semester, holidays);
    const listWeekdayClasses = memoize((weekday: Weekday) =>
      semesterClasses.filter(({ weekdays }) => weekdays.includes(weekday)),
    );
    const dates = listDates(intersectRanges(semester, range));

    for (const date of new Set([...dates, ...datesMovedIntoRange])) {
      if (!isDateInRange(date, semester)) continue;
      const weekdayClasses = listWeekdayClasses(getWeekday(date));
      if (weekdayClasses.length === 0) continue;
      const rotationWeek = getRotationWeek(date);
      const isHoliday = findHoliday(holidays, date) !== undefined;

      for (const timetableClass of weekdayClasses) {
        const { rotation, startDate, endDate } = timetableClass;
        if (rotation !== 'all' && rotation !== rotationWeek) continue;
        if (date < (startDate ?? date) || date > (endDate ?? date)) continue;

        const occurrence = createOccurrence(
          timetableClass,
          date,
          exceptionsById[buildClassExceptionId(timetableClass.id, date)],
        );
        const isRemovedByHoliday = isHoliday && occurrence.date === date;
        if (!isRemovedByHoliday && isDateInRange(occurrence.date, range))
          occurrences.push(occurrence);
      }
    }
  }
  return occurrences;
}
