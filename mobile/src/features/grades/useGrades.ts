import { count, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import type { Orm } from '../../database/openDatabase';
import { subjects } from '../../database/tables/planner.tables';
import { grades } from '../../database/tables/study.tables';
import type { GradeTotals } from '../../domain/grades/averages';
import type { Grade } from '../../domain/records/records';
import { useDatabaseQuery } from '../data/useDatabaseQuery';

/** `subjectId` is `null` for the grades whose subject no longer exists. */
export type GradeSummary = GradeTotals & { subjectId: string | null; gradeCount: number };

/** One summary for each subject that has grades. */
export function useGradeSummaries(): GradeSummary[] | undefined {
  return useDatabaseQuery({
    key: ['gradeSummaries'],
    dependsOn: ['grade', 'subject'],
    read: (orm) =>
      orm
        .select({
          subjectId: subjects.id,
          gradeCount: count(),
          weightSum: sql<number>`sum(${grades.weight})`,
          weightedScoreSum: sql<number>`sum(${grades.score} * ${grades.weight})`,
        })
        .from(grades)
        .leftJoin(subjects, eq(subjects.id, grades.subjectId))
        .groupBy(subjects.id),
  });
}

/** Oldest first. With `subjectId: null`, the grades that have no existing subject. */
export async function readSubjectGrades(orm: Orm, subjectId: string | null): Promise<Grade[]> {
  return orm
    .select(getTableColumns(grades))
    .from(grades)
    .leftJoin(subjects, eq(subjects.id, grades.subjectId))
    .where(subjectId ? eq(grades.subjectId, subjectId) : isNull(subjects.id))
    .orderBy(grades.date, grades.id);
}

export function useSubjectGrades(subjectId: string | null): Grade[] | undefined {
  return useDatabaseQuery({
    key: ['subjectGrades', subjectId],
    dependsOn: ['grade', 'subject'],
    read: (orm) => readSubjectGrades(orm, subjectId),
  });
}
