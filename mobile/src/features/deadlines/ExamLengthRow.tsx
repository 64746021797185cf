import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DurationStepperRow } from '../../components/form/DurationStepperRow';
import { FIELD_LIMITS } from '../../domain/records/fieldRules.generated';

const STEP_MINUTES = 15;

type ExamLengthRowProps = { value: number; onChange: (durationMinutes: number) => void };

export function ExamLengthRow(props: ExamLengthRowProps): ReactElement {
  const { t } = useTranslation('deadlines');

  return (
    <DurationStepperRow
      {...props}
      title={t('editor.length')}
      minimum={STEP_MINUTES}
      maximum={FIELD_LIMITS.deadline.durationMinutes.maximum}
      step={STEP_MINUTES}
    />
  );
}
