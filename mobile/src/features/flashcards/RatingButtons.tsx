import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { PressableCard } from '../../components/Card';
import { joinSpoken } from '../../components/joinText';
import { Ring } from '../../components/Ring';
import { Row } from '../../components/Stack';
import type { QueueEntry } from '../../domain/flashcards/reviewState';
import { calculateIntervalDays, RATINGS, type Rating } from '../../domain/flashcards/scheduleCard';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';

export const RATING_BUTTON_HEIGHT = 64;
const MAX_SINGLE_ROW_FONT_SCALE = 1.15;

/** An answer that leaves the schedule unchanged only decides whether the card returns. */
const UNSCHEDULED_RATINGS: readonly Rating[] = ['again', 'good'];

type RatingButtonsProps = QueueEntry & { onRate: (rating: Rating) => void };

export function RatingButtons({ card, mode, onRate }: RatingButtonsProps): ReactElement {
  const { t } = useTranslation('flashcards');
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const ratings = mode === 'scheduled' ? RATINGS : UNSCHEDULED_RATINGS;

  return (
    <Row gap="sm" align="stretch" isWrapping>
      {ratings.map((rating) => {
        const label = t(`review.rating.${rating}`);
        const intervalDays = calculateIntervalDays(card, mode === 'repeat' ? 'again' : rating);
        const intervalText = mode !== 'practice' && t('count.days', { count: intervalDays });
        const isPrimary = rating === 'good';
        const textColor = isPrimary ? colors.onPrimary : undefined;
        return (
          <PressableCard
            key={rating}
            label={joinSpoken(label, intervalText)}
            haptic="selection"
            onPress={() => onRate(rating)}
            style={[
              styles.button,
              fontScale > MAX_SINGLE_ROW_FONT_SCALE && styles.halfWidth,
              isPrimary && { backgroundColor: colors.primary, borderColor: colors.primary },
            ]}
          >
            {isPrimary && <Ring innerRadius={radius.card} />}
            <AppText variant="bodyStrong" align="center" color={textColor}>
              {label}
            </AppText>
            {intervalText !== false && (
              <AppText variant="caption" align="center" color={textColor}>
                {intervalText}
              </AppText>
            )}
          </PressableCard>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexBasis: 0,
    justifyContent: 'center',
    gap: 0,
    minHeight: RATING_BUTTON_HEIGHT,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
  },
  halfWidth: { flexBasis: '40%' },
});
