import { DEFAULT_EXAM_MINUTES } from '../deadlines/createDeadline';
import { splitDue } from '../deadlines/dueDates';
import type { Deadline } from '../records/records';
import type { StudyBlockWithDeadline } from '../revision/studyBlocks';
import type { LocalDate } from '../time/localDate';
import { getDatePart, getTimePart, type LocalDateTime, type LocalTime } from '../time/localTime';
import { createTimeRange, type TimeRange } from '../time/timeRange';
import type { ScheduleItem } from '../timetable/schedule';

/** In the order in which a summary names them. */
export const ITEM_KINDS = ['exam', 'assignment', 'class', 'event', 'studyBlock'] as const;

export type ItemKind = (typeof ITEM_KINDS)[number];

export type CalendarItem = {
  key: string;
  kind: ItemKind;
  source:
    | ScheduleItem['source']
    | { type: 'deadline'; deadlineId: string; dueAt: LocalDateTime }
    | { type: 'studyBlock'; studyBlockId: string };
  date: LocalDate;
  /** Absent for an all-day event and for a deadline without a time. */
  startTime?: LocalTime;
  /** Absent without `startTime`, and for an assignment, which has no duration. */
  endTime?: LocalTime;
  subjectId: string | null;
  /** `null` for a timetable class, which goes by its subject's name. */
  title: string | null;
  location: string;
  status: ScheduleItem['status'] | 'done';
};

export type TimedItem = CalendarItem & TimeRange;

export function isTimedItem(item: CalendarItem): item is TimedItem {
  return item.startTime !== undefined && item.endTime !== undefined;
}

/** A timed exam is in the all-day row as well, so that the row shows everything that is due. */
export function isInAllDayRow(item: CalendarItem): boolean {
  return item.source.type === 'deadline' || !isTimedItem(item);
}

export function convertScheduleItem(item: ScheduleItem): CalendarItem {
  return {
    ...item,
    kind: item.subjectId && !item.isAllDay ? 'class' : 'event',
    startTime: item.isAllDay ? undefined : item.startTime,
    endTime: item.isAllDay ? undefined : item.endTime,
  };
}

export function convertDeadline(deadline: Deadline): CalendarItem {
  const { id, kind, dueAt, durationMinutes } = deadline;
  const { date, time } = splitDue(deadline);
  const times =
    time && kind === 'exam'
      ? createTimeRange(time, durationMinutes ?? DEFAULT_EXAM_MINUTES)
      : { startTime: time ?? undefined };
  return {
    ...times,
    key: id,
    kind,
    source: { type: 'deadline', deadlineId: id, dueAt },
    date,
    subjectId: deadline.subjectId,
    title: deadline.title,
    location: deadline.room ?? '',
    status: deadline.status === 'done' ? 'done' : 'scheduled',
  };
}

export function convertStudyBlock({
  id,
  start,
  minutes,
  done,
  deadline,
}: StudyBlockWithDeadline): CalendarItem {
  return {
    ...createTimeRange(getTimePart(start), minutes),
    key: id,
    kind: 'studyBlock',
    source: { type: 'studyBlock', studyBlockId: id },
    date: getDatePart(start),
    subjectId: deadline.subjectId,
    title: deadline.title,
    location: '',
    status: done ? 'done' : 'scheduled',
  };
}
