import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { LocalDate } from '../../domain/time/localDate';
import { useInitialRecord } from '../../features/data/useInitialRecord';
import { HolidayEditor } from '../../features/timetable/semesters/HolidayEditor';
import { useTimetableRecords } from '../../features/timetable/useTimetableRecords';
import { useToday } from '../../services/useClock';

type HolidayEditorScreenProps = StaticScreenProps<{ holidayId?: string; date?: LocalDate }>;

export function HolidayEditorScreen({ route }: HolidayEditorScreenProps): ReactElement | null {
  const today = useToday();
  const { holidayId, date = today } = route.params;
  const holiday = useInitialRecord('holiday', holidayId);
  const records = useTimetableRecords();
  if (holiday === undefined || !records) return null;
  return (
    <HolidayEditor
      holiday={holiday}
      defaultDate={date}
      defaultPausesRotation={records.holidays.some(({ pausesRotation }) => pausesRotation)}
    />
  );
}
