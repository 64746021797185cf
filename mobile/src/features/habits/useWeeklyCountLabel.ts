import { useTranslation } from 'react-i18next';
import type { HabitProgress } from '../../domain/habits/habitProgress';

/** "3 of 5 this week", or "6 times this week" above the target. */
export function useWeeklyCountLabel({ habit, logCount }: HabitProgress): string {
  const { t } = useTranslation('habits');
  if (logCount > habit.targetPerWeek) return t('weeklyCountAboveTarget', { logCount });
  return t('weeklyCount', { logCount, target: habit.targetPerWeek });
}
