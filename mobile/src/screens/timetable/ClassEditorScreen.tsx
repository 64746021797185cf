import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StackScreen } from '../../components/layout/StackScreen';
import { useInitialRecord } from '../../features/data/useInitialRecord';
import { ClassEditor } from '../../features/timetable/classEditor/ClassEditor';
import type { ClassDefaults } from '../../features/timetable/classEditor/useClassEditor';
import {
  useClassExceptions,
  useTimetableRecords,
} from '../../features/timetable/useTimetableRecords';

type ClassEditorScreenProps = StaticScreenProps<{ classId?: string } & ClassDefaults>;

export function ClassEditorScreen({ route }: ClassEditorScreenProps): ReactElement {
  const { classId, ...defaults } = route.params;
  const timetableClass = useInitialRecord('class', classId);
  const exceptions = useClassExceptions(classId);
  const records = useTimetableRecords();

  if (timetableClass === undefined || !exceptions || !records) {
    return <StackScreen dismissAction="close" />;
  }
  return (
    <ClassEditor
      timetableClass={timetableClass}
      exceptions={exceptions}
      records={records}
      defaults={defaults}
    />
  );
}
