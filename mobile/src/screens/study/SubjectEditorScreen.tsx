import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useInitialRecord } from '../../features/data/useInitialRecord';
import { SubjectEditor } from '../../features/subjects/SubjectEditor';

/** A `subjectId` that names no subject becomes the id of the new one. */
type SubjectEditorScreenProps = StaticScreenProps<{ subjectId?: string }>;

export function SubjectEditorScreen({ route }: SubjectEditorScreenProps): ReactElement | null {
  const { subjectId } = route.params;
  const subject = useInitialRecord('subject', subjectId);
  return subject === undefined ? null : (
    <SubjectEditor subject={subject} newSubjectId={subjectId} />
  );
}
