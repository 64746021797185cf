import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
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

/** Without `deckId`, the review covers every deck. */
type ReviewLoadCardProps = { summaries: DeckSummary[]; deckId?: string };

export function ReviewLoadCard({ summaries, deckId }: ReviewLoadCardProps): ReactElement {
  const { t } = useTranslation('flashcards');
  const navigation = useNavigation();
  const nextReviewText = useNextReviewText(summaries);
  const { dueCount, newCount, totalCount } = calculateReviewLoad(summaries);

  if (totalCount === 0) {
    return (
      <HighlightCard overline={t('summary.heading')}>
        <AppText variant="headline">{t('summary.done')}</AppText>
        {nextReviewText && <AppText variant="caption">{nextReviewText}</AppText>}
        {summaries.some(({ cardCount, unreviewedCount }) => cardCount > unreviewedCount) && (
          <Button
            variant="tonal"
            label={t('summary.practice')}
            icon={Repeat}
            onPress={() => navigation.navigate('CardReview', { deckId, isPractice: true })}
            style={styles.button}
          />
        )}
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
      <Button
        label={t('summary.start')}
        icon={Play}
        onPress={() => navigation.navigate('CardReview', { deckId })}
        style={styles.button}
      />
    </HighlightCard>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.md },
});
