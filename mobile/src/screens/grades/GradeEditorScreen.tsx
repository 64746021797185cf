import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useInitialRecord } from '../../features/data/useInitialRecord';
import { GradeEditor } from '../../features/grades/GradeEditor';
import type { GradeDefaults } from '../../features/grades/useGradeEditor';

type GradeEditorScreenProps = StaticScreenProps<{ gradeId?: string } & GradeDefaults>;

export function GradeEditorScreen({ route }: GradeEditorScreenProps): ReactElement | null {
  const { gradeId, ...defaults } = route.params;
  const grade = useInitialRecord('grade', gradeId);
  return grade === undefined ? null : <GradeEditor grade={grade} defaults={defaults} />;
}
