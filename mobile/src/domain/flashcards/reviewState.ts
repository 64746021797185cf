import type { Card } from '../records/records';
import type { Rating } from './scheduleCard';

/** Only an answer in `scheduled` mode changes the card's schedule. */
export type AnswerMode = 'scheduled' | 'repeat' | 'practice';

export type QueueEntry = { card: Card; mode: AnswerMode };

export type ReviewState = {
  /** The first entry is the current one. */
  queue: QueueEntry[];
  completedCount: number;
  isAnswerVisible: boolean;
  /** The state in which the last answer was given, which Undo restores. */
  previousState: ReviewState | null;
};

export function startReview(cards: Card[], isPractice: boolean): ReviewState {
  return {
    queue: cards.map((card) => ({ card, mode: isPractice ? 'practice' : 'scheduled' })),
    completedCount: 0,
    isAnswerVisible: false,
    previousState: null,
  };
}

/** Removes the current card without counting it. */
export function skipCard(state: ReviewState): ReviewState {
  return { ...state, queue: state.queue.slice(1), isAnswerVisible: false };
}

/** Completes the current card, or for `again` moves it to the end of the queue. */
export function advanceReview(state: ReviewState, rating: Rating): ReviewState {
  const [entry] = state.queue;
  if (!entry) return state;
  const nextState = { ...skipCard(state), previousState: state };
  if (rating !== 'again') return { ...nextState, completedCount: state.completedCount + 1 };
  const mode = entry.mode === 'practice' ? 'practice' : 'repeat';
  return { ...nextState, queue: [...nextState.queue, { card: entry.card, mode }] };
}
