import type { ReactElement } from 'react';
import { useNotificationPermission } from '../notifications/useNotificationPermission';
import { usePreference, type Preference } from '../preferences/usePreference';
import { ActiveReminderList } from './ActiveReminderList';
import { PermissionOffer } from './PermissionOffer';

const OFFER_ANSWERED_PREFERENCE: Preference<boolean> = {
  key: 'reminders.isOfferAnswered',
  defaultValue: false,
};

/** Without the permission: the offer until it is answered, and then the active reminders. */
export function ReminderNotices(): ReactElement | null {
  const permission = useNotificationPermission();
  const [isOfferAnswered, setIsOfferAnswered] = usePreference(OFFER_ANSWERED_PREFERENCE);

  if (permission === undefined || permission === 'granted') return null;
  if (permission === 'undetermined' && !isOfferAnswered) {
    return <PermissionOffer onAnswer={() => setIsOfferAnswered(true)} />;
  }
  return <ActiveReminderList />;
}
