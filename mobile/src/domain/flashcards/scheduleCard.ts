import clamp from 'lodash/clamp';
import { FIELD_LIMITS } from '../records/fieldRules.generated';
import type { Card } from '../records/records';
import { addDaysToDate, type LocalDate } from '../time/localDate';

export const RATINGS = ['again', 'hard', 'good', 'easy'] as const;
export type Rating = (typeof RATINGS)[number];

export type CardSchedule = Pick<Card, 'intervalDays' | 'ease' | 'dueOn' | 'firstReviewedOn'>;

// Factors are integer percentages: in floating point, 25 × 2.2 exceeds 55 and rounds up to 56.
const HARD_FACTOR_PERCENT = 120;
const EASY_FACTOR_PERCENT = 130;
const EASE_OFFSETS_PERCENT: Record<Rating, number> = { again: 0, hard: -15, good: 0, easy: 15 };
const MIN_EASE = 1.3;
const FIRST_INTERVAL_DAYS: Record<Rating, number> = { again: 1, hard: 1, good: 1, easy: 4 };
const limits = FIELD_LIMITS.card;

function toPercent(factor: number): number {
  return Math.round(factor * 100);
}

export function calculateIntervalDays(
  { intervalDays, ease }: CardSchedule,
  rating: Rating,
): number {
  if (intervalDays === 0) return FIRST_INTERVAL_DAYS[rating];
  const exactDays = {
    again: 1,
    hard: (intervalDays * HARD_FACTOR_PERCENT) / 100,
    good: (intervalDays * toPercent(ease)) / 100,
    easy: (intervalDays * toPercent(ease) * EASY_FACTOR_PERCENT) / 10_000,
  }[rating];
  return Math.min(Math.ceil(exactDays), limits.intervalDays.maximum);
}

export function scheduleCard(card: CardSchedule, rating: Rating, today: LocalDate): CardSchedule {
  const intervalDays = calculateIntervalDays(card, rating);
  const ease = (toPercent(card.ease) + EASE_OFFSETS_PERCENT[rating]) / 100;
  return {
    intervalDays,
    ease: clamp(ease, MIN_EASE, limits.ease.maximum),
    dueOn: addDaysToDate(today, intervalDays),
    firstReviewedOn: card.firstReviewedOn ?? today,
  };
}

export function pickSchedule({ intervalDays, ease, dueOn, firstReviewedOn }: Card): CardSchedule {
  return { intervalDays, ease, dueOn, firstReviewedOn };
}
