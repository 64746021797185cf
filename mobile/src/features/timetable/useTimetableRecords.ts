import {
  classes,
  classExceptions,
  holidays,
  semesters,
} from '../../database/tables/planner.tables';
import type { Timetable } from '../../domain/timetable/timetable';
import { useDatabaseQuery } from '../data/useDatabaseQuery';

/** Classes are in order of creation, and the other records in date order. */
export type TimetableRecords = Omit<Timetable, 'events'>;

/** Reads all semesters at once: classes are patterns, so a semester has only dozens of rows. */
export function useTimetableRecords(): TimetableRecords | undefined {
  return useDatabaseQuery({
    key: ['timetableRecords'],
    dependsOn: ['semester', 'holiday', 'class', 'classException'],
    read: async (orm) => {
      const [semesterRows, holidayRows, classRows, exceptions] = await Promise.all([
        orm.select().from(semesters).orderBy(semesters.start),
        orm.select().from(holidays).orderBy(holidays.startDate),
        orm.select().from(classes).orderBy(classes.id),
        orm.select().from(classExceptions).orderBy(classExceptions.date),
      ]);
      return { semesters: semesterRows, holidays: holidayRows, classes: classRows, exceptions };
    },
  });
}
