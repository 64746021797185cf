import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/chart/ProgressBar';
import { Column } from '../../components/Stack';
import type { RevisionProgress } from '../../domain/revision/progress';
import { useTheme } from '../../theme/ThemeProvider';
import { useSubjectLookup } from '../subjects/SubjectsProvider';
import { useProgressFormatter } from './useProgressFormatter';

type RevisionProgressBarProps = { progress: RevisionProgress; trackColor?: string };

export function RevisionProgressBar({
  progress,
  trackColor,
}: RevisionProgressBarProps): ReactElement {
  const { tints } = useTheme();
  const getSubject = useSubjectLookup();
  const formatProgress = useProgressFormatter();
  return (
    <Column gap="sm">
      <ProgressBar
        progress={progress.doneMinutes / progress.targetMinutes}
        color={tints[getSubject(progress.deadline.subjectId).tint].content}
        trackColor={trackColor}
      />
      <AppText variant="caption">{formatProgress(progress)}</AppText>
    </Column>
  );
}
