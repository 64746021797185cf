import orderBy from 'lodash/orderBy';
import type { Mood } from '../records/records';

/** In order of score, from 1 to 5. */
export const MOOD_LEVELS = ['heavy', 'low', 'okay', 'good', 'bright'] as const;

export type MoodLevel = (typeof MOOD_LEVELS)[number];

export function toMoodLevel(score: number): MoodLevel {
  const level = MOOD_LEVELS[score - 1];
  if (!level) throw new RangeError(`score must be 1-5, received ${score}`);
  return level;
}

export function toMoodScore(level: MoodLevel): number {
  return MOOD_LEVELS.indexOf(level) + 1;
}

/** Returns every level in order of score, including those with a count of 0. */
export function countMoodLevels(moods: Mood[]): { level: MoodLevel; count: number }[] {
  return MOOD_LEVELS.map((level) => ({
    level,
    count: moods.filter(({ score }) => toMoodLevel(score) === level).length,
  }));
}

/** Returns `mixed` when several levels share the highest count, and `null` without moods. */
export function findMostFrequentLevel(moods: Mood[]): MoodLevel | 'mixed' | null {
  const [first, second] = orderBy(countMoodLevels(moods), 'count', 'desc');
  if (!first?.count) return null;
  return first.count === second?.count ? 'mixed' : first.level;
}
