import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

/** Whole local calendar days, as in a deadline's countdown: 0 on the day that the trial ends. */
export function calculateTrialDaysLeft(trialEndsAt: string, now: Date): number {
  return differenceInCalendarDays(new Date(trialEndsAt), now);
}
