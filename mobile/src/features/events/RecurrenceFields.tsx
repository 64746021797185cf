import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/form/PickerField';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { Section } from '../../components/Section';
import { addMonthsToDate, type LocalDate } from '../../domain/time/localDate';
import { findSemester } from '../../domain/timetable/timetable';
import { useSemesters } from '../schedule/useSchedule';

/** The suggested length of a series that starts outside every semester. */
const DEFAULT_MONTH_COUNT = 3;

type RecurrenceFieldsProps = {
  startDate: LocalDate;
  /** The last date on which the event can start, or `null` if it does not repeat. */
  value: LocalDate | null;
  onChange: (recurrenceEndDate: LocalDate | null) => void;
};

export function RecurrenceFields({
  startDate,
  value,
  onChange,
}: RecurrenceFieldsProps): ReactElement {
  const { t } = useTranslation(['events', 'schedule']);
  const semester = findSemester(useSemesters() ?? [], startDate);
  const endDate = value ?? semester?.end ?? addMonthsToDate(startDate, DEFAULT_MONTH_COUNT);

  return (
    <Section title={t('schedule:repeats')}>
      <SegmentedControl
        label={t('schedule:repeats')}
        options={[
          { value: false, label: t('once') },
          { value: true, label: t('schedule:everyWeek') },
        ]}
        value={value !== null}
        onChange={(isWeekly) => onChange(isWeekly ? endDate : null)}
      />
      {value !== null && (
        <DateField label={t('until')} value={value} minDate={startDate} onChange={onChange} />
      )}
    </Section>
  );
}
