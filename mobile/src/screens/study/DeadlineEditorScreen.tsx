import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { getNextClassRange } from '../../domain/timetable/schedule';
import { useInitialRecord } from '../../features/data/useInitialRecord';
import { DeadlineEditor } from '../../features/deadlines/DeadlineEditor';
import type { DeadlineDefaults } from '../../features/deadlines/useDeadlineEditor';
import { DeadlineStudyBlocks } from '../../features/revision/DeadlineStudyBlocks';
import { useSchedule } from '../../features/schedule/useSchedule';
import { useToday } from '../../services/useClock';

type DeadlineEditorScreenProps = StaticScreenProps<{ deadlineId?: string } & DeadlineDefaults>;

export function DeadlineEditorScreen({ route }: DeadlineEditorScreenProps): ReactElement | null {
  const { deadlineId, ...defaults } = route.params;
  // A fixed range keeps the form mounted when the date changes at midnight.
  const [start] = useState(useToday());
  const schedule = useSchedule(getNextClassRange(start));
  const deadline = useInitialRecord('deadline', deadlineId);

  if (deadline === undefined || !schedule) return null;
  return (
    <DeadlineEditor deadline={deadline} defaults={defaults} schedule={schedule}>
      {deadline && <DeadlineStudyBlocks deadline={deadline} />}
    </DeadlineEditor>
  );
}
