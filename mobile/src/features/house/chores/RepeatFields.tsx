import Repeat from 'lucide-react-native/icons/repeat';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../../components/form/Chip';
import { StepperRow } from '../../../components/form/StepperRow';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { IconTile } from '../../../components/IconTile';
import { ListCard } from '../../../components/ListCard';
import { Section } from '../../../components/Section';
import { getNextAssigneeId } from '../../../domain/house/chores';
import { FIELD_LIMITS } from '../../../domain/records/fieldRules.generated';
import type { Chore } from '../../../domain/records/records';
import { useHouse } from '../HouseProvider';
import { formatRepeatInterval } from './formatRepeatInterval';

const INTERVAL_PRESETS = [null, 1, 7, 14, 28];
const DEFAULT_CUSTOM_INTERVAL_DAYS = 3;

type RepeatValues = Pick<Chore, 'assigneeId' | 'repeatIntervalDays' | 'rotatesAssignee'>;
type RepeatFieldsProps = {
  values: RepeatValues;
  onChange: (values: Partial<RepeatValues>) => void;
};

export function RepeatFields({ values, onChange }: RepeatFieldsProps): ReactElement {
  const { t } = useTranslation('house');
  const { memberIds, getMemberLabel } = useHouse();
  const nextAssigneeId = getNextAssigneeId(values, memberIds);
  const [isCustom, setIsCustom] = useState(!INTERVAL_PRESETS.includes(values.repeatIntervalDays));

  function selectPreset(repeatIntervalDays: number | null): void {
    setIsCustom(false);
    onChange({ repeatIntervalDays });
  }

  function selectCustomInterval(): void {
    setIsCustom(true);
    onChange({ repeatIntervalDays: values.repeatIntervalDays ?? DEFAULT_CUSTOM_INTERVAL_DAYS });
  }

  return (
    <Section title={t('repeat.title')}>
      <ChipGroup>
        {INTERVAL_PRESETS.map((repeatIntervalDays) => (
          <Chip
            key={String(repeatIntervalDays)}
            label={formatRepeatInterval(repeatIntervalDays, t)}
            isSelected={!isCustom && repeatIntervalDays === values.repeatIntervalDays}
            onPress={() => selectPreset(repeatIntervalDays)}
          />
        ))}
        <Chip label={t('repeat.custom')} isSelected={isCustom} onPress={selectCustomInterval} />
      </ChipGroup>
      {values.repeatIntervalDays !== null && (
        <ListCard>
          <SwitchRow
            title={t('repeat.rotate')}
            subtitle={t('repeat.nextAssignee', {
              name: nextAssigneeId ? getMemberLabel(nextAssigneeId) : t('chores.unassigned'),
            })}
            leading={<IconTile icon={Users} />}
            isOn={values.rotatesAssignee === true}
            onChange={(rotatesAssignee) => onChange({ rotatesAssignee })}
          />
          {isCustom && (
            <StepperRow
              {...FIELD_LIMITS.chore.repeatIntervalDays}
              title={t('repeat.interval')}
              leading={<IconTile icon={Repeat} />}
              value={values.repeatIntervalDays}
              formatValue={(intervalDays) => formatRepeatInterval(intervalDays, t)}
              onChange={(repeatIntervalDays) => onChange({ repeatIntervalDays })}
            />
          )}
        </ListCard>
      )}
    </Section>
  );
}
