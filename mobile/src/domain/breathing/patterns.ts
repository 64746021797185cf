import { calculateTimelineSeconds, getSegmentAt, type Timeline } from '../relaxation/timeline';
import { SECONDS_PER_MINUTE } from '../time/seconds';

export const MIN_BREATHING_MINUTES = 1;
export const MAX_BREATHING_MINUTES = 5;
export const PATTERN_IDS = ['even', 'box', 'longExhale'] as const;

export type PatternId = (typeof PATTERN_IDS)[number];
export type PhaseId = 'inhale' | 'hold' | 'exhale' | 'rest';
export type Phase = { id: PhaseId; durationSeconds: number; remainingSeconds: number };

/** One breath of each pattern. */
export const PATTERNS: Record<PatternId, Timeline<PhaseId>> = {
  even: { inhale: 5, exhale: 5 },
  box: { inhale: 4, hold: 4, exhale: 4, rest: 4 },
  longExhale: { inhale: 4, hold: 2, exhale: 6 },
};

function calculateBreathSeconds(patternId: PatternId): number {
  return calculateTimelineSeconds(PATTERNS[patternId]);
}

/** Rounds `minutes` to whole breaths, so that an exercise never ends in the middle of one. */
export function calculateExerciseSeconds(patternId: PatternId, minutes: number): number {
  const breathSeconds = calculateBreathSeconds(patternId);
  return Math.round((minutes * SECONDS_PER_MINUTE) / breathSeconds) * breathSeconds;
}

export function countCompletedBreaths(patternId: PatternId, elapsedSeconds: number): number {
  return Math.floor(elapsedSeconds / calculateBreathSeconds(patternId));
}

export function calculateBreathStartSeconds(patternId: PatternId, elapsedSeconds: number): number {
  return countCompletedBreaths(patternId, elapsedSeconds) * calculateBreathSeconds(patternId);
}

export function getPhaseAt(patternId: PatternId, elapsedSeconds: number): Phase {
  const offsetSeconds = elapsedSeconds % calculateBreathSeconds(patternId);
  const { id, startSeconds, endSeconds } = getSegmentAt(PATTERNS[patternId], offsetSeconds);
  return {
    id,
    durationSeconds: endSeconds - startSeconds,
    remainingSeconds: endSeconds - offsetSeconds,
  };
}
