import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useInitialRecord } from '../../features/data/useInitialRecord';
import { SemesterEditor } from '../../features/timetable/semesters/SemesterEditor';
import { useTimetableRecords } from '../../features/timetable/useTimetableRecords';

type SemesterEditorScreenProps = StaticScreenProps<{ semesterId?: string }>;

export function SemesterEditorScreen({ route }: SemesterEditorScreenProps): ReactElement | null {
  const semester = useInitialRecord('semester', route.params.semesterId);
  const records = useTimetableRecords();

  if (semester === undefined || !records) return null;
  return <SemesterEditor semester={semester} records={records} />;
}
