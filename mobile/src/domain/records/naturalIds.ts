import type { LocalDate } from '../time/localDate';
import type { Meal } from './records';

// An entity with a natural key derives its id from it, so two offline devices make one record.
// The id of a DailyFocus, Mood or Sleep is its date, and that of a Budget is its month.

export const REVISION_SETTINGS_ID = 'settings';

export function buildHabitLogId(habitId: string, date: LocalDate): string {
  return `${habitId}_${date}`;
}

export function buildClassExceptionId(classId: string, date: LocalDate): string {
  return `${classId}_${date}`;
}

export function buildMealId(date: LocalDate, slot: Meal['slot']): string {
  return `${date}_${slot}`;
}
