export type BestComparison = 'first' | 'above' | 'equal' | 'below';

/** A score of 0 is never presented as a best. */
export function compareToBest(
  score: number,
  previousBestScore: number | undefined,
): BestComparison {
  if (score === 0) return 'below';
  if (previousBestScore === undefined) return 'first';
  if (score === previousBestScore) return 'equal';
  return score > previousBestScore ? 'above' : 'below';
}
