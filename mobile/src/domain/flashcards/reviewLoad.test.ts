import { buildEntity } from '../../../../dev/fixtures/testRecords';
import { countAvailableNewCards, findNextReviewDate, type DeckSummary } from './reviewLoad';

function buildSummary(newCardsPerDay: number | null, counts: Partial<DeckSummary>): DeckSummary {
  return {
    deck: buildEntity('deck', { newCardsPerDay }),
    cardCount: 100,
    dueCount: 0,
    unreviewedCount: 0,
    firstReviewedTodayCount: 0,
    earliestDueOn: null,
    ...counts,
  };
}

it.each([
  { limit: null, unreviewedCount: 50, firstReviewedTodayCount: 0, expectedCount: 20 },
  { limit: null, unreviewedCount: 50, firstReviewedTodayCount: 15, expectedCount: 5 },
  { limit: null, unreviewedCount: 3, firstReviewedTodayCount: 0, expectedCount: 3 },
  { limit: 5, unreviewedCount: 50, firstReviewedTodayCount: 20, expectedCount: 0 },
  { limit: 0, unreviewedCount: 50, firstReviewedTodayCount: 0, expectedCount: 0 },
])(
  'offers $expectedCount of $unreviewedCount new cards with limit $limit after $firstReviewedTodayCount today',
  ({ limit, expectedCount, ...counts }) => {
    expect(countAvailableNewCards(buildSummary(limit, counts))).toBe(expectedCount);
  },
);

it.each([
  { limit: 20, unreviewedCount: 0, earliestDueOn: '2027-03-14', expectedDate: '2027-03-14' },
  { limit: 20, unreviewedCount: 9, earliestDueOn: '2027-03-14', expectedDate: '2027-03-11' },
  { limit: 0, unreviewedCount: 9, earliestDueOn: null, expectedDate: null },
])(
  'finds the next review on $expectedDate with $unreviewedCount new cards and limit $limit',
  ({ limit, expectedDate, ...counts }) => {
    expect(findNextReviewDate([buildSummary(limit, counts)], '2027-03-10')).toBe(expectedDate);
  },
);
