import { semesters } from '../../database/tables/planner.tables';
import type { Semester } from '../../domain/records/records';
import type { DateRange } from '../../domain/time/localDate';
import type { ScheduleItem } from '../../domain/timetable/schedule';
import type { Timetable } from '../../domain/timetable/timetable';
import { useDatabaseQuery } from '../data/useDatabaseQuery';
import { readSchedule, readTimetable, TIMETABLE_TYPES } from './readTimetable';

export function useSemesters(): Semester[] | undefined {
  return useDatabaseQuery({
    key: ['semesters'],
    dependsOn: ['semester'],
    read: (orm) => orm.select().from(semesters).orderBy(semesters.start),
  });
}

export function useTimetable(range: DateRange): Timetable | undefined {
  return useDatabaseQuery({
    key: ['timetable', range],
    dependsOn: TIMETABLE_TYPES,
    read: (orm) => readTimetable(orm, range),
  });
}

export function useSchedule(range: DateRange): ScheduleItem[] | undefined {
  return useDatabaseQuery({
    key: ['schedule', range],
    dependsOn: TIMETABLE_TYPES,
    read: (orm) => readSchedule(orm, range),
  });
}
