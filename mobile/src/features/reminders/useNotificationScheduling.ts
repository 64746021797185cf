import { focusManager } from '@tanstack/react-query';
import debounce from 'lodash/debounce';
import uniqueId from 'lodash/uniqueId';
import { useCallback, useEffect } from 'react';
import { selectUpcomingReminders } from '../../domain/reminders/reminders';
import { getDatePart, parseLocalDateTime, toLocalDateTime } from '../../domain/time/localTime';
import type { Reminder } from '../../services/push';
import { useServices } from '../../services/ServicesContext';
import { useToday } from '../../services/useClock';
import { useDatabaseQuery } from '../data/useDatabaseQuery';
import { TIMER_NOTIFICATION_ID } from '../focus/useTimerNotification';
import { useNotificationPermission } from '../notifications/useNotificationPermission';
import { useSession } from '../session/sessionContext';
import { readReminders, REMINDER_SOURCE_TYPES, SCHEDULING_DAY_COUNT } from './readReminders';
import { reconcileNotifications } from './reconcileNotifications';
import { toReminderPayload } from './reminderPayload';
import { useReminderFormatter } from './useReminderFormatter';
import { useReminderSettings } from './useReminderSettings';

export const RECONCILE_DELAY_MS = 1000;

/** Changes after each edit or sync of a source. A save awaits its queries, so this one reads nothing. */
function useSourceRevision(): string | undefined {
  return useDatabaseQuery({
    key: ['reminderSourceRevision'],
    dependsOn: REMINDER_SOURCE_TYPES,
    read: async () => uniqueId(),
  });
}

/** Returns the function that reads the notifications that should be pending. */
function useNotificationReader(): () => Promise<Reminder[]> {
  const { clock } = useServices();
  const { database } = useSession();
  const isGranted = useNotificationPermission() === 'granted';
  const today = useToday();
  const settings = useReminderSettings();
  const formatReminder = useReminderFormatter();

  return useCallback(async () => {
    if (!isGranted) return [];
    const reminders = await readReminders(database.orm, {
      today,
      dayCount: SCHEDULING_DAY_COUNT,
      settings,
    });
    const now = toLocalDateTime(clock.getNow());
    return selectUpcomingReminders(reminders, now).map(({ id, item, triggerAt }) => ({
      id,
      ...formatReminder(item, getDatePart(triggerAt)),
      triggerAt: parseLocalDateTime(triggerAt),
      payload: toReminderPayload(item),
    }));
  }, [clock, database, formatReminder, isGranted, settings, today]);
}

/** Keeps the pending notifications equal to the soonest reminders. */
export function useNotificationScheduling(): void {
  const { push } = useServices();
  const isPermissionKnown = useNotificationPermission() !== undefined;
  const sourceRevision = useSourceRevision();
  const readNotifications = useNotificationReader();

  useEffect(() => {
    if (!isPermissionKnown) return;

    const controller = new AbortController();
    const requestReconcile = debounce(async () => {
      try {
        await reconcileNotifications(push, await readNotifications(), {
          preservedIds: [TIMER_NOTIFICATION_ID],
          signal: controller.signal,
        });
      } catch (error) {
        if (!controller.signal.aborted) console.warn('reconcileNotifications rejected', error);
      }
    }, RECONCILE_DELAY_MS);

    void requestReconcile();
    // Timers stop in the background, so a delayed run starts as the app leaves the foreground.
    const unsubscribe = focusManager.subscribe((isForeground) =>
      isForeground ? requestReconcile() : requestReconcile.flush(),
    );

    return () => {
      unsubscribe();
      requestReconcile.cancel();
      controller.abort();
    };
  }, [isPermissionKnown, push, readNotifications, sourceRevision]);
}
