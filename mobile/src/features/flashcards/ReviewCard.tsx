import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Card as Surface } from '../../components/Card';
import { HighlightCard } from '../../components/HighlightCard';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { Card } from '../../domain/records/records';
import { useTheme } from '../../theme/ThemeProvider';
import { ANIMATION_DURATION_MS, radius, spacing } from '../../theme/tokens';

/** Longer text is set as a left-aligned paragraph. */
const MAX_CENTERED_LENGTH = 140;

type ReviewCardProps = {
  card: Card;
  isAnswerVisible: boolean;
  hasNextCard: boolean;
  onPress: () => void;
};

export function ReviewCard({
  card: { front, back },
  isAnswerVisible,
  hasNextCard,
  onPress,
}: ReviewCardProps): ReactElement {
  const { colors, isReducedMotion } = useTheme();
  const isFrontLong = front.length > MAX_CENTERED_LENGTH;
  const isBackLong = back.length > MAX_CENTERED_LENGTH;
  useAnnouncement(isAnswerVisible ? back : front);

  // Not an accessibility element: a screen reader reads each side and uses "Show answer".
  return (
    <Pressable accessible={false} onPress={onPress} style={styles.container}>
      {hasNextCard && <Surface style={styles.nextCard} />}
      <HighlightCard style={styles.card}>
        <AppText
          variant={isFrontLong ? 'title' : 'headline'}
          align={isFrontLong ? 'left' : 'center'}
        >
          {front}
        </AppText>
        {isAnswerVisible && (
          <Animated.View
            entering={isReducedMotion ? undefined : FadeIn.duration(ANIMATION_DURATION_MS)}
          >
            <View style={[styles.divider, { backgroundColor: colors.highlightCorner }]} />
            <AppText
              align={isBackLong ? 'left' : 'center'}
              style={!isBackLong && styles.shortAnswer}
            >
              {back}
            </AppText>
          </Animated.View>
        )}
      </HighlightCard>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingBottom: spacing.md },
  nextCard: { position: 'absolute', left: spacing.lg, right: spacing.lg, bottom: 0, height: '50%' },
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  divider: {
    alignSelf: 'center',
    width: 48,
    height: 2,
    marginVertical: spacing.xl,
    borderRadius: radius.pill,
  },
  shortAnswer: { fontSize: 18, lineHeight: 26 },
});
