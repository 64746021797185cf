import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useNotificationPermission } from '../notifications/useNotificationPermission';
import { useReminderSettings } from './useReminderSettings';

export function RemindersRow(): ReactElement {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const enabledStatus = useNotificationPermission() === 'granted' ? 'on' : 'inApp';
  const hasEnabledKind = Object.values(useReminderSettings()).some(({ isEnabled }) => isEnabled);

  return (
    <ListRow
      title={t('title')}
      value={t(`status.${hasEnabledKind ? enabledStatus : 'off'}`)}
      leading={<IconTile icon={Bell} tint="neutral" />}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
