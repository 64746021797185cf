import CheckCheck from 'lucide-react-native/icons/check-check';
import Coffee from 'lucide-react-native/icons/coffee';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../components/useAnnouncement';
import { calculateReviewLoad, type DeckSummary } from '../../domain/flashcards/reviewLoad';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useNextReviewText } from './useNextReviewText';

type ReviewEndProps = { summaries: DeckSummary[]; reviewedCount: number; onContinue: () => void };

export function ReviewEnd({ summaries, reviewedCount, onContinue }: ReviewEndProps): ReactElement {
  const { t } = useTranslation('flashcards');
  const { formatNumber } = useFormatter();
  const nextReviewText = useNextReviewText(summaries);
  const remainingCount = calculateReviewLoad(summaries).totalCount;
  const isDone = remainingCount === 0;
  const title = t(isDone ? 'summary.done' : 'review.pauseTitle');
  const lines = [
    reviewedCount > 0 && t('review.reviewed', { count: reviewedCount }),
    isDone ? nextReviewText : t('review.remaining', { number: formatNumber(remainingCount) }),
  ];
  useAnnouncement(title);

  return (
    <EmptyState
      icon={isDone ? CheckCheck : Coffee}
      title={title}
      message={lines.filter(Boolean).join('\n')}
      actions={
        isDone ? undefined : [{ label: t('review.continue'), icon: Play, onPress: onContinue }]
      }
    />
  );
}
