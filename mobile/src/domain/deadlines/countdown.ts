import type { Deadline } from '../records/records';
import { countDaysBetween } from '../time/localDate';
import { getDatePart, type LocalDateTime } from '../time/localTime';

export const UPCOMING_DAY_COUNT = 7;

/** Whole calendar days until `dueAt`, or `null` once it is behind the clock. */
export function calculateDaysLeft(dueAt: LocalDateTime, now: LocalDateTime): number | null {
  return dueAt < now ? null : countDaysBetween(getDatePart(now), getDatePart(dueAt));
}

/** An assignment stays outstanding until it is ticked done. An exam ends by passing. */
export function isOutstanding({ status, kind, dueAt }: Deadline, now: LocalDateTime): boolean {
  return status === 'open' && (kind === 'assignment' || dueAt >= now);
}
