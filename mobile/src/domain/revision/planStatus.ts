import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import sumBy from 'lodash/sumBy';
import { FIELD_LIMITS } from '../records/fieldRules.generated';
import { getDatePart } from '../time/localTime';
import { buildRevisionPlan, isFixed } from './buildRevisionPlan';
import { listBusyPeriods } from './busyPeriods';
import { doIntervalsOverlap } from './intervals';
import { calculateProgress, type RevisionProgress } from './progress';
import { isRestDay, listPlannedDeadlines, type RevisionInput } from './revisionInput';
import { isPending, MIN_BLOCK_MINUTES, toInterval } from './studyBlocks';

/** A rebuild improves an `outdated` plan. An `incomplete` one lacks time that no rebuild finds. */
export type PlanStatus = 'complete' | 'incomplete' | 'outdated';

export type PlanSummary = { status: PlanStatus; progressList: RevisionProgress[] };

/** Whether a generated block is no longer needed, or lies where the planner would not put it. */
function hasInvalidBlock(input: RevisionInput, progressList: RevisionProgress[]): boolean {
  const { blocks, settings, now } = input;
  const progressByDeadlineId = keyBy(progressList, ({ deadline }) => deadline.id);
  const busyPeriodsByDate = groupBy(listBusyPeriods(input), ({ date }) => date);

  return blocks
    .filter((block) => isPending(block, now) && !isFixed(block, now))
    .some((block) => {
      const progress = progressByDeadlineId[block.deadlineId];
      if (!progress || progress.unplacedMinutes <= -MIN_BLOCK_MINUTES) return true;

      const { dueAt } = progress.deadline;
      const date = getDatePart(block.start);
      const interval = toInterval(block);
      const isTooLate =
        date === getDatePart(now) ? block.start >= dueAt : date >= getDatePart(dueAt);
      return (
        isTooLate ||
        isRestDay(date, settings) ||
        (busyPeriodsByDate[date] ?? []).some((period) => doIntervalsOverlap(period, interval))
      );
    });
}

function getPlanStatus(input: RevisionInput, progressList: RevisionProgress[]): PlanStatus {
  if (hasInvalidBlock(input, progressList)) return 'outdated';
  const shortfalls = progressList.filter(({ unplacedMinutes }) => unplacedMinutes > 0);
  if (shortfalls.length === 0) return 'complete';

  const rebuiltShortfalls = keyBy(
    buildRevisionPlan(input).shortfalls,
    ({ deadline }) => deadline.id,
  );
  const canPlaceMore = shortfalls.some(
    ({ deadline, unplacedMinutes }) =>
      unplacedMinutes > (rebuiltShortfalls[deadline.id]?.unplacedMinutes ?? 0),
  );
  return canPlaceMore ? 'outdated' : 'incomplete';
}

/** Whether a higher daily limit or fewer rest days would place more time than the stored plan. */
export function canSettingsPlaceMore(input: RevisionInput, { progressList }: PlanSummary): boolean {
  const dailyMinutes = FIELD_LIMITS.revisionSettings.dailyMinutes.maximum;
  const settings = { ...input.settings, dailyMinutes, restWeekdays: [] };
  const { shortfalls } = buildRevisionPlan({ ...input, settings });
  return (
    sumBy(shortfalls, 'unplacedMinutes') <
    sumBy(progressList, ({ unplacedMinutes }) => Math.max(0, unplacedMinutes))
  );
}

/** Describes the stored blocks of `input`. */
export function summarizePlan(input: RevisionInput): PlanSummary {
  const progressList = listPlannedDeadlines(input).map((deadline) =>
    calculateProgress(deadline, input.blocks, input.now),
  );
  return { status: getPlanStatus(input, progressList), progressList };
}
