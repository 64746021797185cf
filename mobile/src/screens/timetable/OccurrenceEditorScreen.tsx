import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useGoBackWhen } from '../../components/layout/useGoBackWhen';
import type { LocalDate } from '../../domain/time/localDate';
import { listClassExceptions } from '../../domain/timetable/classes';
import { useRecord } from '../../features/data/useRecord';
import { OccurrenceEditor } from '../../features/timetable/classEditor/OccurrenceEditor';
import { useTimetableRecords } from '../../features/timetable/useTimetableRecords';

/** `date` is the occurrence's original date. */
type OccurrenceEditorScreenProps = StaticScreenProps<{
  classId: string;
  date: LocalDate;
  focusesRoom?: boolean;
}>;

export function OccurrenceEditorScreen({
  route,
}: OccurrenceEditorScreenProps): ReactElement | null {
  const { classId, date, focusesRoom } = route.params;
  const timetableClass = useRecord('class', classId);
  const records = useTimetableRecords();
  useGoBackWhen(timetableClass === null);

  if (!timetableClass || !records) return null;
  const exceptions = listClassExceptions(records.exceptions, classId);
  return (
    <OccurrenceEditor
      selection={{ timetableClass, exceptions, originalDate: date }}
      focusesRoom={focusesRoom}
    />
  );
}
