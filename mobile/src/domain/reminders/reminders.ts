import sortBy from 'lodash/sortBy';
import type { Deadline } from '../records/records';
import type { LocalDateTime } from '../time/localTime';
import type { TimedReminderKind } from './reminderSettings';

/** iOS keeps 64 pending notifications, and the focus timer needs one. */
const MAX_SCHEDULED_COUNT = 60;

/** What a reminder is about. */
export type ReminderItem = {
  type: TimedReminderKind | Deadline['kind'] | 'checkIn';
  /** A record's `id`, a schedule item's `key` or a check-in's date. */
  id: string;
  /** For a deadline, its `dueAt`. */
  startsAt: LocalDateTime;
  hasTime: boolean;
  title?: string | null;
  subjectId?: string | null;
  location?: string | null;
};

export type DerivedReminder = {
  id: string;
  item: ReminderItem;
  triggerAt: LocalDateTime;
  /** The exclusive end of its display in the app. */
  expiresAt: LocalDateTime;
};

/** The soonest future reminders. `reminders` must be in order of `triggerAt`. */
export function selectUpcomingReminders(
  reminders: DerivedReminder[],
  now: LocalDateTime,
): DerivedReminder[] {
  return reminders.filter(({ triggerAt }) => triggerAt > now).slice(0, MAX_SCHEDULED_COUNT);
}

/** The reminders that have triggered and not expired, the nearest item first. */
export function selectActiveReminders(
  reminders: DerivedReminder[],
  now: LocalDateTime,
): DerivedReminder[] {
  return sortBy(
    reminders.filter(({ triggerAt, expiresAt }) => triggerAt <= now && now < expiresAt),
    ({ item }) => item.startsAt,
  );
}
