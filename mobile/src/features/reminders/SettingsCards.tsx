import type { LucideIcon } from 'lucide-react-native';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/form/SwitchRow';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import {
  LEAD_DAY_OPTIONS,
  LEAD_MINUTE_OPTIONS,
  type ReminderKind,
  type TimedReminderKind,
} from '../../domain/reminders/reminderSettings';
import { useFormatter } from '../../i18n/LocaleProvider';
import { CALENDAR_ICONS } from '../calendar/calendarIcons';
import { LeadTimeRow, TriggerTimeRow } from './SettingRows';
import { useKindSettings } from './useReminderSettings';

const KIND_ICONS: Record<ReminderKind, LucideIcon> = {
  ...CALENDAR_ICONS,
  deadline: CALENDAR_ICONS.exam,
  checkIn: CloudSun,
};

type KindCardProps = { kind: ReminderKind; children: ReactNode };

/** The switch of `kind`, followed by `children` while it is on. */
function KindCard({ kind, children }: KindCardProps): ReactElement {
  const { t } = useTranslation('reminders');
  const [{ isEnabled }, updateSettings] = useKindSettings(kind);
  return (
    <ListCard>
      <SwitchRow
        title={t(`kinds.${kind}`)}
        leading={<IconTile icon={KIND_ICONS[kind]} tint={isEnabled ? 'primary' : 'neutral'} />}
        isOn={isEnabled}
        onChange={(isOn) => updateSettings({ isEnabled: isOn })}
      />
      {isEnabled && children}
    </ListCard>
  );
}

export function TimedSettingsCard({ kind }: { kind: TimedReminderKind }): ReactElement {
  const { t } = useTranslation('reminders');
  const { formatDuration } = useFormatter();
  const [settings, updateSettings] = useKindSettings(kind);
  return (
    <KindCard kind={kind}>
      <LeadTimeRow
        kind={kind}
        value={settings.leadMinutes}
        options={LEAD_MINUTE_OPTIONS}
        formatOption={(minutes) =>
          minutes === 0 ? t('atStart') : t('minutesBefore', { duration: formatDuration(minutes) })
        }
        onChange={(leadMinutes) => updateSettings({ leadMinutes })}
      />
    </KindCard>
  );
}

export function DeadlineSettingsCard(): ReactElement {
  const { t } = useTranslation('reminders');
  const [settings, updateSettings] = useKindSettings('deadline');
  return (
    <KindCard kind="deadline">
      <LeadTimeRow
        kind="deadline"
        value={settings.leadDays}
        options={LEAD_DAY_OPTIONS}
        formatOption={(count) => t('daysBefore', { count })}
        onChange={(leadDays) => updateSettings({ leadDays })}
      />
      <TriggerTimeRow kind="deadline" />
      <SwitchRow
        title={t('repeatOnDueDate')}
        isOn={settings.repeatsOnDueDate}
        onChange={(repeatsOnDueDate) => updateSettings({ repeatsOnDueDate })}
      />
    </KindCard>
  );
}

export function CheckInSettingsCard(): ReactElement {
  return (
    <KindCard kind="checkIn">
      <TriggerTimeRow kind="checkIn" />
    </KindCard>
  );
}
