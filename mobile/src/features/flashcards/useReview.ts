import { useState } from 'react';
import { advanceReview, startReview, type ReviewState } from '../../domain/flashcards/reviewState';
import { pickSchedule, scheduleCard, type Rating } from '../../domain/flashcards/scheduleCard';
import { updateRecord, type Change } from '../../domain/records/changes';
import type { Card } from '../../domain/records/records';
import { useToday } from '../../services/useClock';
import { useCommitChanges } from '../data/useCommitChanges';

type Review = {
  /** `undefined` once the queue is empty. */
  card: Card | undefined;
  completedCount: number;
  isAnswerVisible: boolean;
  isSaving: boolean;
  canUndo: boolean;
  showAnswer: () => void;
  rateCard: (rating: Rating) => Promise<void>;
  undoRating: () => Promise<void>;
};

export function useReview(initialQueue: Card[]): Review {
  const today = useToday();
  const commitChanges = useCommitChanges();
  const [state, setState] = useState(() => startReview(initialQueue));
  const [pendingWriteCount, setPendingWriteCount] = useState(0);
  const { queue, isAnswerVisible, previousState } = state;
  const [card] = queue;

  /** Shows `nextState` at once, and returns to the current state if `change` is not stored. */
  async function commitOptimistically(nextState: ReviewState, change: Change): Promise<void> {
    setState(nextState);
    setPendingWriteCount((count) => count + 1);
    const isStored = await commitChanges([change]);
    setPendingWriteCount((count) => count - 1);
    if (!isStored) setState(state);
  }

  async function rateCard(rating: Rating): Promise<void> {
    if (!card) return;
    const schedule = scheduleCard(card, rating, today);
    await commitOptimistically(
      advanceReview(state, rating, schedule),
      updateRecord('card', card.id, schedule),
    );
  }

  async function undoRating(): Promise<void> {
    const ratedCard = previousState?.queue[0];
    if (!ratedCard) return;
    await commitOptimistically(
      previousState,
      updateRecord('card', ratedCard.id, pickSchedule(ratedCard)),
    );
  }

  return {
    card,
    completedCount: initialQueue.length - queue.length,
    isAnswerVisible,
    isSaving: pendingWriteCount > 0,
    canUndo: previousState !== null,
    showAnswer: () => setState({ ...state, isAnswerVisible: true }),
    rateCard,
    undoRating,
  };
}
