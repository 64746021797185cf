import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useNotificationPermission } from '../notifications/useNotificationPermission';
import { ReminderAnnouncer } from './ReminderAnnouncer';
import { useNotificationScheduling } from './useNotificationScheduling';
import { useOpenPayload } from './useOpenPayload';

/** Delivers reminders, as notifications or else in the app, and opens a tapped notification's item. */
export function ReminderScheduler(): ReactElement | null {
  const { push } = useServices();
  const permission = useNotificationPermission();
  const openPayload = useOpenPayload();
  const handleTap = useEffectEvent(openPayload);

  useNotificationScheduling();
  useEffect(() => push.subscribeToTaps((payload) => void handleTap(payload)), [push]);

  if (permission === undefined || permission === 'granted') return null;
  return <ReminderAnnouncer />;
}
