import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { LocalDate } from '../../domain/time/localDate';
import { useInitialRecord } from '../../features/data/useInitialRecord';
import { HolidayEditor } from '../../features/timetable/semesters/HolidayEditor';
import { useToday } from '../../services/useClock';

type HolidayEditorScreenProps = StaticScreenProps<{ holidayId?: string; date?: LocalDate }>;

export function HolidayEditorScreen({ route }: HolidayEditorScreenProps): ReactElement | null {
  const today = useToday();
  const { holidayId, date = today } = route.params;
  const holiday = useInitialRecord('holiday', holidayId);
  return holiday === undefined ? null : <HolidayEditor holiday={holiday} defaultDate={date} />;
}
