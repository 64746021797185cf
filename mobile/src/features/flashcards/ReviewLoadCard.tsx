import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HighlightCard } from '../../components/HighlightCard';
import { joinDetails } from '../../components/joinText';
import { calculateReviewLoad, type DeckSummary } from '../../domain/flashcards/reviewLoad';
import { spacing } from '../../theme/tokens';
import { useNextReviewText } from './useNextReviewText';

type ReviewLoadCardProps = { summaries: DeckSummary[]; onStart: () => void };

export function ReviewLoadCard({ summaries, onStart }: ReviewLoadCardProps): ReactElement {
  const { t } = useTranslation('flashcards');
  const nextReviewText = useNextReviewText(summaries);
  const { dueCount, newCount, totalCount } = calculateReviewLoad(summaries);

  if (totalCount === 0) {
    return (
      <HighlightCard overline={t('summary.heading')}>
        <AppText variant="headline">{t('summary.done')}</AppText>
        {nextReviewText && <AppText variant="caption">{nextReviewText}</AppText>}
      </HighlightCard>
    );
  }
  return (
    <HighlightCard overline={t('summary.heading')}>
      <AppText variant="headline">{t('count.cards', { count: totalCount })}</AppText>
      <AppText variant="caption">
        {joinDetails(
          dueCount > 0 && t('count.due', { count: dueCount }),
          newCount > 0 && t('count.new', { count: newCount }),
        )}
      </AppText>
      <Button label={t('summary.start')} icon={Play} onPress={onStart} style={styles.button} />
    </HighlightCard>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.md },
});
