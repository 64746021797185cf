import type { Orm } from '../../database/openDatabase';
import { entityTables } from '../../database/tables/entityTables';
import {
  buildCalendarDays,
  findSchoolDayRotation,
  type CalendarDay,
} from '../../domain/calendar/calendarDays';
import type { Period } from '../../domain/calendar/period';
import type { RotationWeek } from '../../domain/timetable/rotation';
import { readDeadlinesInRange } from '../deadlines/useDeadlines';
import { readStudyBlocks } from '../revision/readStudyBlocks';
import { readTimetable } from '../schedule/readTimetable';

const CONTENT_TYPES = ['class', 'deadline', 'calendarEvent', 'holiday'] as const;

/** A period with its content. The header and the view both render from this one value. */
export type CalendarPage = Period & {
  days: CalendarDay[];
  rotationWeek: RotationWeek | null;
  /** True when no period has anything to show. */
  isCalendarEmpty: boolean;
};

async function readIsCalendarEmpty(orm: Orm): Promise<boolean> {
  for (const entityType of CONTENT_TYPES) {
    const rows = await orm.select().from(entityTables[entityType]).limit(1);
    if (rows.length > 0) return false;
  }
  return true;
}

export async function readCalendarPage(orm: Orm, { view, range }: Period): Promise<CalendarPage> {
  const [timetable, deadlines, studyBlocks, isCalendarEmpty] = await Promise.all([
    readTimetable(orm, range),
    readDeadlinesInRange(orm, range),
    readStudyBlocks(orm, range),
    readIsCalendarEmpty(orm),
  ]);
  const days = buildCalendarDays({ timetable, deadlines, studyBlocks }, range);
  const rotationWeek = findSchoolDayRotation(timetable, days);
  return { view, range, days, rotationWeek, isCalendarEmpty };
}
