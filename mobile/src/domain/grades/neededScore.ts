import round from 'lodash/round';
import sumBy from 'lodash/sumBy';
import type { Deadline } from '../records/records';
import type { GradeTotals } from './averages';

export const MAX_SCORE = 100;

/** Rounding at this decimal removes floating-point error, which `Math.ceil` would make a point. */
const SIGNIFICANT_DECIMAL_COUNT = 8;

export type NeededScore =
  | { status: 'needed'; score: number }
  | { status: 'outOfReach' | 'alreadyReached' | 'missingWeight' };

export const FORECAST_SCOPES = ['nextTest', 'allRemaining'] as const;
export type ForecastScope = (typeof FORECAST_SCOPES)[number];

type ScopeForecast = { weight: number; neededScore: NeededScore };

export type Forecast = {
  target: number;
  nextExam: Deadline | undefined;
  nextTest: ScopeForecast;
  /** `null` unless several weighted deadlines remain. */
  allRemaining: (ScopeForecast & { deadlineCount: number }) | null;
};

export function calculateNeededScore(
  { weightSum, weightedScoreSum }: GradeTotals,
  target: number,
  nextWeight: number,
): NeededScore {
  if (nextWeight <= 0) return { status: 'missingWeight' };
  const exactScore = round(
    (target * (weightSum + nextWeight) - weightedScoreSum) / nextWeight,
    SIGNIFICANT_DECIMAL_COUNT,
  );
  if (exactScore > MAX_SCORE) return { status: 'outOfReach' };
  if (exactScore <= 0) return { status: 'alreadyReached' };
  return { status: 'needed', score: Math.ceil(exactScore) };
}

type ForecastInput = {
  totals: GradeTotals;
  target: number;
  /** The subject's outstanding deadlines, sorted by `dueAt`. */
  deadlines: Deadline[];
  /** Replaces the weight of the next exam. */
  weightOverride?: number | null;
};

export function buildForecast({
  totals,
  target,
  deadlines,
  weightOverride,
}: ForecastInput): Forecast {
  const nextExam = deadlines.find(({ kind }) => kind === 'exam');
  const nextWeight = weightOverride ?? nextExam?.weight ?? 0;
  const otherDeadlines = deadlines.filter(
    (deadline) => deadline !== nextExam && deadline.weight > 0,
  );
  const deadlineCount = otherDeadlines.length + (nextWeight > 0 ? 1 : 0);
  const remainingWeight = nextWeight + sumBy(otherDeadlines, 'weight');

  function buildScopeForecast(weight: number): ScopeForecast {
    return { weight, neededScore: calculateNeededScore(totals, target, weight) };
  }

  return {
    target,
    nextExam,
    nextTest: buildScopeForecast(nextWeight),
    allRemaining:
      deadlineCount > 1 ? { ...buildScopeForecast(remainingWeight), deadlineCount } : null,
  };
}

export function isReachableOnlyByAllRemaining({ nextTest, allRemaining }: Forecast): boolean {
  return (
    nextTest.neededScore.status === 'outOfReach' && allRemaining?.neededScore.status === 'needed'
  );
}
