import { useTranslation } from 'react-i18next';
import { findNextReviewDate, type DeckSummary } from '../../domain/flashcards/reviewLoad';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useToday } from '../../services/useClock';

/** "Next review: Tomorrow", or `undefined` when no card is scheduled. */
export function useNextReviewText(summaries: DeckSummary[]): string | undefined {
  const { t } = useTranslation('flashcards');
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const date = findNextReviewDate(summaries, today);
  return date ? t('summary.nextReview', { date: formatRelativeDate(date, today) }) : undefined;
}
