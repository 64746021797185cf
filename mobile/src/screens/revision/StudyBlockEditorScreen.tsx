import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { isUpcoming } from '../../domain/revision/revisionInput';
import { useInitialRecord } from '../../features/data/useInitialRecord';
import { useRecord } from '../../features/data/useRecord';
import { MissingDeadlineSheet } from '../../features/revision/MissingDeadlineSheet';
import { StudyBlockEditor } from '../../features/revision/StudyBlockEditor';
import { useRevisionData } from '../../features/revision/useRevisionData';

/** Without either id, the new block starts out for the nearest deadline. */
type StudyBlockEditorScreenProps = StaticScreenProps<{
  studyBlockId?: string;
  deadlineId?: string;
}>;

export function StudyBlockEditorScreen({
  route,
}: StudyBlockEditorScreenProps): ReactElement | null {
  const { studyBlockId, deadlineId } = route.params;
  const data = useRevisionData();
  const block = useInitialRecord('studyBlock', studyBlockId);
  const requestedDeadline = useRecord('deadline', block?.deadlineId ?? deadlineId);

  if (!data || block === undefined || requestedDeadline === undefined) return null;
  const deadline = requestedDeadline ?? data.deadlines.find((other) => isUpcoming(other, data.now));
  if (!deadline) return <MissingDeadlineSheet />;
  return <StudyBlockEditor data={data} block={block} initialDeadline={deadline} />;
}
