import { between, eq } from 'drizzle-orm';
import type { Orm } from '../../database/openDatabase';
import { deadlines } from '../../database/tables/planner.tables';
import { studyBlocks } from '../../database/tables/study.tables';
import type { Deadline, StudyBlock } from '../../domain/records/records';
import type { DateRange } from '../../domain/time/localDate';
import { combineDateTime, END_OF_DAY } from '../../domain/time/localTime';

/** The blocks that start in `range`, in order of `start`. A block without its deadline is left out. */
export async function readStudyBlocks(
  orm: Orm,
  range: DateRange,
): Promise<(StudyBlock & { deadline: Deadline })[]> {
  const rows = await orm
    .select({ block: studyBlocks, deadline: deadlines })
    .from(studyBlocks)
    .innerJoin(deadlines, eq(deadlines.id, studyBlocks.deadlineId))
    .where(between(studyBlocks.start, range.start, combineDateTime(range.end, END_OF_DAY)))
    .orderBy(studyBlocks.start);
  return rows.map(({ block, deadline }) => ({ ...block, deadline }));
}
