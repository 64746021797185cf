import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { isTimerPaused, type Timer } from '../../domain/focus/timer';
import { useServices } from '../../services/ServicesContext';
import { useNotificationPermission } from '../notifications/useNotificationPermission';

export const TIMER_NOTIFICATION_ID = 'timer';

/** Gives an app in the foreground time to cancel the notification and play the bell instead. */
export const NOTIFICATION_DELAY_MS = 2000;

/** Keeps the notification scheduled for the end of a running timer. */
export function useTimerNotification(timer: Timer): void {
  const { t } = useTranslation('focus');
  const { push } = useServices();
  const permission = useNotificationPermission();

  useEffect(() => {
    if (isTimerPaused(timer)) {
      void push.cancel(TIMER_NOTIFICATION_ID);
    } else if (permission === 'granted') {
      void push.schedule({
        id: TIMER_NOTIFICATION_ID,
        title: t(timer.isBreak ? 'break.over' : 'notification.title'),
        body: t(timer.isBreak ? 'break.overMessage' : 'result.completed'),
        triggerAt: new Date(timer.endsAtMs + NOTIFICATION_DELAY_MS),
        payload: { type: 'timer' },
      });
    }
  }, [push, permission, t, timer]);
}
