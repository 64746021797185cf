import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import { deleteRecord, putRecord, updateRecord, type Change } from '../records/changes';
import type { Chore } from '../records/records';
import { addDaysToDate, countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '../time/localDate';

// The chores of a repeating series have the ids `<id>`, `<id>.1`, `<id>.2` and so on, so two members
// who complete one offline create the same next chore.
function parseChoreId(id: string): { seriesId: string; index: number } {
  const [seriesId = id, index = 0] = id.split('.');
  return { seriesId, index: Number(index) };
}

function buildNextChoreId(id: string): string {
  const { seriesId, index } = parseChoreId(id);
  return `${seriesId}.${index + 1}`;
}

/** The first date of the series after both `dueOn` and `today`, so that missed dates are skipped. */
function calculateNextDueDate(dueOn: LocalDate, intervalDays: number, today: LocalDate): LocalDate {
  const elapsedDays = Math.max(0, countDaysBetween(dueOn, today));
  return addDaysToDate(dueOn, (Math.floor(elapsedDays / intervalDays) + 1) * intervalDays);
}

/** `memberIds` is in joining order. A rotation without a current assignee starts at the first. */
export function getNextAssigneeId(
  { assigneeId, rotatesAssignee }: Pick<Chore, 'assigneeId' | 'rotatesAssignee'>,
  memberIds: string[],
): string | null {
  const index = memberIds.findIndex((id) => id === assigneeId);
  return memberIds[rotatesAssignee ? (index + 1) % memberIds.length : index] ?? null;
}

export function completeChore(chore: Chore, memberIds: string[], today: LocalDate): Change[] {
  const completion = updateRecord('chore', chore.id, { done: true });
  if (chore.repeatIntervalDays === null) return [completion];
  return [
    completion,
    putRecord('chore', {
      ...chore,
      id: buildNextChoreId(chore.id),
      assigneeId: getNextAssigneeId(chore, memberIds),
      dueOn: calculateNextDueDate(chore.dueOn, chore.repeatIntervalDays, today),
      done: false,
    }),
  ];
}

export function reopenChore({ id }: Chore): Change[] {
  return [updateRecord('chore', id, { done: false }), deleteRecord('chore', buildNextChoreId(id))];
}

/** Keeps the last chore of each series, in the order of `chores`. */
export function filterLatestOfSeries(chores: Chore[]): Chore[] {
  const choresBySeries = groupBy(chores, ({ id }) => parseChoreId(id).seriesId);
  const latestChores = new Set(
    Object.values(choresBySeries).map((series) =>
      maxBy(series, ({ id }) => parseChoreId(id).index),
    ),
  );
  return chores.filter((chore) => latestChores.has(chore));
}

/** The first chore of `assigneeId` that is due within a week. `openChores` is in date order. */
export function findUpcomingChore(
  openChores: Chore[],
  assigneeId: string,
  today: LocalDate,
): Chore | undefined {
  const endDate = addDaysToDate(today, DAYS_PER_WEEK);
  return openChores.find((chore) => chore.assigneeId === assigneeId && chore.dueOn < endDate);
}
