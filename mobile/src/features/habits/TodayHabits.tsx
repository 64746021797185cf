import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { PressableCard } from '../../components/Card';
import { CheckboxMark } from '../../components/form/Checkbox';
import { joinSpoken } from '../../components/joinText';
import { Section } from '../../components/Section';
import { Column } from '../../components/Stack';
import { TileGrid, useTileSizeStyle } from '../../components/Tile';
import type { HabitProgress } from '../../domain/habits/habitProgress';
import { useToday } from '../../services/useClock';
import { spacing } from '../../theme/tokens';
import { useSetHabitLog, useWeeklyProgress } from './useHabits';
import { useWeeklyCountLabel } from './useWeeklyCountLabel';

/** A longer name would need a third line in half a row. */
const MAX_SHORT_NAME_LENGTH = 18;

function HabitTile({ progress }: { progress: HabitProgress }): ReactElement {
  const { habit, isLoggedToday } = progress;
  const sizeStyle = useTileSizeStyle('horizontal');
  const today = useToday();
  const setHabitLog = useSetHabitLog(habit.id);
  const countLabel = useWeeklyCountLabel(progress);

  return (
    <PressableCard
      role="checkbox"
      aria-checked={isLoggedToday}
      label={joinSpoken(habit.name, countLabel)}
      haptic={isLoggedToday ? 'selection' : 'success'}
      onPress={() => setHabitLog(today, !isLoggedToday)}
      style={[styles.tile, sizeStyle, habit.name.length > MAX_SHORT_NAME_LENGTH && styles.fullRow]}
    >
      <CheckboxMark isChecked={isLoggedToday} />
      <Column isFlexible>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {habit.name}
        </AppText>
        <AppText variant="caption">{countLabel}</AppText>
      </Column>
    </PressableCard>
  );
}

export const TodayHabits = memo(function TodayHabits(): ReactElement | null {
  const { t } = useTranslation('habits');
  const weeklyProgress = useWeeklyProgress();

  if (!weeklyProgress?.length) return null;
  return (
    <Section title={t('todayTitle')}>
      <TileGrid>
        {weeklyProgress.map((progress) => (
          <HabitTile key={progress.habit.id} progress={progress} />
        ))}
      </TileGrid>
    </Section>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  fullRow: { flexBasis: '100%' },
});
