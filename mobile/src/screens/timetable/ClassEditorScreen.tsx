import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StackScreen } from '../../components/layout/StackScreen';
import { listClassExceptions } from '../../domain/timetable/classes';
import { useInitialRecord } from '../../features/data/useInitialRecord';
import { ClassEditor } from '../../features/timetable/classEditor/ClassEditor';
import type { ClassDefaults } from '../../features/timetable/classEditor/useClassEditor';
import { useTimetableRecords } from '../../features/timetable/useTimetableRecords';

type ClassEditorScreenProps = StaticScreenProps<{ classId?: string } & ClassDefaults>;

export function ClassEditorScreen({ route }: ClassEditorScreenProps): ReactElement {
  const { classId, ...defaults } = route.params;
  const timetableClass = useInitialRecord('class', classId);
  const records = useTimetableRecords();

  if (timetableClass === undefined || !records) {
    return <StackScreen dismissAction="close" />;
  }
  return (
    <ClassEditor
      timetableClass={timetableClass}
      exceptions={listClassExceptions(records.exceptions, classId)}
      records={records}
      defaults={defaults}
    />
  );
}
