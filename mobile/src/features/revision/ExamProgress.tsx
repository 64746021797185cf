import type { ReactElement } from 'react';
import type { Deadline } from '../../domain/records/records';
import { calculateProgress } from '../../domain/revision/progress';
import { useNow } from '../../services/useClock';
import { useTheme } from '../../theme/ThemeProvider';
import { RevisionProgressBar } from './RevisionProgressBar';
import { useDeadlineBlocks } from './useStudyBlocks';

/** Renders nothing for an exam without blocks. */
export function ExamProgress({ exam }: { exam: Deadline }): ReactElement | null {
  const { colors } = useTheme();
  const now = useNow();
  const blocks = useDeadlineBlocks(exam.id);

  if (!blocks?.length) return null;
  return (
    <RevisionProgressBar
      progress={calculateProgress(exam, blocks, now)}
      trackColor={colors.surface}
    />
  );
}
