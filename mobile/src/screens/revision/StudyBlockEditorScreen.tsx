import type { StaticScreenProps } from '@react-navigation/native';

type StudyBlockEditorScreenProps = StaticScreenProps<{
  studyBlockId?: string;
  deadlineId?: string;
}>;

export function StudyBlockEditorScreen(_props: StudyBlockEditorScreenProps): null {
  return null;
}
