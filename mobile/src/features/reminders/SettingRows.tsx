import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinSpoken } from '../../components/joinText';
import { ListRow } from '../../components/ListRow';
import { usePrompts } from '../../components/overlay/PromptProvider';
import type { ReminderKind } from '../../domain/reminders/reminderSettings';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useKindSettings } from './useReminderSettings';

type LeadTimeRowProps = {
  kind: ReminderKind;
  value: number;
  options: number[];
  formatOption: (option: number) => string;
  onChange: (value: number) => void;
};

export function LeadTimeRow({
  kind,
  value,
  options,
  formatOption,
  onChange,
}: LeadTimeRowProps): ReactElement {
  const { t } = useTranslation('reminders');
  const { requestChoice } = usePrompts();

  async function pickLeadTime(): Promise<void> {
    const selectedOption = await requestChoice({
      title: t(`kinds.${kind}`),
      message: t('leadTimeQuestion'),
      options: options.map((option) => ({ value: option, label: formatOption(option) })),
      selectedValue: value,
    });
    if (selectedOption !== undefined) onChange(selectedOption);
  }

  return (
    <ListRow
      title={t('leadTime')}
      value={formatOption(value)}
      spokenLabel={joinSpoken(t(`kinds.${kind}`), t('leadTime'), formatOption(value))}
      onPress={pickLeadTime}
    />
  );
}

export function TriggerTimeRow({ kind }: { kind: 'deadline' | 'checkIn' }): ReactElement {
  const { t } = useTranslation(['reminders', 'common']);
  const { formatTime } = useFormatter();
  const { requestTime } = usePrompts();
  const [{ time }, updateSettings] = useKindSettings(kind);

  async function pickTime(): Promise<void> {
    const selectedTime = await requestTime({ title: t(`kinds.${kind}`), value: time });
    if (selectedTime) updateSettings({ time: selectedTime });
  }

  return (
    <ListRow
      title={t('common:time.time')}
      value={formatTime(time)}
      spokenLabel={joinSpoken(t(`kinds.${kind}`), t('common:time.time'), formatTime(time))}
      onPress={pickTime}
    />
  );
}
