import groupBy from 'lodash/groupBy';
import { deleteRecord, putRecord, type Change } from '../records/changes';
import { buildHabitLogId } from '../records/naturalIds';
import type { Habit, HabitLog } from '../records/records';
import {
  addDaysToDate,
  DAYS_PER_WEEK,
  getWeekRange,
  isDateInRange,
  type DateRange,
  type LocalDate,
  type Weekday,
} from '../time/localDate';

export type HabitProgress = { habit: Habit; logCount: number; isLoggedToday: boolean };

export function countLogsInRange(logs: HabitLog[], range: DateRange): number {
  return logs.filter(({ date }) => isDateInRange(date, range)).length;
}

/** Counts each habit's logs in the week of `today`. Their order and the gaps have no effect. */
export function calculateWeeklyProgress(
  habits: Habit[],
  logs: HabitLog[],
  today: LocalDate,
  firstWeekday: Weekday,
): HabitProgress[] {
  const week = getWeekRange(today, firstWeekday);
  const logsByHabitId = groupBy(logs, 'habitId');
  return habits.map((habit) => {
    const habitLogs = logsByHabitId[habit.id] ?? [];
    return {
      habit,
      logCount: countLogsInRange(habitLogs, week),
      isLoggedToday: habitLogs.some(({ date }) => date === today),
    };
  });
}

/** Returns `weekCount` weeks in ascending order, ending with the week of `today`. */
export function listRecentWeeks(
  today: LocalDate,
  firstWeekday: Weekday,
  weekCount: number,
): DateRange[] {
  return Array.from({ length: weekCount }, (_, index) =>
    getWeekRange(addDaysToDate(today, -index * DAYS_PER_WEEK), firstWeekday),
  ).reverse();
}

export function buildHabitLogChange(habitId: string, date: LocalDate, isLogged: boolean): Change {
  const id = buildHabitLogId(habitId, date);
  return isLogged ? putRecord('habitLog', { id, habitId, date }) : deleteRecord('habitLog', id);
}
