import type { LocalDateTime } from '../../time/localTime';

/** One occurrence in a calendar file. */
export type CalendarEntry = {
  uid: string;
  title: string;
  startAt: LocalDateTime;
  /** Exclusive. It equals `startAt` for a point in time, and is a midnight for an all-day entry. */
  endAt: LocalDateTime;
  isAllDay: boolean;
  location: string;
  categories: string[];
};

export const ENTRY_KINDS = ['class', 'exam', 'assignment', 'event'] as const;

export type EntryKind = (typeof ENTRY_KINDS)[number];
