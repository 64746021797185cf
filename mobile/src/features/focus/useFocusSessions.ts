import { and, desc, gte, lt } from 'drizzle-orm';
import type { Orm } from '../../database/openDatabase';
import { focusSessions } from '../../database/tables/study.tables';
import type { FocusSession } from '../../domain/records/records';
import { addDaysToDate, type DateRange, type LocalDate } from '../../domain/time/localDate';
import { combineDateTime, parseLocalDateTime, START_OF_DAY } from '../../domain/time/localTime';
import { useDatabaseQuery } from '../data/useDatabaseQuery';

function toStartInstant(date: LocalDate): string {
  return parseLocalDateTime(combineDateTime(date, START_OF_DAY)).toISOString();
}

/** The sessions that started on a local date in `range`, newest first. */
export async function readFocusSessions(orm: Orm, range: DateRange): Promise<FocusSession[]> {
  const startInstant = toStartInstant(range.start);
  const endInstant = toStartInstant(addDaysToDate(range.end, 1));
  const { startedAt } = focusSessions;
  return orm
    .select()
    .from(focusSessions)
    .where(and(gte(startedAt, startInstant), lt(startedAt, endInstant)))
    .orderBy(desc(startedAt));
}

/** When `range` changes, the previous result stays until the next one has loaded. */
export function useFocusSessions(range: DateRange): FocusSession[] | undefined {
  return useDatabaseQuery({
    // The instant changes with the time zone.
    key: ['focusSessions', toStartInstant(range.start), range.end],
    dependsOn: ['focusSession'],
    read: (orm) => readFocusSessions(orm, range),
    keepsPreviousResult: true,
  });
}
