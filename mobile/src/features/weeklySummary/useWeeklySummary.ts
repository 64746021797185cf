import type { Orm } from '../../database/openDatabase';
import { summarizeWeek, type WeeklySummary } from '../../domain/weeklySummary/summarizeWeek';
import type { DateRange } from '../../domain/time/localDate';
import { useDatabaseQuery } from '../data/useDatabaseQuery';
import { readFocusSessions } from '../focus/useFocusSessions';
import { readHabitLogs, readHabits } from '../habits/useHabits';
import { readMoods } from '../mood/useMoods';
import { readSleeps } from '../sleep/useSleeps';

async function readWeeklySummary(orm: Orm, week: DateRange): Promise<WeeklySummary> {
  const [focusSessions, sleeps, moods, habits, habitLogs] = await Promise.all([
    readFocusSessions(orm, week),
    readSleeps(orm, week),
    readMoods(orm, week),
    readHabits(orm),
    readHabitLogs(orm, week),
  ]);
  return summarizeWeek(week, { focusSessions, sleeps, moods, habits, habitLogs });
}

export function useWeeklySummary(week: DateRange): WeeklySummary | undefined {
  return useDatabaseQuery({
    key: ['weeklySummary', week],
    dependsOn: ['focusSession', 'sleep', 'mood', 'habit', 'habitLog'],
    keepsPreviousResult: true,
    read: (orm) => readWeeklySummary(orm, week),
  });
}
