import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StackScreen } from '../../components/layout/StackScreen';
import { CardReview } from '../../features/flashcards/CardReview';
import { useDeckSummaries, useReviewQueue } from '../../features/flashcards/useFlashcards';

/** Without `deckId`, the review covers every deck. */
export function CardReviewScreen({ route }: StaticScreenProps<{ deckId?: string }>): ReactElement {
  const { deckId } = route.params;
  const summaries = useDeckSummaries(deckId);
  const { reviewId, queue, startNextReview } = useReviewQueue(deckId);

  if (!queue || !summaries) return <StackScreen dismissAction="close" />;
  return (
    <CardReview key={reviewId} queue={queue} summaries={summaries} onContinue={startNextReview} />
  );
}
