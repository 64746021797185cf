import { and, between, eq } from 'drizzle-orm';
import { useCallback } from 'react';
import type { Orm } from '../../database/openDatabase';
import { readDeletions } from '../../database/readDeletions';
import { habitLogs, habits } from '../../database/tables/wellbeing.tables';
import {
  buildHabitLogChange,
  calculateWeeklyProgress,
  type HabitProgress,
} from '../../domain/habits/habitProgress';
import { deleteRecord, type Change } from '../../domain/records/changes';
import type { Habit, HabitLog } from '../../domain/records/records';
import { getWeekRange, type DateRange, type LocalDate } from '../../domain/time/localDate';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useToday } from '../../services/useClock';
import { useCommitChanges } from '../data/useCommitChanges';
import { useDatabaseQuery } from '../data/useDatabaseQuery';

/** In order of creation. */
export async function readHabits(orm: Orm): Promise<Habit[]> {
  return orm.select().from(habits).orderBy(habits.id);
}

/** Without `habitId`, the logs of every habit. */
export async function readHabitLogs(
  orm: Orm,
  { start, end }: DateRange,
  habitId?: string,
): Promise<HabitLog[]> {
  const habitCondition = habitId ? eq(habitLogs.habitId, habitId) : undefined;
  return orm
    .select()
    .from(habitLogs)
    .where(and(between(habitLogs.date, start, end), habitCondition));
}

export function useHabits(): Habit[] | undefined {
  return useDatabaseQuery({
    key: ['habits'],
    dependsOn: ['habit'],
    read: readHabits,
  });
}

export function useHabitLogs(range: DateRange, habitId?: string): HabitLog[] | undefined {
  return useDatabaseQuery({
    key: ['habitLogs', range, habitId],
    dependsOn: ['habitLog'],
    keepsPreviousResult: true,
    read: (orm) => readHabitLogs(orm, range, habitId),
  });
}

export function useWeeklyProgress(): HabitProgress[] | undefined {
  const { firstWeekday } = useFormatter();
  const today = useToday();
  const allHabits = useHabits();
  const logs = useHabitLogs(getWeekRange(today, firstWeekday));
  return allHabits && logs && calculateWeeklyProgress(allHabits, logs, today, firstWeekday);
}

export function useSetHabitLog(habitId: string): (date: LocalDate, isLogged: boolean) => void {
  const commitChanges = useCommitChanges();
  return useCallback(
    (date, isLogged) => void commitChanges([buildHabitLogChange(habitId, date, isLogged)]),
    [commitChanges, habitId],
  );
}

/** Returns the changes that delete the habit and its logs. */
export async function readHabitDeletions(orm: Orm, habitId: string): Promise<Change[]> {
  const logDeletions = await readDeletions(orm, 'habitLog', eq(habitLogs.habitId, habitId));
  return [deleteRecord('habit', habitId), ...logDeletions];
}
