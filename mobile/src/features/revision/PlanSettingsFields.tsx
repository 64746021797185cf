import sumBy from 'lodash/sumBy';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint } from '../../components/form/Hint';
import { DurationStepperRow } from '../../components/form/DurationStepperRow';
import { SwitchRow } from '../../components/form/SwitchRow';
import { ValidationMessage } from '../../components/form/ValidationMessage';
import { WeekdayPicker } from '../../components/form/WeekdayPicker';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { FIELD_LIMITS } from '../../domain/records/fieldRules.generated';
import { buildRevisionPlan } from '../../domain/revision/buildRevisionPlan';
import type { PlanSettings, RevisionInput } from '../../domain/revision/revisionInput';
import { DEFAULT_BLOCK_MINUTES } from '../../domain/revision/studyBlocks';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { DEADLINE_ICONS } from '../deadlines/DeadlineRow';

const DAILY_STEP_MINUTES = 15;

type PlanSettingsFieldsProps = {
  input: RevisionInput;
  value: PlanSettings;
  onChange: (changedSettings: Partial<PlanSettings>) => void;
};

/** The settings, with a preview of whether the plan would fit under them. */
export function PlanSettingsFields({
  input,
  value,
  onChange,
}: PlanSettingsFieldsProps): ReactElement {
  const { t } = useTranslation('revision');
  const { colors } = useTheme();
  const { formatDuration } = useFormatter();
  const settings = useDeferredValue(value);
  const { shortfalls } = useMemo(
    () => buildRevisionPlan({ ...input, settings }),
    [input, settings],
  );

  return (
    <>
      <ListCard>
        <DurationStepperRow
          title={t('settings.dailyMinutes')}
          value={value.dailyMinutes}
          minimum={DEFAULT_BLOCK_MINUTES}
          maximum={FIELD_LIMITS.revisionSettings.dailyMinutes.maximum}
          step={DAILY_STEP_MINUTES}
          onChange={(dailyMinutes) => onChange({ dailyMinutes })}
        />
        <SwitchRow
          title={t('settings.includesAssignments')}
          leading={<IconTile icon={DEADLINE_ICONS.assignment} />}
          isOn={value.includesAssignments}
          onChange={(includesAssignments) => onChange({ includesAssignments })}
        />
      </ListCard>
      <Section title={t('settings.restDays')}>
        <WeekdayPicker
          value={value.restWeekdays}
          onChange={(restWeekdays) => onChange({ restWeekdays })}
        />
      </Section>
      {shortfalls.length === 0 ? (
        <Hint icon={CircleCheck} color={colors.primary} text={t('status.complete')} />
      ) : (
        <ValidationMessage
          message={t('settings.shortfall', {
            duration: formatDuration(sumBy(shortfalls, 'unplacedMinutes')),
          })}
        />
      )}
    </>
  );
}
