import { buildEntity } from '../../../../dev/fixtures/testRecords';
import { countMoodLevels, findMostFrequentLevel } from './moodLevels';

function buildMoods(scores: number[]) {
  return scores.map((score) => buildEntity('mood', { score }));
}

it('counts every level in order of score', () => {
  const levelCounts = countMoodLevels(buildMoods([5, 1, 4, 4]));

  expect(levelCounts.map(({ count }) => count)).toEqual([1, 0, 0, 2, 1]);
});

it.each([
  { scores: [], expectedLevel: null },
  { scores: [1], expectedLevel: 'heavy' },
  { scores: [4, 1, 4], expectedLevel: 'good' },
  { scores: [1, 5], expectedLevel: 'mixed' },
])('finds $expectedLevel as the most frequent level of $scores', ({ scores, expectedLevel }) => {
  expect(findMostFrequentLevel(buildMoods(scores))).toBe(expectedLevel);
});
