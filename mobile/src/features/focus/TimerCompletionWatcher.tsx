import { useNavigation } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components/overlay/SnackbarProvider';
import { isTimerPaused, type Timer } from '../../domain/focus/timer';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { usePreference } from '../preferences/usePreference';
import { useAmbientSound } from '../sounds/useAmbientSound';
import { usePlayBell } from '../sounds/usePlayBell';
import { TIMER_SOUND_PREFERENCE } from './focusPreferences';
import { useRemainingSeconds } from './useRemainingSeconds';
import { useFinishTimer } from './useTimerActions';
import { NOTIFICATION_DELAY_MS, useTimerNotification } from './useTimerNotification';

/** These routes show the result themselves, and every other one gets a snackbar. */
const RESULT_ROUTE_NAMES = ['Tabs', 'Focus'];

function useIsInForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

function ActiveTimerWatcher({ timer }: { timer: Timer }): null {
  const { t } = useTranslation('focus');
  const { clock, haptics } = useServices();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const playBell = usePlayBell();
  const finishTimer = useFinishTimer(timer);
  const [soundId] = usePreference(TIMER_SOUND_PREFERENCE);
  const isInForeground = useIsInForeground();
  const hasEnded = useRemainingSeconds(timer) === 0;

  useTimerNotification(timer);
  useAmbientSound(soundId, !timer.isBreak && !isTimerPaused(timer) && !hasEnded);

  const completeTimer = useEffectEvent(() => {
    void finishTimer();
    const hasEndedInBackground = clock.getNow().getTime() >= timer.endsAtMs + NOTIFICATION_DELAY_MS;
    if (hasEndedInBackground) return;

    playBell();
    haptics.playEffect('success');
    const routeName = navigation.getState()?.routes.at(-1)?.name ?? '';
    if (timer.isBreak) showSnackbar({ message: t('break.over') });
    else if (!RESULT_ROUTE_NAMES.includes(routeName))
      showSnackbar({ message: t('notification.title') });
  });

  useEffect(() => {
    if (hasEnded && isInForeground) completeTimer();
  }, [hasEnded, isInForeground]);
  return null;
}

/** Runs the active timer's notification, sound and completion, whichever screen is open. */
export function TimerCompletionWatcher(): ReactElement | null {
  const activeTimer = useAppSelector(({ timer }) => timer.activeTimer);
  return activeTimer && <ActiveTimerWatcher timer={activeTimer} />;
}
