import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField, TimeField } from '../../components/form/PickerField';
import { DateRangeFields } from '../../components/form/RangeFields';
import { ValidationMessage } from '../../components/form/ValidationMessage';
import { Row } from '../../components/Stack';
import { combineDateTime, getDatePart, getTimePart } from '../../domain/time/localTime';
import {
  createTimedSpan,
  getSpanDates,
  isValidSpan,
  moveSpan,
  setSpanEndTime,
  type EventSpan,
} from '../../domain/timetable/eventSpan';

type SpanFieldsProps = { value: EventSpan; isAllDay: boolean; onChange: (span: EventSpan) => void };

export function SpanFields({ value, isAllDay, onChange }: SpanFieldsProps): ReactElement {
  const { t } = useTranslation(['events', 'common']);
  const { startAt, endAt } = value;
  const startDate = getDatePart(startAt);
  const startTime = getTimePart(startAt);
  const endTime = getTimePart(endAt);

  if (isAllDay) {
    return (
      <DateRangeFields
        value={getSpanDates(value)}
        onChange={(range) => onChange(createTimedSpan(range))}
      />
    );
  }
  return (
    <>
      <Row gap="md" align="stretch">
        <DateField
          dateStyle="shortWeekdayDayMonth"
          label={t('common:time.starts')}
          value={startDate}
          onChange={(date) => onChange(moveSpan(value, combineDateTime(date, startTime)))}
        />
        <TimeField
          label={t('startTime')}
          value={startTime}
          onChange={(time) => onChange(moveSpan(value, combineDateTime(startDate, time)))}
        />
      </Row>
      <Row gap="md" align="stretch">
        <DateField
          dateStyle="shortWeekdayDayMonth"
          label={t('common:time.ends')}
          value={getDatePart(endAt)}
          minDate={startDate}
          onChange={(date) => onChange({ startAt, endAt: combineDateTime(date, endTime) })}
        />
        <TimeField
          label={t('endTime')}
          value={endTime}
          onChange={(time) => onChange(setSpanEndTime(value, time))}
        />
      </Row>
      {!isValidSpan(value) && <ValidationMessage message={t('common:validation.endBeforeStart')} />}
    </>
  );
}
