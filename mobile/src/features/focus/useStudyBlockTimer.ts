import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components/overlay/SnackbarProvider';
import { useAppSelector } from '../../store/hooks';
import { useRecord } from '../data/useRecord';
import { useStartTimer } from './useTimerActions';

/** Starts the block's timer unless it is deleted or a focus timer is active. Then calls `onSettled`. */
export function useStudyBlockTimer(studyBlockId: string | undefined, onSettled: () => void): void {
  const { t } = useTranslation('focus');
  const showSnackbar = useSnackbar();
  const startTimer = useStartTimer();
  const activeTimer = useAppSelector(({ timer }) => timer.activeTimer);
  const block = useRecord('studyBlock', studyBlockId);
  const deadline = useRecord('deadline', block?.deadlineId);
  const isLoaded = block !== undefined && deadline !== undefined;

  const handleBlockLoaded = useEffectEvent(() => {
    if (block && (!activeTimer || activeTimer.isBreak)) {
      startTimer({
        minutes: block.minutes,
        subjectId: deadline?.subjectId ?? null,
        studyBlock: { id: block.id, title: deadline?.title ?? '' },
      });
    } else if (block && activeTimer?.studyBlock?.id !== block.id) {
      showSnackbar({ message: t('timer.alreadyRunning') });
    }
    onSettled();
  });

  useEffect(() => {
    if (studyBlockId && isLoaded) handleBlockLoaded();
  }, [studyBlockId, isLoaded]);
}
