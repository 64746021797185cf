import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import type { Deadline, Subject } from '../records/records';
import type { LocalDateTime } from '../time/localTime';

export type SubjectDeadlines = {
  subjectId: string | null;
  deadlines: Deadline[];
  nextDeadline: Deadline | undefined;
};

/**
 * Returns one group per subject, the nearest deadline first, and one with `subjectId: null` if any
 * deadline has no existing subject. `deadlines` must be in order of `dueAt`.
 */
export function groupDeadlinesBySubject(
  subjects: Subject[],
  deadlines: Deadline[],
  now: LocalDateTime,
): SubjectDeadlines[] {
  const subjectIds = subjects.map(({ id }) => id);
  const deadlinesBySubjectId = groupBy(deadlines, ({ subjectId }) =>
    subjectId && subjectIds.includes(subjectId) ? subjectId : '',
  );
  const groupKeys = '' in deadlinesBySubjectId ? [...subjectIds, ''] : subjectIds;
  const groups = groupKeys.map((key) => {
    const groupDeadlines = deadlinesBySubjectId[key] ?? [];
    return {
      subjectId: key || null,
      deadlines: groupDeadlines,
      nextDeadline: groupDeadlines.find(({ dueAt }) => dueAt >= now),
    };
  });
  return sortBy(groups, ({ nextDeadline }) => nextDeadline?.dueAt);
}
