import { between, eq, gte, inArray, or, type SQL } from 'drizzle-orm';
import type { Orm } from '../../database/openDatabase';
import { deadlines } from '../../database/tables/planner.tables';
import { studyBlocks } from '../../database/tables/study.tables';
import type { StudyBlockWithDeadline } from '../../domain/revision/studyBlocks';
import type { DateRange, LocalDate } from '../../domain/time/localDate';
import { combineDateTime, END_OF_DAY } from '../../domain/time/localTime';

/** In order of `start`. A block whose deadline is absent is left out. */
async function readMatchingBlocks(orm: Orm, condition?: SQL): Promise<StudyBlockWithDeadline[]> {
  const rows = await orm
    .select({ block: studyBlocks, deadline: deadlines })
    .from(studyBlocks)
    .innerJoin(deadlines, eq(deadlines.id, studyBlocks.deadlineId))
    .where(condition)
    .orderBy(studyBlocks.start);
  return rows.map(({ block, deadline }) => ({ ...block, deadline }));
}

/** The blocks that start in `range`, in order of `start`. */
export function readStudyBlocks(orm: Orm, range: DateRange): Promise<StudyBlockWithDeadline[]> {
  return readMatchingBlocks(
    orm,
    between(studyBlocks.start, range.start, combineDateTime(range.end, END_OF_DAY)),
  );
}

/** The blocks from `today` on, and the earlier blocks of deadlines that are due from `today` on. */
export function readPlanBlocks(orm: Orm, today: LocalDate): Promise<StudyBlockWithDeadline[]> {
  const deadlineIds = orm
    .select({ id: deadlines.id })
    .from(deadlines)
    .where(gte(deadlines.dueAt, today));
  return readMatchingBlocks(
    orm,
    or(gte(studyBlocks.start, today), inArray(studyBlocks.deadlineId, deadlineIds)),
  );
}
