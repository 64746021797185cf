import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components/overlay/SnackbarProvider';
import { getDatePart, type LocalDateTime } from '../../domain/time/localTime';
import { useNow } from '../../services/useClock';
import { toReminderPayload } from './reminderPayload';
import { useOpenPayload } from './useOpenPayload';
import { useReminderFormatter } from './useReminderFormatter';
import { useActiveReminders } from './useReminders';

/**
 * Shows a snackbar, on any screen, when the clock passes a reminder's `triggerAt`. An edit never
 * causes one, so it cannot replace that edit's Undo.
 */
export function ReminderAnnouncer(): null {
  const { t } = useTranslation('reminders');
  const showSnackbar = useSnackbar();
  const formatReminder = useReminderFormatter();
  const openPayload = useOpenPayload();
  const { activeReminders } = useActiveReminders();
  const now = useNow();
  const previousNowRef = useRef(now);

  const announceReminder = useEffectEvent((triggeredAfter: LocalDateTime) => {
    const item = activeReminders.find(({ triggerAt }) => triggerAt > triggeredAfter)?.item;
    if (!item) return;
    const { title, body } = formatReminder(item, getDatePart(now));
    showSnackbar({
      message: `${title}\n${body}`,
      action: { label: t('open'), onPress: () => openPayload(toReminderPayload(item)) },
    });
  });

  useEffect(() => {
    announceReminder(previousNowRef.current);
    previousNowRef.current = now;
  }, [now]);
  return null;
}
