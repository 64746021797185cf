import partition from 'lodash/partition';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateDaysLeft, UPCOMING_DAY_COUNT } from '../../domain/deadlines/countdown';
import type { Deadline, Semester } from '../../domain/records/records';
import type { StudyBlockWithDeadline } from '../../domain/revision/studyBlocks';
import { buildSchedule, type ScheduleItem } from '../../domain/timetable/schedule';
import { findActiveSemester } from '../../domain/timetable/semesters';
import { findHoliday, findRotationWeek } from '../../domain/timetable/timetable';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useNow, useToday } from '../../services/useClock';
import { useOutstandingDeadlines } from '../deadlines/useDeadlines';
import { useTodayBlocks } from '../revision/useStudyBlocks';
import { useTimetable } from '../schedule/useSchedule';
import { useDailyFocus, type DailyFocusState } from './useDailyFocus';

type TodayOverview = {
  dailyFocus: DailyFocusState;
  schedule: ScheduleItem[];
  /** Due within a week. */
  upcomingDeadlines: Deadline[];
  /** The passed assignments that are still open. */
  passedDeadlines: Deadline[];
  studyBlocks: StudyBlockWithDeadline[];
  /** Ignores `passedDeadlines`. */
  isEmpty: boolean;
  /** When the holiday ends or the semester starts, if that is why there is no class. */
  emptyMessage: string | undefined;
  /** The holiday's name or the rotation week, if either applies. */
  periodLabel: string | null;
  /** The last semester, once none is running or ahead. */
  endedSemester: Semester | undefined;
};

export function useTodayOverview(): TodayOverview | undefined {
  const { t } = useTranslation(['schedule', 'today']);
  const { formatDate } = useFormatter();
  const now = useNow();
  const today = useToday();
  const range = useMemo(() => ({ start: today, end: today }), [today]);
  const dailyFocus = useDailyFocus(today);
  const timetable = useTimetable(range);
  const schedule = useMemo(
    () => (timetable ? buildSchedule(timetable, range) : []),
    [timetable, range],
  );
  const deadlines = useOutstandingDeadlines();
  const studyBlocks = useTodayBlocks();
  if (!dailyFocus || !timetable || !deadlines || !studyBlocks) return undefined;

  const holiday = findHoliday(timetable.holidays, today);
  const semester = findActiveSemester(timetable.semesters, today);
  const week = findRotationWeek(timetable, today);
  const [passedDeadlines, upcomingDeadlines] = partition(
    deadlines.filter(({ dueAt }) => (calculateDaysLeft(dueAt, now) ?? 0) <= UPCOMING_DAY_COUNT),
    ({ dueAt }) => dueAt < now,
  );

  function formatEmptyMessage(): string | undefined {
    if (semester && semester.start > today) {
      return t('today:empty.semesterStarts', { date: formatDate(semester.start, 'dayMonth') });
    }
    return (
      holiday && t('today:empty.holidayEnds', { date: formatDate(holiday.endDate, 'dayMonth') })
    );
  }

  return {
    dailyFocus,
    schedule,
    upcomingDeadlines,
    passedDeadlines,
    studyBlocks,
    isEmpty: schedule.length + upcomingDeadlines.length + studyBlocks.length === 0,
    emptyMessage: formatEmptyMessage(),
    periodLabel: holiday?.name ?? (week && t('rotationWeek', { week })),
    endedSemester: semester ? undefined : timetable.semesters.at(-1),
  };
}
