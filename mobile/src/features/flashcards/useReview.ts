import { useState } from 'react';
import {
  advanceReview,
  skipCard,
  startReview,
  type QueueEntry,
  type ReviewState,
} from '../../domain/flashcards/reviewState';
import { pickSchedule, scheduleCard, type Rating } from '../../domain/flashcards/scheduleCard';
import { updateRecord, type Change } from '../../domain/records/changes';
import type { Card } from '../../domain/records/records';
import { useToday } from '../../services/useClock';
import { useCommitChanges } from '../data/useCommitChanges';
import { useRecord } from '../data/useRecord';

type Review = {
  /** `undefined` once the queue is empty. */
  entry: QueueEntry | undefined;
  completedCount: number;
  totalCount: number;
  isAnswerVisible: boolean;
  isSaving: boolean;
  canUndo: boolean;
  showAnswer: () => void;
  rateCard: (rating: Rating) => Promise<void>;
  undoRating: () => Promise<void>;
};

export function useReview(cards: Card[], isPractice: boolean): Review {
  const today = useToday();
  const commitChanges = useCommitChanges();
  const [state, setState] = useState(() => startReview(cards, isPractice));
  const [pendingWriteCount, setPendingWriteCount] = useState(0);
  const { queue, completedCount, isAnswerVisible, previousState } = state;
  const [entry] = queue;

  // The current card can be edited or deleted while the review is open.
  const storedCard = useRecord('card', entry?.card.id);
  if (entry && storedCard === null) setState(skipCard(state));
  const storedText = storedCard && { front: storedCard.front, back: storedCard.back };

  /** Shows `nextState` at once, and returns to the current state if `change` is not stored. */
  async function commitOptimistically(nextState: ReviewState, change: Change): Promise<void> {
    setState(nextState);
    setPendingWriteCount((count) => count + 1);
    const isStored = await commitChanges([change]);
    setPendingWriteCount((count) => count - 1);
    if (!isStored) setState(state);
  }

  async function rateCard(rating: Rating): Promise<void> {
    const nextState = advanceReview(state, rating);
    if (entry?.mode !== 'scheduled') return setState(nextState);
    const schedule = scheduleCard(entry.card, rating, today);
    await commitOptimistically(nextState, updateRecord('card', entry.card.id, schedule));
  }

  async function undoRating(): Promise<void> {
    if (!previousState) return;
    const [ratedEntry] = previousState.queue;
    if (ratedEntry?.mode !== 'scheduled') return setState(previousState);
    const { card } = ratedEntry;
    await commitOptimistically(previousState, updateRecord('card', card.id, pickSchedule(card)));
  }

  return {
    entry: entry && { ...entry, card: { ...entry.card, ...storedText } },
    completedCount,
    totalCount: completedCount + queue.length,
    isAnswerVisible,
    isSaving: pendingWriteCount > 0,
    canUndo: previousState !== null,
    showAnswer: () => setState({ ...state, isAnswerVisible: true }),
    rateCard,
    undoRating,
  };
}
