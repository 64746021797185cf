import { compareToBest } from './compareToBest';

it.each([
  [5, undefined, 'first'],
  [6, 5, 'above'],
  [5, 5, 'equal'],
  [4, 5, 'below'],
  [0, undefined, 'below'],
])('compares a score of %s to a best of %s as %s', (score, bestScore, expectedComparison) => {
  expect(compareToBest(score, bestScore)).toBe(expectedComparison);
});
