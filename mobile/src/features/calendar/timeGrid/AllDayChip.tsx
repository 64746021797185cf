import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../components/AppPressable';
import { Icon } from '../../../components/Icon';
import { useTheme } from '../../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../../theme/tokens';
import { GridText } from '../GridText';
import type { ItemPresentation } from '../useItemPresenter';
import { CELL_MARGIN } from './useGridMetrics';

export const SMALL_CHIP_HEIGHT = 24;

type AllDayChipProps = { presentation: ItemPresentation; size: 'small' | 'large' };

export function AllDayChip({ presentation, size }: AllDayChipProps): ReactElement {
  const { title, timeText, icon, tint } = presentation;
  const { container, content } = useTheme().tints[tint];
  const isLarge = size === 'large';

  return (
    <View style={[styles.chip, styles[size], { backgroundColor: container }]}>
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
    </View>
  );
}

/** A chip inside a full-size touch target. */
export function AllDayButton(chipProps: AllDayChipProps): ReactElement {
  const { spokenLabel, openEditor } = chipProps.presentation;
  return (
    <AppPressable label={spokenLabel} onPress={openEditor} style={styles.button}>
      <AllDayChip {...chipProps} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  small: {
    minHeight: SMALL_CHIP_HEIGHT,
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
