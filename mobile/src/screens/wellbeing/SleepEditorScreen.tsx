import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { LocalDate } from '../../domain/time/localDate';
import { useInitialRecord } from '../../features/data/useInitialRecord';
import { SleepEditor } from '../../features/sleep/SleepEditor';
import { useNearestSleep } from '../../features/sleep/useSleeps';

/** `date` is the wake date. */
type SleepEditorScreenProps = StaticScreenProps<{ date: LocalDate }>;

export function SleepEditorScreen({ route }: SleepEditorScreenProps): ReactElement | null {
  const { date } = route.params;
  const sleep = useInitialRecord('sleep', date);
  const nearestSleep = useNearestSleep(date);

  if (sleep === undefined || nearestSleep === undefined) return null;
  return <SleepEditor wakeDate={date} sleep={sleep} nearestSleep={nearestSleep} />;
}
