import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useGoBackWhen } from '../../components/layout/useGoBackWhen';
import { TargetGradeEditor } from '../../features/grades/TargetGradeEditor';
import { useSubjects } from '../../features/subjects/SubjectsProvider';

export function TargetGradeEditorScreen({
  route,
}: StaticScreenProps<{ subjectId: string }>): ReactElement | null {
  const subject = useSubjects().find(({ id }) => id === route.params.subjectId);
  useGoBackWhen(!subject);
  return subject ? <TargetGradeEditor subject={subject} /> : null;
}
