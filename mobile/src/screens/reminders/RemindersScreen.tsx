import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint } from '../../components/form/Hint';
import { StackScreen } from '../../components/layout/StackScreen';
import { QUIET_HOURS } from '../../domain/reminders/quietHours';
import { NotificationPermissionNotice } from '../../features/notifications/NotificationPermissionNotice';
import { useNotificationPermission } from '../../features/notifications/useNotificationPermission';
import { NextReminderCard } from '../../features/reminders/NextReminderCard';
import {
  CheckInSettingsCard,
  DeadlineSettingsCard,
  TimedSettingsCard,
} from '../../features/reminders/SettingsCards';
import { useFormatter } from '../../i18n/LocaleProvider';

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation('reminders');
  const { formatTime } = useFormatter();
  const isDenied = useNotificationPermission() === 'denied';

  return (
    <StackScreen title={t('title')}>
      <NotificationPermissionNotice
        message={t(isDenied ? 'permission.denied' : 'permission.undetermined')}
      />
      <NextReminderCard />
      <TimedSettingsCard kind="class" />
      <DeadlineSettingsCard />
      <TimedSettingsCard kind="studyBlock" />
      <TimedSettingsCard kind="event" />
      <CheckInSettingsCard />
      <Hint
        icon={Moon}
        text={t('quietHours', {
          start: formatTime(QUIET_HOURS.start),
          end: formatTime(QUIET_HOURS.end),
        })}
      />
    </StackScreen>
  );
}
