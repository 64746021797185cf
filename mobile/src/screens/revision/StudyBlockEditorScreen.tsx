import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { findDeadlineForDate } from '../../domain/revision/placement';
import { isUpcoming } from '../../domain/revision/revisionInput';
import type { LocalDate } from '../../domain/time/localDate';
import { useInitialRecord } from '../../features/data/useInitialRecord';
import { useRecord } from '../../features/data/useRecord';
import { MissingDeadlineSheet } from '../../features/revision/MissingDeadlineSheet';
import { StudyBlockEditor } from '../../features/revision/StudyBlockEditor';
import { useRevisionData } from '../../features/revision/useRevisionData';

/** Without either id, the new block starts out for the nearest deadline. */
type StudyBlockEditorScreenProps = StaticScreenProps<{
  studyBlockId?: string;
  deadlineId?: string;
  /** The earliest date to suggest for a new block. */
  date?: LocalDate;
}>;

export function StudyBlockEditorScreen({
  route,
}: StudyBlockEditorScreenProps): ReactElement | null {
  const { studyBlockId, deadlineId, date } = route.params;
  const data = useRevisionData();
  const block = useInitialRecord('studyBlock', studyBlockId);
  const requestedDeadline = useRecord('deadline', block?.deadlineId ?? deadlineId);

  if (!data || block === undefined || requestedDeadline === undefined) return null;
  const deadlineForDate = date ? findDeadlineForDate(data, date) : undefined;
  const deadline =
    requestedDeadline ??
    deadlineForDate ??
    data.deadlines.find((other) => isUpcoming(other, data.now));
  if (!deadline) return <MissingDeadlineSheet />;
  return (
    <StudyBlockEditor data={data} block={block} initialDeadline={deadline} initialDate={date} />
  );
}
