import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../../components/AppPressable';
import { Icon } from '../../../components/Icon';
import { useTheme } from '../../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../../theme/tokens';
import { GridText } from '../GridText';
import type { ItemPresentation } from '../useItemPresenter';
import { CELL_MARGIN } from './useGridMetrics';

type AllDayChipProps = { presentation: ItemPresentation; size: 'small' | 'large' };

export function AllDayChip({ presentation, size }: AllDayChipProps): ReactElement {
  const { title, timeText, spokenLabel, icon, tint, openEditor } = presentation;
  const { container, content } = useTheme().tints[tint];
  const isLarge = size === 'large';
  const slop = (MIN_TOUCH_SIZE - styles[size].minHeight) / 2;

  return (
    <AppPressable
      label={spokenLabel}
      hitSlop={{ top: slop, bottom: slop }}
      onPress={openEditor}
      style={[styles.chip, styles[size], { backgroundColor: container }]}
    >
      <Icon icon={icon} size={isLarge ? 16 : 12} color={content} strokeWidth={2} />
      <GridText
        variant={isLarge ? 'captionStrong' : 'labelStrong'}
        color={content}
        isCondensed={!isLarge}
      >
        {title}
      </GridText>
      {isLarge && timeText !== undefined && (
        <GridText variant="caption" color={content} style={styles.time}>
          {timeText}
        </GridText>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  small: {
    minHeight: 24,
    gap: spacing.xxs,
    marginHorizontal: CELL_MARGIN,
    paddingHorizontal: spacing.xs,
  },
  large: {
    minHeight: 36,
    maxWidth: 260,
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md,
  },
  time: { flexShrink: 0 },
});
