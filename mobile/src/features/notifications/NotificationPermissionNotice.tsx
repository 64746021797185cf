import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useServices } from '../../services/ServicesContext';
import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from './useNotificationPermission';

/** Shows `message` and the way to grant the permission, for as long as it is not granted. */
export function NotificationPermissionNotice({
  message,
}: {
  message: string;
}): ReactElement | null {
  const { t } = useTranslation('notifications');
  const { push } = useServices();
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();

  if (permission === undefined || permission === 'granted') return null;
  return (
    <Notice
      icon={BellOff}
      message={message}
      action={
        permission === 'denied'
          ? { label: t('openSettings'), onPress: () => push.openSystemSettings() }
          : { label: t('turnOn'), onPress: () => requestPermission() }
      }
    />
  );
}
