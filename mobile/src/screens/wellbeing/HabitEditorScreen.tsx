import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useInitialRecord } from '../../features/data/useInitialRecord';
import { HabitEditor, type HabitValues } from '../../features/habits/HabitEditor';

type HabitEditorScreenProps = StaticScreenProps<{ habitId?: string; defaults?: HabitValues }>;

export function HabitEditorScreen({ route }: HabitEditorScreenProps): ReactElement | null {
  const { habitId, defaults } = route.params;
  const habit = useInitialRecord('habit', habitId);
  return habit === undefined ? null : <HabitEditor habit={habit} defaults={defaults} />;
}
