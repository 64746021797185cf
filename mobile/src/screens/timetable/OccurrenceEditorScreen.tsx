import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useGoBackWhen } from '../../components/layout/useGoBackWhen';
import type { LocalDate } from '../../domain/time/localDate';
import { useRecord } from '../../features/data/useRecord';
import { OccurrenceEditor } from '../../features/timetable/classEditor/OccurrenceEditor';
import { useClassExceptions } from '../../features/timetable/useTimetableRecords';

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
  const exceptions = useClassExceptions(classId);
  useGoBackWhen(timetableClass === null);

  if (!timetableClass || !exceptions) return null;
  return (
    <OccurrenceEditor
      selection={{ timetableClass, exceptions, originalDate: date }}
      focusesRoom={focusesRoom}
    />
  );
}
