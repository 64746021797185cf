import { useTranslation } from 'react-i18next';
import type { HabitProgress } from '../../domain/habits/habitProgress';

/** "3 of 5 this week" */
export function useWeeklyCountLabel({ habit, logCount }: HabitProgress): string {
  const { t } = useTranslation('habits');
  return t('weeklyCount', { logCount, target: habit.targetPerWeek });
}
