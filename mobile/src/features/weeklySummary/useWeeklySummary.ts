import { summarizeWeek, type WeeklySummary } from '../../domain/weeklySummary/summarizeWeek';
import type { DateRange } from '../../domain/time/localDate';
import { useFocusSessions } from '../focus/useFocusSessions';
import { useHabitLogs, useHabits } from '../habits/useHabits';
import { useMoods } from '../mood/useMoods';
import { useSleeps } from '../sleep/useSleeps';

export function useWeeklySummary(week: DateRange): WeeklySummary | undefined {
  const focusSessions = useFocusSessions(week);
  const sleeps = useSleeps(week);
  const moods = useMoods(week);
  const habits = useHabits();
  const habitLogs = useHabitLogs(week);

  if (!focusSessions || !sleeps || !moods || !habits || !habitLogs) return undefined;
  return summarizeWeek(week, { focusSessions, sleeps, moods, habits, habitLogs });
}
