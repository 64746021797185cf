import { and, between, eq, gte, isNull, notInArray, or } from 'drizzle-orm';
import type { Orm } from '../../database/openDatabase';
import { deadlines, subjects } from '../../database/tables/planner.tables';
import { isOutstanding } from '../../domain/deadlines/countdown';
import type { Deadline } from '../../domain/records/records';
import type { DateRange } from '../../domain/time/localDate';
import { combineDateTime, END_OF_DAY } from '../../domain/time/localTime';
import { useNow, useToday } from '../../services/useClock';
import { useDatabaseQuery } from '../data/useDatabaseQuery';

export async function readDeadlinesInRange(
  orm: Orm,
  { start, end }: DateRange,
): Promise<Deadline[]> {
  return orm
    .select()
    .from(deadlines)
    .where(between(deadlines.dueAt, start, combineDateTime(end, END_OF_DAY)))
    .orderBy(deadlines.dueAt);
}

/** Upcoming exams and open assignments, passed ones included, in order of `dueAt`. */
export function useOutstandingDeadlines(): Deadline[] | undefined {
  const today = useToday();
  const now = useNow();
  const openDeadlines = useDatabaseQuery({
    key: ['openDeadlines', today],
    dependsOn: ['deadline'],
    keepsPreviousResult: true,
    read: (orm) =>
      orm
        .select()
        .from(deadlines)
        .where(
          and(
            eq(deadlines.status, 'open'),
            or(gte(deadlines.dueAt, today), eq(deadlines.kind, 'assignment')),
          ),
        )
        .orderBy(deadlines.dueAt),
  });
  return openDeadlines?.filter((deadline) => isOutstanding(deadline, now));
}

/** With `subjectId: null`, the deadlines that have no existing subject. */
export function useSubjectDeadlines(subjectId: string | null): Deadline[] | undefined {
  return useDatabaseQuery({
    key: ['subjectDeadlines', subjectId],
    dependsOn: ['deadline', 'subject'],
    read: (orm) => {
      const hasNoSubject = or(
        isNull(deadlines.subjectId),
        notInArray(deadlines.subjectId, orm.select({ id: subjects.id }).from(subjects)),
      );
      return orm
        .select()
        .from(deadlines)
        .where(subjectId ? eq(deadlines.subjectId, subjectId) : hasNoSubject)
        .orderBy(deadlines.dueAt);
    },
  });
}
