import { and, between, gte, inArray, lte, or } from 'drizzle-orm';
import type { DataType, Orm } from '../../database/openDatabase';
import {
  calendarEvents,
  classes,
  classExceptions,
  holidays,
  semesters,
} from '../../database/tables/planner.tables';
import { addDaysToDate, DAYS_PER_WEEK, type DateRange } from '../../domain/time/localDate';
import { combineDateTime, END_OF_DAY } from '../../domain/time/localTime';
import { buildSchedule, type ScheduleItem } from '../../domain/timetable/schedule';
import type { Timetable } from '../../domain/timetable/timetable';

export const TIMETABLE_TYPES: DataType[] = [
  'semester',
  'holiday',
  'class',
  'classException',
  'calendarEvent',
];

/** Reads every semester and holiday, and the classes, exceptions and events that can touch `range`. */
export async function readTimetable(orm: Orm, { start, end }: DateRange): Promise<Timetable> {
  const isMovedIntoRange = between(classExceptions.newDate, start, end);
  const semesterIds = orm
    .select({ id: semesters.id })
    .from(semesters)
    .where(and(lte(semesters.start, end), gte(semesters.end, start)));
  const movedClassIds = orm
    .select({ id: classExceptions.classId })
    .from(classExceptions)
    .where(isMovedIntoRange);

  const [semesterRows, holidayRows, classRows, exceptions, events] = await Promise.all([
    orm.select().from(semesters).orderBy(semesters.start),
    orm.select().from(holidays).orderBy(holidays.startDate),
    orm
      .select()
      .from(classes)
      .where(or(inArray(classes.semesterId, semesterIds), inArray(classes.id, movedClassIds))),
    orm
      .select()
      .from(classExceptions)
      .where(or(between(classExceptions.date, start, end), isMovedIntoRange)),
    orm
      .select()
      .from(calendarEvents)
      .where(
        and(
          lte(calendarEvents.startAt, combineDateTime(end, END_OF_DAY)),
          or(
            gte(calendarEvents.endAt, start),
            gte(calendarEvents.recurrenceEndDate, addDaysToDate(start, -DAYS_PER_WEEK)),
          ),
        ),
      ),
  ]);
  return { semesters: semesterRows, holidays: holidayRows, classes: classRows, exceptions, events };
}

/** The classes and events that take place in `range`, in time order. */
export async function readSchedule(orm: Orm, range: DateRange): Promise<ScheduleItem[]> {
  return buildSchedule(await readTimetable(orm, range), range);
}
