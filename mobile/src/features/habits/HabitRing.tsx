import type { ReactElement } from 'react';
import { ProgressRing } from '../../components/chart/ProgressRing';
import { Icon } from '../../components/Icon';
import type { HabitProgress } from '../../domain/habits/habitProgress';
import { useTheme } from '../../theme/ThemeProvider';
import { getHabitIcon } from './habitIcons';

type HabitRingProps = { progress: HabitProgress; size?: number; trackColor?: string };

export function HabitRing({
  progress: { habit, logCount },
  size = 42,
  trackColor,
}: HabitRingProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ProgressRing
      progress={logCount / habit.targetPerWeek}
      size={size}
      thickness={size / 11}
      trackColor={trackColor}
    >
      <Icon icon={getHabitIcon(habit.icon)} size={size * 0.42} color={colors.primary} />
    </ProgressRing>
  );
}
