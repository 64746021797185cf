import type { Deadline } from '../records/records';
import { addDaysToDate, DAYS_PER_WEEK, type LocalDate } from '../time/localDate';
import {
  addMinutesToDateTime,
  combineDateTime,
  END_OF_DAY,
  getDatePart,
  getTimePart,
  type LocalDateTime,
  type LocalTime,
} from '../time/localTime';
import { findNextClass, type ScheduleItem } from '../timetable/schedule';
import { DEFAULT_EXAM_MINUTES } from './createDeadline';

export type Due = Pick<Deadline, 'dueAt' | 'hasDueTime'>;
export type DuePresets = { nextClass?: Due; tomorrow: Due; inAWeek: Due };

/** A deadline without a time is due at the end of its day. */
export function createDue(date: LocalDate, time: LocalTime | null = null): Due {
  return { dueAt: combineDateTime(date, time ?? END_OF_DAY), hasDueTime: time !== null };
}

export function splitDue({ dueAt, hasDueTime }: Due): { date: LocalDate; time: LocalTime | null } {
  return { date: getDatePart(dueAt), time: hasDueTime ? getTimePart(dueAt) : null };
}

/** An exam without a time ends with its day. */
export function getExamEnd({ dueAt, hasDueTime, durationMinutes }: Deadline): LocalDateTime {
  return hasDueTime ? addMinutesToDateTime(dueAt, durationMinutes ?? DEFAULT_EXAM_MINUTES) : dueAt;
}

export function buildDuePresets(
  schedule: ScheduleItem[],
  subjectId: string | null,
  today: LocalDate,
): DuePresets {
  const nextClass = subjectId ? findNextClass(schedule, subjectId, today) : undefined;
  return {
    nextClass: nextClass && createDue(nextClass.date, nextClass.startTime),
    tomorrow: createDue(addDaysToDate(today, 1)),
    inAWeek: createDue(addDaysToDate(today, DAYS_PER_WEEK)),
  };
}
