import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/chart/ProgressBar';
import { Column } from '../../components/Stack';
import type { RevisionProgress } from '../../domain/revision/progress';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { useSubjectLookup } from '../subjects/SubjectsProvider';

/** "2 h of 3 h revised". */
export function useProgressText({ doneMinutes, targetMinutes }: RevisionProgress): string {
  const { t } = useTranslation('revision');
  const { formatDuration } = useFormatter();
  const target = formatDuration(targetMinutes);
  const done = formatDuration(doneMinutes);
  if (doneMinutes === 0) return t('progress.notStarted', { target });
  return doneMinutes < targetMinutes
    ? t('progress.partial', { done, target })
    : t('progress.complete', { done });
}

type RevisionProgressBarProps = { progress: RevisionProgress; trackColor?: string };

export function RevisionProgressBar({
  progress,
  trackColor,
}: RevisionProgressBarProps): ReactElement {
  const { tints } = useTheme();
  const getSubject = useSubjectLookup();
  const progressText = useProgressText(progress);
  return (
    <Column gap="sm">
      <ProgressBar
        progress={progress.doneMinutes / progress.targetMinutes}
        color={tints[getSubject(progress.deadline.subjectId).tint].content}
        trackColor={trackColor}
      />
      <AppText variant="caption">{progressText}</AppText>
    </Column>
  );
}
