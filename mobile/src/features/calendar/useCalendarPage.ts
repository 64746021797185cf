import type { Period } from '../../domain/calendar/period';
import { useDatabaseQuery } from '../data/useDatabaseQuery';
import { TIMETABLE_TYPES } from '../schedule/readTimetable';
import { readCalendarPage, type CalendarPage } from './readCalendarPage';

/** Returns the page of the previous `period` until that of the current one has loaded. */
export function useCalendarPage(period: Period): CalendarPage | undefined {
  return useDatabaseQuery({
    key: ['calendarPage', period],
    dependsOn: [...TIMETABLE_TYPES, 'deadline', 'studyBlock'],
    keepsPreviousResult: true,
    read: (orm) => readCalendarPage(orm, period),
  });
}
