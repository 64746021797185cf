import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StepperRow } from '../../components/form/StepperRow';
import { IconTile } from '../../components/IconTile';
import { FIELD_LIMITS } from '../../domain/records/fieldRules.generated';
import { useFormatter } from '../../i18n/LocaleProvider';

const STEP_MINUTES = 15;

type ExamLengthRowProps = { value: number; onChange: (durationMinutes: number) => void };

export function ExamLengthRow(props: ExamLengthRowProps): ReactElement {
  const { t } = useTranslation('deadlines');
  const { formatDuration } = useFormatter();

  return (
    <StepperRow
      {...props}
      title={t('editor.length')}
      leading={<IconTile icon={Hourglass} />}
      minimum={STEP_MINUTES}
      maximum={FIELD_LIMITS.deadline.durationMinutes.maximum}
      step={STEP_MINUTES}
      formatValue={formatDuration}
    />
  );
}
