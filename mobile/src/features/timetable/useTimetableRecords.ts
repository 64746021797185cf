import { eq, inArray } from 'drizzle-orm';
import type { Orm } from '../../database/openDatabase';
import {
  classes,
  classExceptions,
  holidays,
  semesters,
} from '../../database/tables/planner.tables';
import type { ClassException } from '../../domain/records/records';
import type { Timetable } from '../../domain/timetable/timetable';
import { useDatabaseQuery } from '../data/useDatabaseQuery';

/** Semesters and holidays are in date order, and classes in order of creation. */
export type TimetableRecords = Pick<Timetable, 'semesters' | 'holidays' | 'classes'>;

export function useTimetableRecords(): TimetableRecords | undefined {
  return useDatabaseQuery({
    key: ['timetableRecords'],
    dependsOn: ['semester', 'holiday', 'class'],
    read: async (orm) => {
      const [semesterRows, holidayRows, classRows] = await Promise.all([
        orm.select().from(semesters).orderBy(semesters.start),
        orm.select().from(holidays).orderBy(holidays.startDate),
        orm.select().from(classes).orderBy(classes.id),
      ]);
      return { semesters: semesterRows, holidays: holidayRows, classes: classRows };
    },
  });
}

/** In date order, and empty without a `classId`. */
export function useClassExceptions(classId = ''): ClassException[] | undefined {
  return useDatabaseQuery({
    key: ['classExceptions', classId],
    dependsOn: ['classException'],
    read: (orm) =>
      orm
        .select()
        .from(classExceptions)
        .where(eq(classExceptions.classId, classId))
        .orderBy(classExceptions.date),
  });
}

export async function readSemesterClasses(
  orm: Orm,
  semesterId: string,
): Promise<Pick<Timetable, 'classes' | 'exceptions'>> {
  const isInSemester = eq(classes.semesterId, semesterId);
  const classIds = orm.select({ id: classes.id }).from(classes).where(isInSemester);
  const [classRows, exceptions] = await Promise.all([
    orm.select().from(classes).where(isInSemester),
    orm.select().from(classExceptions).where(inArray(classExceptions.classId, classIds)),
  ]);
  return { classes: classRows, exceptions };
}
