import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { DeckSummary } from '../../domain/flashcards/reviewLoad';
import type { Card } from '../../domain/records/records';
import { toLocalDate } from '../../domain/time/localDate';
import { useServices } from '../../services/ServicesContext';
import { useToday } from '../../services/useClock';
import { useDatabaseQuery } from '../data/useDatabaseQuery';
import { useQueryMeta } from '../data/useQueryMeta';
import { useSession } from '../session/sessionContext';
import {
  CARD_PAGE_SIZE,
  readCardPage,
  readDeckSummaries,
  readPracticeQueue,
  readReviewQueue,
} from './cardQueries';

/** Without `deckId`, every deck. All screens share one cached read. */
export function useDeckSummaries(deckId?: string): DeckSummary[] | undefined {
  const today = useToday();
  const summaries = useDatabaseQuery({
    key: ['deckSummaries', today],
    dependsOn: ['deck', 'card'],
    keepsPreviousResult: true,
    read: (orm) => readDeckSummaries(orm, today),
  });
  return deckId ? summaries?.filter(({ deck }) => deck.id === deckId) : summaries;
}

export function useCardPages(
  deckId: string,
  searchText: string,
): { cards: Card[] | undefined; loadNextPage: () => void } {
  const { database } = useSession();
  const { data, fetchNextPage } = useInfiniteQuery({
    queryKey: ['database', 'cardPages', deckId, searchText],
    queryFn: ({ pageParam }) =>
      readCardPage(database.orm, { deckId, searchText, beforeId: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (lastPage) => lastPage[CARD_PAGE_SIZE - 1]?.id,
    select: ({ pages }) => pages.flat(),
    meta: useQueryMeta(['card']),
    placeholderData: keepPreviousData,
    throwOnError: true,
  });
  return { cards: data, loadNextPage: () => void fetchNextPage({ cancelRefetch: false }) };
}

/** Reads the queue once for each `reviewId`. Neither an answer nor a sync reads it again. */
export function useReviewQueue(
  deckId: string | undefined,
  startsWithPractice: boolean,
): {
  reviewId: string;
  isPractice: boolean;
  queue: Card[] | undefined;
  startNextReview: () => void;
} {
  const { clock, generateId } = useServices();
  const [{ reviewId, isPractice }, setReview] = useState(() => ({
    reviewId: generateId(),
    isPractice: startsWithPractice,
  }));
  const queue = useDatabaseQuery({
    key: ['reviewQueue', reviewId, deckId, isPractice],
    dependsOn: [],
    read: (orm) =>
      isPractice
        ? readPracticeQueue(orm, deckId)
        : readReviewQueue(orm, toLocalDate(clock.getNow()), deckId),
  });
  return {
    reviewId,
    isPractice,
    queue,
    startNextReview: () => setReview({ reviewId: generateId(), isPractice: false }),
  };
}
