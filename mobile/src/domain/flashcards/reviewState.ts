import type { Card } from '../records/records';
import type { CardSchedule, Rating } from './scheduleCard';

export type ReviewState = {
  /** The first card is the current one. */
  queue: Card[];
  isAnswerVisible: boolean;
  /** The state in which the last answer was given, which Undo restores. */
  previousState: ReviewState | null;
};

export function startReview(queue: Card[]): ReviewState {
  return { queue, isAnswerVisible: false, previousState: null };
}

/** Removes the current card from the queue. `again` appends it, with its new `schedule`. */
export function advanceReview(
  state: ReviewState,
  rating: Rating,
  schedule: CardSchedule,
): ReviewState {
  const [card, ...remainingCards] = state.queue;
  if (!card) return state;
  return {
    queue: rating === 'again' ? [...remainingCards, { ...card, ...schedule }] : remainingCards,
    isAnswerVisible: false,
    previousState: state,
  };
}
