import type { StaticScreenProps } from '@react-navigation/native';

export function EventEditorScreen(_props: StaticScreenProps<{ eventId?: string }>): null {
  return null;
}
