import upperFirst from 'lodash/upperFirst';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../components/form/Chip';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { joinSpoken } from '../../components/joinText';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { usePrompts } from '../../components/overlay/PromptProvider';
import { Section } from '../../components/Section';
import { createDue, splitDue, type Due, type DuePresets } from '../../domain/deadlines/dueDates';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useDeadlineFormatter } from './useDeadlineFormatter';

const PRESET_NAMES = ['nextClass', 'tomorrow', 'inAWeek'] as const;
const DEFAULT_DUE_TIME = '09:00';

type DueFieldsProps = { value: Due; presets: DuePresets; onChange: (due: Due) => void };

export function DueFields({ value, presets, onChange }: DueFieldsProps): ReactElement {
  const { t } = useTranslation(['deadlines', 'common']);
  const { formatDate, formatTime } = useFormatter();
  const { formatCountdown } = useDeadlineFormatter();
  const { requestDate, requestTime } = usePrompts();
  const { date, time } = splitDue(value);

  async function pickDate(): Promise<void> {
    const pickedDate = await requestDate({ title: t('editor.dueDate'), value: date });
    if (pickedDate) onChange(createDue(pickedDate, time));
  }

  async function pickTime(): Promise<void> {
    const pickedTime = await requestTime({
      title: t('common:time.time'),
      value: time ?? DEFAULT_DUE_TIME,
    });
    if (pickedTime) onChange(createDue(date, pickedTime));
  }

  return (
    <Section title={t('editor.due')}>
      <ChipGroup>
        {PRESET_NAMES.map((name) => {
          const preset = presets[name];
          return (
            preset && (
              <Chip
                key={name}
                label={t(`presets.${name}`)}
                isSelected={preset.dueAt === value.dueAt}
                onPress={() => onChange(preset)}
              />
            )
          );
        })}
      </ChipGroup>
      <ListCard>
        <ListRow
          title={upperFirst(formatDate(date))}
          subtitle={formatCountdown(value.dueAt)}
          spokenLabel={joinSpoken(
            t('editor.dueDate'),
            formatDate(date),
            formatCountdown(value.dueAt),
          )}
          leading={<IconTile icon={Calendar} />}
          onPress={pickDate}
        />
        <ListRow
          title={t('common:time.time')}
          value={time ? formatTime(time) : t('editor.endOfDay')}
          leading={<IconTile icon={Clock} />}
          trailingControl={
            time && (
              <IconButton
                variant="plain"
                icon={X}
                label={t('editor.removeTime')}
                onPress={() => onChange(createDue(date))}
              />
            )
          }
          onPress={pickTime}
        />
      </ListCard>
    </Section>
  );
}
