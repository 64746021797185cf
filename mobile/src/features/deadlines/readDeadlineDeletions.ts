import type { Orm } from '../../database/openDatabase';
import { readDeletions } from '../../database/readDeletions';
import { isOneOf } from '../../database/rows';
import { studyBlocks } from '../../database/tables/study.tables';
import { deleteRecord, type Change } from '../../domain/records/changes';

/** Returns the changes that delete the deadlines and their study blocks. Their grades stay. */
export async function readDeadlineDeletions(orm: Orm, deadlineIds: string[]): Promise<Change[]> {
  const blockDeletions = await readDeletions(
    orm,
    'studyBlock',
    isOneOf(studyBlocks.deadlineId, deadlineIds),
  );
  return [...deadlineIds.map((id) => deleteRecord('deadline', id)), ...blockDeletions];
}
