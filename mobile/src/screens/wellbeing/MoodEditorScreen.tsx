import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { LocalDate } from '../../domain/time/localDate';
import { useInitialRecord } from '../../features/data/useInitialRecord';
import { MoodEditor } from '../../features/mood/MoodEditor';

type MoodEditorScreenProps = StaticScreenProps<{ date: LocalDate; focusesNote?: boolean }>;

export function MoodEditorScreen({ route }: MoodEditorScreenProps): ReactElement | null {
  const mood = useInitialRecord('mood', route.params.date);
  return mood === undefined ? null : <MoodEditor {...route.params} mood={mood} />;
}
