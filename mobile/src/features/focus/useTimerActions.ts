import { useTranslation } from 'react-i18next';
import {
  buildFocusSession,
  createBreakTimer,
  createTimer,
  toggleTimerPause,
  type Timer,
  type TimerSettings,
} from '../../domain/focus/timer';
import { putRecord, updateRecord } from '../../domain/records/changes';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { useCommitChanges } from '../data/useCommitChanges';
import { useRequestNotificationPermission } from '../notifications/useNotificationPermission';
import { usePreference } from '../preferences/usePreference';
import { PERMISSION_REQUESTED_PREFERENCE } from './focusPreferences';
import { timerChanged, timerCleared, timerFinished } from './timerSlice';
import { TIMER_NOTIFICATION_ID } from './useTimerNotification';

/** The first timer on a device also requests the notification permission. */
export function useStartTimer(): (settings: TimerSettings) => void {
  const { t } = useTranslation('focus');
  const { clock, generateId, haptics } = useServices();
  const dispatch = useAppDispatch();
  const requestPermission = useRequestNotificationPermission();
  const [hasRequestedPermission, setHasRequestedPermission] = usePreference(
    PERMISSION_REQUESTED_PREFERENCE,
  );

  return (settings) => {
    dispatch(timerChanged(createTimer(settings, generateId(), clock.getNow())));
    haptics.playEffect('impact');
    if (hasRequestedPermission) return;
    setHasRequestedPermission(true);
    void requestPermission(t('notification.explanation'));
  };
}

export function useStartBreak(): () => void {
  const { clock, generateId } = useServices();
  const dispatch = useAppDispatch();
  return () => dispatch(timerChanged(createBreakTimer(generateId(), clock.getNow())));
}

export function useTogglePause(timer: Timer): () => void {
  const { clock, haptics } = useServices();
  const dispatch = useAppDispatch();
  return () => {
    dispatch(timerChanged(toggleTimerPause(timer, clock.getNow())));
    haptics.playEffect('selection');
  };
}

/** Logs the session and ends the timer. If the write is rejected, the timer stays for a retry. */
export function useFinishTimer(timer: Timer): () => Promise<void> {
  const { clock, push } = useServices();
  const dispatch = useAppDispatch();
  const commitChanges = useCommitChanges();
  const { studyBlock } = timer;

  return async () => {
    const session = buildFocusSession(timer, clock.getNow());
    if (session) {
      const changes = [putRecord('focusSession', session)];
      if (session.completed && studyBlock) {
        changes.push(updateRecord('studyBlock', studyBlock.id, { done: true }));
      }
      if (!(await commitChanges(changes))) return;
    }
    dispatch(session ? timerFinished({ session, studyBlock }) : timerCleared());
    await push.cancel(TIMER_NOTIFICATION_ID);
  };
}
