import clamp from 'lodash/clamp';
import sortBy from 'lodash/sortBy';
import type { Deadline, EntityFields, StudyBlock } from '../records/records';
import { getWeekday, type LocalDate } from '../time/localDate';
import type { LocalDateTime } from '../time/localTime';
import type { ScheduleItem } from '../timetable/schedule';

const MINUTES_PER_WEIGHT = 6;
const MIN_TARGET_MINUTES = 60;
const MAX_TARGET_MINUTES = 600;

export type PlanSettings = EntityFields<'revisionSettings'>;

export const DEFAULT_PLAN_SETTINGS: PlanSettings = {
  dailyMinutes: 120,
  restWeekdays: [],
  includesAssignments: false,
};

export type RevisionInput<Block extends StudyBlock = StudyBlock> = {
  now: LocalDateTime;
  settings: PlanSettings;
  /** The deadlines due today or later. */
  deadlines: Deadline[];
  /** Every block of `deadlines`, and any other block from today on. */
  blocks: Block[];
  /** The classes and events from today until the last of `deadlines`. */
  schedule: ScheduleItem[];
};

export function calculateTargetMinutes(weight: number): number {
  return clamp(Math.round(weight * MINUTES_PER_WEIGHT), MIN_TARGET_MINUTES, MAX_TARGET_MINUTES);
}

export function isRestDay(date: LocalDate, { restWeekdays }: PlanSettings): boolean {
  return restWeekdays.includes(getWeekday(date));
}

export function isUpcoming({ status, dueAt }: Deadline, now: LocalDateTime): boolean {
  return status === 'open' && dueAt > now;
}

/** The deadlines that the plan covers, nearest first. */
export function listPlannedDeadlines({ deadlines, settings, now }: RevisionInput): Deadline[] {
  return sortBy(
    deadlines.filter(
      (deadline) =>
        isUpcoming(deadline, now) && (deadline.kind === 'exam' || settings.includesAssignments),
    ),
    ['dueAt', 'id'],
  );
}
