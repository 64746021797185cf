import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StackScreen } from '../../components/layout/StackScreen';
import { CardReview } from '../../features/flashcards/CardReview';
import { useDeckSummaries, useReviewQueue } from '../../features/flashcards/useFlashcards';

/** Without `deckId`, the review covers every deck. */
export function CardReviewScreen({
  route,
}: StaticScreenProps<{ deckId?: string; isPractice?: boolean }>): ReactElement {
  const { deckId, isPractice = false } = route.params;
  const summaries = useDeckSummaries(deckId);
  const review = useReviewQueue(deckId, isPractice);

  if (!review.queue || !summaries) return <StackScreen dismissAction="close" />;
  return (
    <CardReview
      key={review.reviewId}
      queue={review.queue}
      isPractice={review.isPractice}
      summaries={summaries}
      onContinue={review.startNextReview}
    />
  );
}
