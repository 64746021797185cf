import { eq } from 'drizzle-orm';
import { studyBlocks } from '../../database/tables/study.tables';
import { type Deadline, type StudyBlock } from '../../domain/records/records';
import { calculateProgress, type RevisionProgress } from '../../domain/revision/progress';
import type { StudyBlockWithDeadline } from '../../domain/revision/studyBlocks';
import { useNow, useToday } from '../../services/useClock';
import { useDatabaseQuery } from '../data/useDatabaseQuery';
import { readPlanBlocks, readStudyBlocks } from './readStudyBlocks';

export function useTodayBlocks(): StudyBlockWithDeadline[] | undefined {
  const today = useToday();
  return useDatabaseQuery({
    key: ['todayStudyBlocks', today],
    dependsOn: ['studyBlock', 'deadline'],
    read: (orm) => readStudyBlocks(orm, { start: today, end: today }),
  });
}

export function usePlanBlocks(): StudyBlockWithDeadline[] | undefined {
  const today = useToday();
  return useDatabaseQuery({
    key: ['planStudyBlocks', today],
    dependsOn: ['studyBlock', 'deadline'],
    keepsPreviousResult: true,
    read: (orm) => readPlanBlocks(orm, today),
  });
}

export function useDeadlineBlocks(deadlineId: string): StudyBlock[] | undefined {
  return useDatabaseQuery({
    key: ['deadlineStudyBlocks', deadlineId],
    dependsOn: ['studyBlock'],
    read: (orm) =>
      orm
        .select()
        .from(studyBlocks)
        .where(eq(studyBlocks.deadlineId, deadlineId))
        .orderBy(studyBlocks.start),
  });
}

/** `undefined` while loading, and for a deadline without blocks. */
export function useDeadlineProgress(deadline: Deadline): RevisionProgress | undefined {
  const now = useNow();
  const blocks = useDeadlineBlocks(deadline.id);
  return blocks?.length ? calculateProgress(deadline, blocks, now) : undefined;
}
