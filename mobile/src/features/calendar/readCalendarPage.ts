import type { Orm } from '../../database/openDatabase';
import {
  buildCalendarDays,
  findSchoolDayRotation,
  type CalendarDay,
} from '../../domain/calendar/calendarDays';
import type { Period } from '../../domain/calendar/period';
import type { RotationWeek } from '../../domain/timetable/rotation';
import { readHasRecords, type StoredType } from '../data/useHasRecords';
import { readDeadlinesInRange } from '../deadlines/useDeadlines';
import { readStudyBlocks } from '../revision/readStudyBlocks';
import { readTimetable } from '../schedule/readTimetable';

const CONTENT_TYPES: StoredType[] = ['class', 'deadline', 'calendarEvent', 'holiday'];

/** A period with its content. The header and the view both render from this one value. */
export type CalendarPage = Period & {
  days: CalendarDay[];
  rotationWeek: RotationWeek | null;
  /** True when no period has anything to show. */
  isCalendarEmpty: boolean;
};

export async function readCalendarPage(orm: Orm, { view, range }: Period): Promise<CalendarPage> {
  const [timetable, deadlines, studyBlocks, hasContent] = await Promise.all([
    readTimetable(orm, range),
    readDeadlinesInRange(orm, range),
    readStudyBlocks(orm, range),
    readHasRecords(orm, CONTENT_TYPES),
  ]);
  const days = buildCalendarDays({ timetable, deadlines, studyBlocks }, range);
  const rotationWeek = findSchoolDayRotation(timetable, days);
  return { view, range, days, rotationWeek, isCalendarEmpty: !hasContent };
}
