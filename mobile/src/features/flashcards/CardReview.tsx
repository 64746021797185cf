import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/chart/ProgressBar';
import { Hint } from '../../components/form/Hint';
import { IconButton } from '../../components/IconButton';
import { StackScreen } from '../../components/layout/StackScreen';
import { Column, Row } from '../../components/Stack';
import type { DeckSummary } from '../../domain/flashcards/reviewLoad';
import type { Card } from '../../domain/records/records';
import { spacing } from '../../theme/tokens';
import { RATING_BUTTON_HEIGHT, RatingButtons } from './RatingButtons';
import { ReviewCard } from './ReviewCard';
import { ReviewEnd } from './ReviewEnd';
import { useReview } from './useReview';

type CardReviewProps = {
  queue: Card[];
  isPractice: boolean;
  summaries: DeckSummary[];
  onContinue: () => void;
};

export function CardReview({
  queue,
  isPractice,
  summaries,
  onContinue,
}: CardReviewProps): ReactElement {
  const { t } = useTranslation(['flashcards', 'common']);
  const navigation = useNavigation();
  const review = useReview(queue, isPractice);
  const { entry, completedCount, totalCount, isAnswerVisible } = review;
  const card = entry?.card;
  const position = completedCount + 1;
  const currentSummary =
    summaries.length === 1 ? summaries[0] : summaries.find(({ deck }) => deck.id === card?.deckId);

  function renderControls(): ReactElement {
    if (!entry) return <Button label={t('common:actions.done')} onPress={navigation.goBack} />;
    if (isAnswerVisible) return <RatingButtons {...entry} onRate={review.rateCard} />;
    return <Button label={t('review.showAnswer')} onPress={review.showAnswer} />;
  }

  return (
    <StackScreen
      title={currentSummary?.deck.name ?? t('title')}
      dismissAction="close"
      isScrollable={false}
      actions={
        <>
          {card && (
            <IconButton
              icon={Pencil}
              label={t('cardEditor.editTitle')}
              onPress={() =>
                navigation.navigate('CardEditor', { deckId: card.deckId, cardId: card.id })
              }
            />
          )}
          <IconButton
            icon={Undo2}
            label={t('review.undo')}
            isDisabled={!review.canUndo}
            onPress={review.undoRating}
          />
        </>
      }
      footer={
        <Column justify="center" style={styles.controls}>
          {renderControls()}
        </Column>
      }
    >
      {card && (
        <Row gap="md" style={styles.progress}>
          <Column isFlexible>
            <ProgressBar progress={position / totalCount} />
          </Column>
          <AppText variant="caption">
            {t('review.progress', { position, total: totalCount })}
          </AppText>
        </Row>
      )}
      {entry && entry.mode !== 'scheduled' && (
        <View style={styles.modeHint}>
          <Hint icon={Repeat} text={t(`review.mode.${entry.mode}`)} />
        </View>
      )}
      {/* The key resets the scroll offset for each card. */}
      <ScrollView
        key={card?.id}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {card && (
          <ReviewCard
            card={card}
            isAnswerVisible={isAnswerVisible}
            hasNextCard={position < totalCount}
            onPress={review.showAnswer}
          />
        )}
        {/* Until the last answer is stored, `summaries` still counts its card as due. */}
        {!card && !review.isSaving && (
          <ReviewEnd summaries={summaries} reviewedCount={completedCount} onContinue={onContinue} />
        )}
      </ScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  modeHint: { marginTop: -spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  content: { flexGrow: 1, paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  controls: { minHeight: RATING_BUTTON_HEIGHT },
});
