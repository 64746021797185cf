import mean from 'lodash/mean';
import round from 'lodash/round';
import sumBy from 'lodash/sumBy';
import type { Grade } from '../records/records';

export type GradeTotals = { weightSum: number; weightedScoreSum: number };

export function sumGrades(grades: Pick<Grade, 'score' | 'weight'>[]): GradeTotals {
  return {
    weightSum: sumBy(grades, 'weight'),
    weightedScoreSum: sumBy(grades, ({ score, weight }) => score * weight),
  };
}

/** `null` when no grade has a weight. */
export function calculateAverage({ weightSum, weightedScoreSum }: GradeTotals): number | null {
  return weightSum > 0 ? weightedScoreSum / weightSum : null;
}

/** Each subject counts equally, because weights are comparable only within a subject. */
export function calculateOverallAverage(subjectTotals: GradeTotals[]): number | null {
  const averages = subjectTotals.map(calculateAverage).filter((average) => average !== null);
  return averages.length > 0 ? mean(averages) : null;
}

/** The last score minus the one before it, to one decimal. `grades` is sorted by date. */
export function calculateScoreChange(grades: Pick<Grade, 'score'>[]): number | null {
  const [previous, latest] = grades.slice(-2);
  return previous && latest ? round(latest.score - previous.score, 1) : null;
}
