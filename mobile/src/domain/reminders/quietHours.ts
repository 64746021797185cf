import { addDaysToDate } from '../time/localDate';
import { combineDateTime, getDatePart, getTimePart, type LocalDateTime } from '../time/localTime';

/** Both bounds are exclusive: a reminder can trigger at either. */
export const QUIET_HOURS = { start: '22:00', end: '06:00' };

/**
 * Moves a `triggerAt` within the quiet hours to their end if that is before `startsAt`, and
 * otherwise to their start.
 */
export function moveOutOfQuietHours(
  triggerAt: LocalDateTime,
  startsAt: LocalDateTime,
): LocalDateTime {
  const time = getTimePart(triggerAt);
  if (QUIET_HOURS.end <= time && time <= QUIET_HOURS.start) return triggerAt;

  const eveningDate = addDaysToDate(getDatePart(triggerAt), time < QUIET_HOURS.end ? -1 : 0);
  const quietEndAt = combineDateTime(addDaysToDate(eveningDate, 1), QUIET_HOURS.end);
  return quietEndAt < startsAt ? quietEndAt : combineDateTime(eveningDate, QUIET_HOURS.start);
}
