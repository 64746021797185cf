import type { Deadline } from '../../domain/records/records';

export function DeadlineStudyBlocks(_props: { deadline: Deadline }): null {
  return null;
}
