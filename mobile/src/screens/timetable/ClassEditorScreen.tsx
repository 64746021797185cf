import type { StaticScreenProps } from '@react-navigation/native';

export function ClassEditorScreen(
  _props: StaticScreenProps<{ classId?: string; date?: string }>,
): null {
  return null;
}
