import type { LocalTime } from '../time/localTime';

/** The kinds whose reminder comes `leadMinutes` before a start time. */
export type TimedReminderKind = 'class' | 'event' | 'studyBlock';

export type ReminderSettings = Record<
  TimedReminderKind,
  { isEnabled: boolean; leadMinutes: number }
> & {
  deadline: { isEnabled: boolean; leadDays: number; time: LocalTime; repeatsOnDueDate: boolean };
  checkIn: { isEnabled: boolean; time: LocalTime };
};

export type ReminderKind = keyof ReminderSettings;

export const LEAD_MINUTE_OPTIONS = [0, 5, 10, 15, 30, 60];
export const LEAD_DAY_OPTIONS = [1, 2, 3, 5, 7];

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  class: { isEnabled: true, leadMinutes: 10 },
  event: { isEnabled: true, leadMinutes: 30 },
  studyBlock: { isEnabled: true, leadMinutes: 5 },
  deadline: { isEnabled: true, leadDays: 1, time: '17:00', repeatsOnDueDate: true },
  checkIn: { isEnabled: false, time: '20:30' },
};
