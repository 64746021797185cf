import { and, between, desc, eq, gte, isNull, notExists, or, sql } from 'drizzle-orm';
import type { Orm } from '../../database/openDatabase';
import { deadlines } from '../../database/tables/planner.tables';
import { grades } from '../../database/tables/study.tables';
import { getExamEnd } from '../../domain/deadlines/dueDates';
import type { Deadline } from '../../domain/records/records';
import { addDaysToDate, type LocalDate } from '../../domain/time/localDate';
import { useNow, useToday } from '../../services/useClock';
import { useDatabaseQuery } from '../data/useDatabaseQuery';
import { usePreference, type Preference } from '../preferences/usePreference';

const RECENT_DAY_COUNT = 21;
const MAX_DISMISSED_ID_COUNT = 100;
const DISMISSED_EXAM_IDS: Preference<string[]> = { key: 'dismissedGradePrompts', defaultValue: [] };

// A grade that was entered by hand has no `deadlineId`.
const isGradeOfExam = or(
  eq(grades.deadlineId, deadlines.id),
  and(
    isNull(grades.deadlineId),
    eq(grades.subjectId, deadlines.subjectId),
    gte(grades.date, sql`date(${deadlines.dueAt})`),
  ),
);

async function readRecentUngradedExams(orm: Orm, today: LocalDate): Promise<Deadline[]> {
  return orm
    .select()
    .from(deadlines)
    .where(
      and(
        between(deadlines.dueAt, addDaysToDate(today, -RECENT_DAY_COUNT), addDaysToDate(today, 1)),
        eq(deadlines.kind, 'exam'),
        notExists(orm.select().from(grades).where(isGradeOfExam)),
      ),
    )
    .orderBy(desc(deadlines.dueAt));
}

/** The latest recent exam that has ended, has no grade and was not dismissed. */
export function useUngradedExam(): {
  exam: Deadline | undefined;
  dismissExam: (examId: string) => void;
} {
  const today = useToday();
  const now = useNow();
  const [dismissedIds, setDismissedIds] = usePreference(DISMISSED_EXAM_IDS);
  const exams = useDatabaseQuery({
    key: ['ungradedExams', today],
    dependsOn: ['deadline', 'grade'],
    read: (orm) => readRecentUngradedExams(orm, today),
  });

  return {
    exam: exams?.find((exam) => getExamEnd(exam) <= now && !dismissedIds.includes(exam.id)),
    dismissExam: (examId) =>
      setDismissedIds([...dismissedIds, examId].slice(-MAX_DISMISSED_ID_COUNT)),
  };
}
