import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import type { FocusSession } from '../records/records';
import { listDates, toLocalDate, type DateRange, type LocalDate } from '../time/localDate';

export type FocusTotal = {
  minutes: number;
  subjects: { subjectId: string | null; minutes: number }[];
};

/** Subjects are ordered by their minutes in the whole range, most first, also within each day. */
export type FocusSummary = FocusTotal & {
  sessionCount: number;
  days: (FocusTotal & { date: LocalDate })[];
};

function sumBySubject(sessions: FocusSession[], subjectIds: (string | null)[]): FocusTotal {
  const subjects = subjectIds
    .map((subjectId) => ({
      subjectId,
      minutes: sumBy(sessions, (session) =>
        session.subjectId === subjectId ? session.minutes : 0,
      ),
    }))
    .filter(({ minutes }) => minutes > 0);
  return { minutes: sumBy(subjects, 'minutes'), subjects };
}

/**
 * A session counts for the local date on which it started. One whose subject is not in
 * `subjectIds` counts for the subject `null`.
 */
export function summarizeFocusSessions(
  sessionsInRange: FocusSession[],
  range: DateRange,
  subjectIds: string[],
): FocusSummary {
  const sessions = sessionsInRange.map((session) => ({
    ...session,
    subjectId: subjectIds.find((id) => id === session.subjectId) ?? null,
  }));
  const total = sumBySubject(sessions, [...subjectIds, null]);
  const subjects = orderBy(total.subjects, 'minutes', 'desc');
  const orderedSubjectIds = subjects.map(({ subjectId }) => subjectId);
  const sessionsByDate = groupBy(sessions, ({ startedAt }) => toLocalDate(new Date(startedAt)));

  return {
    minutes: total.minutes,
    subjects,
    sessionCount: sessions.length,
    days: listDates(range).map((date) => ({
      date,
      ...sumBySubject(sessionsByDate[date] ?? [], orderedSubjectIds),
    })),
  };
}
