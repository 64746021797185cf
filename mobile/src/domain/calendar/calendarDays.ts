import dropRightWhile from 'lodash/dropRightWhile';
import dropWhile from 'lodash/dropWhile';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import type { Deadline, Holiday } from '../records/records';
import type { StudyBlockWithDeadline } from '../revision/studyBlocks';
import {
  getWeekday,
  isWeekend,
  listDates,
  type DateRange,
  type LocalDate,
} from '../time/localDate';
import type { RotationWeek } from '../timetable/rotation';
import { buildSchedule } from '../timetable/schedule';
import {
  findHoliday,
  findRotationWeek,
  findSemester,
  type Timetable,
} from '../timetable/timetable';
import {
  convertDeadline,
  convertScheduleItem,
  convertStudyBlock,
  type CalendarItem,
  type ItemKind,
} from './calendarItems';

export type CalendarRecords = {
  timetable: Timetable;
  deadlines: Deadline[];
  studyBlocks: StudyBlockWithDeadline[];
};

export type CalendarDay = {
  date: LocalDate;
  holiday?: Holiday;
  /** Items without a time come first, then the rest by start time. */
  items: CalendarItem[];
};

export type CalendarMonth = { firstDate: LocalDate; days: CalendarDay[] };

export type ItemCounts = Record<ItemKind | 'total', number>;

export type HolidaySpan = { startDate: LocalDate; dayCount: number; holiday?: Holiday };

/** Returns every date of `range` with its items, cancelled classes included. */
export function buildCalendarDays(
  { timetable, deadlines, studyBlocks }: CalendarRecords,
  range: DateRange,
): CalendarDay[] {
  const items = [
    ...deadlines.map(convertDeadline),
    ...buildSchedule(timetable, range, { includesCancelled: true }).map(convertScheduleItem),
    ...studyBlocks.map(convertStudyBlock),
  ];
  const itemsByDate = groupBy(items, ({ date }) => date);
  return listDates(range).map((date) => ({
    date,
    holiday: findHoliday(timetable.holidays, date),
    items: sortBy(itemsByDate[date], ({ startTime }) => startTime ?? ''),
  }));
}

export function groupDaysByMonth(days: CalendarDay[]): CalendarMonth[] {
  const daysByFirstDate = groupBy(days, ({ date }) => `${date.slice(0, 7)}-01`);
  return Object.entries(daysByFirstDate).map(([firstDate, monthDays]) => ({
    firstDate,
    days: monthDays,
  }));
}

/** Cancelled classes are not counted. */
export function countItems(days: CalendarDay[]): ItemCounts {
  const counts = { total: 0, exam: 0, assignment: 0, class: 0, event: 0, studyBlock: 0 };
  for (const { kind, status } of days.flatMap(({ items }) => items)) {
    if (status === 'cancelled') continue;
    counts[kind] += 1;
    counts.total += 1;
  }
  return counts;
}

/** Drops weekend days without items from both ends, so the rest stay consecutive. `today` stays. */
export function trimEmptyWeekend(week: CalendarDay[], today: LocalDate): CalendarDay[] {
  const isHidden = ({ date, items }: CalendarDay): boolean =>
    isWeekend(getWeekday(date)) && items.length === 0 && date !== today;
  return dropRightWhile(dropWhile(week, isHidden), isHidden);
}

/** Splits consecutive `days` into runs that have the same holiday, or none. */
export function listHolidaySpans(days: CalendarDay[]): HolidaySpan[] {
  const spans: HolidaySpan[] = [];
  for (const { date, holiday } of days) {
    const lastSpan = spans.at(-1);
    if (lastSpan && lastSpan.holiday?.id === holiday?.id) lastSpan.dayCount += 1;
    else spans.push({ startDate: date, dayCount: 1, holiday });
  }
  return spans;
}

/** Returns the rotation week of the first school day among `days`, or `null` without one. */
export function findSchoolDayRotation(
  timetable: Timetable,
  days: CalendarDay[],
): RotationWeek | null {
  const schoolDay = days.find(
    ({ date, holiday }) =>
      !holiday && findSemester(timetable.semesters, date) && !isWeekend(getWeekday(date)),
  );
  return schoolDay ? findRotationWeek(timetable, schoolDay.date) : null;
}
