import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../../components/AppPressable';
import { Ring } from '../../../components/Ring';
import type { ItemCounts } from '../../../domain/calendar/calendarDays';
import { useTheme } from '../../../theme/ThemeProvider';
import { radius, spacing } from '../../../theme/tokens';
import { CALENDAR_ICONS } from '../calendarIcons';
import { CountLabel } from '../CountLabel';
import { GridText } from '../GridText';

type MonthCellProps = {
  dayOfMonth: number;
  counts: ItemCounts;
  spokenLabel: string;
  isHoliday: boolean;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
};

function getMarkerIcon(counts: ItemCounts, isHoliday: boolean): LucideIcon | undefined {
  if (counts.exam > 0) return CALENDAR_ICONS.exam;
  if (counts.assignment > 0) return CALENDAR_ICONS.assignment;
  return isHoliday ? CALENDAR_ICONS.holiday : undefined;
}

export function MonthCell({
  dayOfMonth,
  counts,
  spokenLabel,
  isHoliday,
  isToday,
  isSelected,
  onPress,
}: MonthCellProps): ReactElement {
  const { colors } = useTheme();
  const markerColor = counts.exam + counts.assignment > 0 ? colors.primary : colors.textSecondary;

  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      label={spokenLabel}
      haptic="selection"
      hitSlop={styles.cell.marginHorizontal}
      onPress={onPress}
      style={[
        styles.cell,
        isHoliday && { backgroundColor: colors.highlightContainer },
        isSelected && { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
        isToday && { backgroundColor: colors.primary },
      ]}
    >
      {isToday && isSelected && <Ring innerRadius={radius.control} />}
      <GridText variant="bodyStrong" color={isToday ? colors.onPrimary : undefined}>
        {dayOfMonth}
      </GridText>
      <CountLabel
        count={counts.total}
        icon={getMarkerIcon(counts, isHoliday)}
        color={isToday ? colors.onPrimary : markerColor}
      />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: 54,
    alignItems: 'center',
    marginHorizontal: 1,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
});
