import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  addDaysToDate,
  countDaysBetween,
  type DateRange,
  type LocalDate,
} from '../../domain/time/localDate';
import { isValidTimeRange, moveTimeRange, type TimeRange } from '../../domain/time/timeRange';
import { Column, Row } from '../Stack';
import { DateField, TimeField } from './PickerField';
import { ValidationMessage } from './ValidationMessage';

type RangeFieldsProps<Range> = { value: Range; onChange: (range: Range) => void };

/** The range stays valid: a start that moves past the end takes the end along. */
export function DateRangeFields({
  value: { start, end },
  onChange,
}: RangeFieldsProps<DateRange>): ReactElement {
  const { t } = useTranslation();

  function changeStart(nextStart: LocalDate): void {
    const nextEnd = nextStart > end ? addDaysToDate(nextStart, countDaysBetween(start, end)) : end;
    onChange({ start: nextStart, end: nextEnd });
  }

  return (
    <Row gap="md" align="stretch">
      <DateField label={t('time.starts')} value={start} onChange={changeStart} />
      <DateField
        label={t('time.ends')}
        value={end}
        minDate={start}
        onChange={(nextEnd) => onChange({ start, end: nextEnd })}
      />
    </Row>
  );
}

/** Moving the start keeps the length. The caller refuses to save unless `isValidTimeRange`. */
export function TimeRangeFields({ value, onChange }: RangeFieldsProps<TimeRange>): ReactElement {
  const { t } = useTranslation();
  const { startTime, endTime } = value;
  return (
    <Column gap="xs">
      <Row gap="md" align="stretch">
        <TimeField
          label={t('time.starts')}
          value={startTime}
          onChange={(time) => onChange(moveTimeRange(value, time))}
        />
        <TimeField
          label={t('time.ends')}
          value={endTime}
          onChange={(time) => onChange({ startTime, endTime: time })}
        />
      </Row>
      {!isValidTimeRange(value) && <ValidationMessage message={t('validation.endBeforeStart')} />}
    </Column>
  );
}
