import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { HighlightCard } from '../../components/HighlightCard';
import { Column, Row } from '../../components/Stack';
import type { HabitProgress } from '../../domain/habits/habitProgress';
import { useTheme } from '../../theme/ThemeProvider';
import { HabitRing } from './HabitRing';
import { useWeeklyCountLabel } from './useWeeklyCountLabel';

export function HabitProgressCard({ progress }: { progress: HabitProgress }): ReactElement {
  const { t } = useTranslation('habits');
  const { colors } = useTheme();
  const countLabel = useWeeklyCountLabel(progress);
  const isTargetReached = progress.logCount >= progress.habit.targetPerWeek;

  return (
    <HighlightCard>
      <Row gap="lg">
        <HabitRing progress={progress} size={68} trackColor={colors.highlightCorner} />
        <Column isFlexible gap="xxs">
          <AppText variant="title">{countLabel}</AppText>
          <AppText variant="caption">
            {t(isTargetReached ? 'targetReached' : 'belowTarget')}
          </AppText>
        </Column>
      </Row>
    </HighlightCard>
  );
}
