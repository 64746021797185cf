import sumBy from 'lodash/sumBy';
import { deleteRecord, putRecord, type Change } from '../records/changes';
import { REVISION_SETTINGS_ID } from '../records/naturalIds';
import type { Deadline, StudyBlock } from '../records/records';
import { getDatePart, type LocalDateTime } from '../time/localTime';
import { allocateBlocks, type BlockSlot, type Distribution } from './allocateBlocks';
import { buildPlanDays } from './planDays';
import { calculateProgress } from './progress';
import { listPlannedDeadlines, type PlanSettings, type RevisionInput } from './revisionInput';
import { isPending } from './studyBlocks';

export type Shortfall = { deadline: Deadline; unplacedMinutes: number };

export type RevisionPlan = {
  /** The generated blocks, which replace every block of the input that is not fixed. */
  blocks: StudyBlock[];
  /** Nearest deadline first. */
  shortfalls: Shortfall[];
};

/** A rebuild leaves a fixed block alone: one that is done, pinned or in progress. */
export function isFixed(block: StudyBlock, now: LocalDateTime): boolean {
  return block.done || block.isPinned || (block.start < now && isPending(block, now));
}

/** Numbers the blocks of a deadline, so that two offline devices write the same records. */
function createBlocks(deadlineId: string, slots: BlockSlot[], usedIds: Set<string>): StudyBlock[] {
  let sequenceNumber = 0;
  return slots.map(({ start, minutes }) => {
    let id: string;
    do {
      sequenceNumber += 1;
      id = `${deadlineId}_${sequenceNumber}`;
    } while (usedIds.has(id));
    return { id, deadlineId, start, minutes, done: false, isPinned: false };
  });
}

function planDeadlines(
  input: RevisionInput,
  getDistribution: (deadline: Deadline) => Distribution,
): RevisionPlan {
  const { now } = input;
  const today = getDatePart(now);
  const deadlines = listPlannedDeadlines(input);
  const fixedBlocks = input.blocks.filter((block) => isFixed(block, now));
  const fixedIds = new Set(fixedBlocks.map(({ id }) => id));
  const days = buildPlanDays(
    input,
    getDatePart(deadlines.at(-1)?.dueAt ?? now),
    fixedBlocks.filter((block) => block.done || isPending(block, now)),
  );
  const plan: RevisionPlan = { blocks: [], shortfalls: [] };

  for (const deadline of deadlines) {
    const dueDate = getDatePart(deadline.dueAt);
    const usableDays = days.filter(({ date }) => date < dueDate || date === today);
    const minutes = calculateProgress(deadline, fixedBlocks, now).unplacedMinutes;
    const slots = allocateBlocks(deadline, minutes, usableDays, getDistribution(deadline));
    const unplacedMinutes = minutes - sumBy(slots, 'minutes');

    plan.blocks.push(...createBlocks(deadline.id, slots, fixedIds));
    if (unplacedMinutes > 0) plan.shortfalls.push({ deadline, unplacedMinutes });
  }
  return plan;
}

export function buildRevisionPlan(input: RevisionInput): RevisionPlan {
  const evenPlan = planDeadlines(input, () => 'even');
  const lastShortfall = evenPlan.shortfalls.at(-1);
  if (!lastShortfall) return evenPlan;

  // Even shares can leave a remainder of each daily limit that is too short for a block.
  const compactPlan = planDeadlines(input, ({ dueAt }) =>
    dueAt <= lastShortfall.deadline.dueAt ? 'compact' : 'even',
  );
  return compactPlan.shortfalls.length === 0 ? compactPlan : evenPlan;
}

/** Returns the changes that replace the stored plan with a new one. */
export function buildPlanChanges(input: RevisionInput): Change[] {
  const { blocks } = buildRevisionPlan(input);
  const nextIds = new Set(blocks.map(({ id }) => id));
  const obsoleteBlocks = input.blocks.filter(
    (block) => !isFixed(block, input.now) && !nextIds.has(block.id),
  );
  return [
    ...obsoleteBlocks.map(({ id }) => deleteRecord('studyBlock', id)),
    ...blocks.map((block) => putRecord('studyBlock', block)),
  ];
}

/** Returns the changes that store `settings` and rebuild the plan under them. */
export function buildSettingsChanges(input: RevisionInput, settings: PlanSettings): Change[] {
  return [
    putRecord('revisionSettings', { ...settings, id: REVISION_SETTINGS_ID }),
    ...buildPlanChanges({ ...input, settings }),
  ];
}
