import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TimeRangeFields } from '../../components/form/RangeFields';
import { ValidationMessage } from '../../components/form/ValidationMessage';
import { WeekdayPicker } from '../../components/form/WeekdayPicker';
import { joinSpoken } from '../../components/joinText';
import { Section } from '../../components/Section';
import { DEFAULT_SLOT_GROUP, MAX_SLOT_GROUPS, type SlotGroup } from '../../domain/rooms/slotGroups';
import { useFormatter } from '../../i18n/LocaleProvider';

type SlotGroupsFieldProps = { value: SlotGroup[]; onChange: (groups: SlotGroup[]) => void };

export function SlotGroupsField({ value: groups, onChange }: SlotGroupsFieldProps): ReactElement {
  const { t } = useTranslation('rooms');
  const { formatTimeRange } = useFormatter();

  function updateGroup(groupIndex: number, fields: Partial<SlotGroup>): void {
    onChange(
      groups.map((group, index) => (index === groupIndex ? { ...group, ...fields } : group)),
    );
  }

  function removeGroup(groupIndex: number): void {
    onChange(groups.filter((_, index) => index !== groupIndex));
  }

  return (
    <>
      {groups.map((group, index) => (
        <Section
          key={index}
          title={t(index === 0 ? 'freeTimes' : 'editor.alsoFree')}
          action={{
            label: t('editor.removeTime'),
            spokenLabel: joinSpoken(
              t('editor.removeTime'),
              formatTimeRange(group.startTime, group.endTime),
            ),
            onPress: () => removeGroup(index),
          }}
        >
          <WeekdayPicker
            value={group.weekdays}
            onChange={(weekdays) => updateGroup(index, { weekdays })}
          />
          {group.weekdays.length === 0 && (
            <ValidationMessage message={t('editor.weekdayRequired')} />
          )}
          <TimeRangeFields value={group} onChange={(range) => updateGroup(index, range)} />
        </Section>
      ))}
      {groups.length < MAX_SLOT_GROUPS && (
        <Button
          variant="text"
          size="small"
          icon={Plus}
          label={t('editor.addTime')}
          onPress={() => onChange([...groups, DEFAULT_SLOT_GROUP])}
        />
      )}
    </>
  );
}
