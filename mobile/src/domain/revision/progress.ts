import sumBy from 'lodash/sumBy';
import type { Deadline, StudyBlock } from '../records/records';
import type { LocalDateTime } from '../time/localTime';
import { calculateTargetMinutes } from './revisionInput';
import { isPending } from './studyBlocks';

export type RevisionProgress = {
  deadline: Deadline;
  targetMinutes: number;
  doneMinutes: number;
  /** The part of the target that is neither done nor pending. Negative when there is a surplus. */
  unplacedMinutes: number;
};

export function calculateProgress(
  deadline: Deadline,
  blocks: StudyBlock[],
  now: LocalDateTime,
): RevisionProgress {
  const ownBlocks = blocks.filter(({ deadlineId }) => deadlineId === deadline.id);
  const pendingBlocks = ownBlocks.filter(
    (block) => isPending(block, now) && block.start < deadline.dueAt,
  );
  const targetMinutes = calculateTargetMinutes(deadline.weight);
  const doneMinutes = sumBy(ownBlocks, ({ done, minutes }) => (done ? minutes : 0));
  return {
    deadline,
    targetMinutes,
    doneMinutes,
    unplacedMinutes: targetMinutes - doneMinutes - sumBy(pendingBlocks, 'minutes'),
  };
}
