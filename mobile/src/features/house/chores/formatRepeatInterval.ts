import type { TFunction } from 'i18next';
import { DAYS_PER_WEEK } from '../../../domain/time/localDate';

export function formatRepeatInterval(intervalDays: number | null, t: TFunction<'house'>): string {
  if (intervalDays === null) return t('repeat.once');
  if (intervalDays === 1) return t('repeat.daily');
  if (intervalDays === DAYS_PER_WEEK) return t('repeat.weekly');
  return intervalDays % DAYS_PER_WEEK === 0
    ? t('repeat.weeks', { count: intervalDays / DAYS_PER_WEEK })
    : t('repeat.days', { count: intervalDays });
}
