import { DEFAULT_EXAM_MINUTES } from '../deadlines/createDeadline';
import type { LocalDate } from '../time/localDate';
import { getDatePart, toMinuteOfDay } from '../time/localTime';
import type { Interval } from './intervals';
import type { RevisionInput } from './revisionInput';
import { toInterval } from './studyBlocks';

export type BusyPeriod = Interval & {
  type: 'class' | 'event' | 'exam';
  key: string;
  date: LocalDate;
  subjectId: string | null;
  /** `null` for a timetable class. */
  title: string | null;
};

/** An all-day event and an exam without a time have no hours, so they are not busy periods. */
export function listBusyPeriods({ schedule, deadlines }: RevisionInput): BusyPeriod[] {
  const scheduledPeriods = schedule
    .filter(({ isAllDay }) => !isAllDay)
    .map(({ source, key, date, subjectId, title, startTime, endTime }) => ({
      type: source.type,
      key,
      date,
      subjectId,
      title,
      start: toMinuteOfDay(startTime),
      end: toMinuteOfDay(endTime),
    }));
  const examPeriods = deadlines
    .filter(({ kind, hasDueTime }) => kind === 'exam' && hasDueTime)
    .map(({ id, subjectId, title, dueAt, durationMinutes }): BusyPeriod => ({
      type: 'exam',
      key: id,
      date: getDatePart(dueAt),
      subjectId,
      title,
      ...toInterval({ start: dueAt, minutes: durationMinutes ?? DEFAULT_EXAM_MINUTES }),
    }));
  return [...scheduledPeriods, ...examPeriods];
}

export function listBusyPeriodsOnDate(input: RevisionInput, date: LocalDate): BusyPeriod[] {
  const schedule = input.schedule.filter((item) => item.date === date);
  const deadlines = input.deadlines.filter(({ dueAt }) => getDatePart(dueAt) === date);
  return listBusyPeriods({ ...input, schedule, deadlines });
}
