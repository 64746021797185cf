import clamp from 'lodash/clamp';
import min from 'lodash/min';
import sumBy from 'lodash/sumBy';
import type { Deck } from '../records/records';
import { addDaysToDate, type LocalDate } from '../time/localDate';

export const DEFAULT_NEW_CARDS_PER_DAY = 20;

export type DeckSummary = {
  deck: Deck;
  cardCount: number;
  /** Reviewed cards whose `dueOn` is today or earlier. */
  dueCount: number;
  unreviewedCount: number;
  firstReviewedTodayCount: number;
  /** The earliest `dueOn` of a reviewed card. */
  earliestDueOn: LocalDate | null;
};

/** The cards to review today. */
export type ReviewLoad = { dueCount: number; newCount: number; totalCount: number };

function getNewCardLimit(deck: Deck): number {
  return deck.newCardsPerDay ?? DEFAULT_NEW_CARDS_PER_DAY;
}

export function countAvailableNewCards(summary: DeckSummary): number {
  const remainingLimit = getNewCardLimit(summary.deck) - summary.firstReviewedTodayCount;
  return clamp(remainingLimit, 0, summary.unreviewedCount);
}

export function calculateReviewLoad(summaries: DeckSummary[]): ReviewLoad {
  const dueCount = sumBy(summaries, 'dueCount');
  const newCount = sumBy(summaries, countAvailableNewCards);
  return { dueCount, newCount, totalCount: dueCount + newCount };
}

/** For decks with nothing left to review `today`. It is `null` when no card is scheduled. */
export function findNextReviewDate(summaries: DeckSummary[], today: LocalDate): LocalDate | null {
  const dates = summaries.map(({ deck, unreviewedCount, earliestDueOn }) =>
    unreviewedCount > 0 && getNewCardLimit(deck) > 0 ? addDaysToDate(today, 1) : earliestDueOn,
  );
  return min(dates) ?? null;
}
