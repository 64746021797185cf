import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { AppPressable } from '../../../components/AppPressable';
import type { CalendarItem } from '../../../domain/calendar/calendarItems';
import type { Frame } from '../../../domain/calendar/timeScale';
import type { ThemeColors } from '../../../theme/palettes';
import { useTheme } from '../../../theme/ThemeProvider';
import type { Tint } from '../../../theme/tints';
import { MIN_TOUCH_SIZE, radius } from '../../../theme/tokens';
import type { ItemPresentation } from '../useItemPresenter';
import { BlockContent } from './BlockContent';
import { CELL_MARGIN } from './useGridMetrics';

type ItemBlockProps = {
  item: CalendarItem;
  presentation: ItemPresentation;
  frame: Frame;
  fontScale: number;
};

/** Each kind has its own outline, so that kinds differ without color. */
function getBlockStyle(
  { kind, status }: CalendarItem,
  { container, content }: Tint,
  colors: ThemeColors,
): ViewStyle {
  if (status === 'cancelled') {
    return {
      backgroundColor: colors.background,
      borderColor: colors.outline,
      borderStyle: 'dotted',
    };
  }
  switch (kind) {
    case 'class':
      return { backgroundColor: container, borderColor: container };
    case 'event':
      return { backgroundColor: colors.surface, borderColor: colors.outline };
    case 'studyBlock':
      return { backgroundColor: colors.surface, borderColor: content, borderStyle: 'dashed' };
    case 'exam':
    case 'assignment':
      return { backgroundColor: container, borderColor: content, borderWidth: 1.5 };
  }
}

export function ItemBlock({ item, presentation, frame, fontScale }: ItemBlockProps): ReactElement {
  const { colors, tints } = useTheme();
  const tint = tints[presentation.tint];
  const width = frame.width - 2 * CELL_MARGIN;
  const height = frame.height - 2 * CELL_MARGIN;
  const slop = Math.max(0, (MIN_TOUCH_SIZE - height) / 2);

  return (
    <AppPressable
      label={presentation.spokenLabel}
      hitSlop={{ top: slop, bottom: slop }}
      onPress={presentation.openEditor}
      style={[styles.block, { ...frame, width, height }, getBlockStyle(item, tint, colors)]}
    >
      <BlockContent
        presentation={presentation}
        location={item.location}
        color={tint.content}
        width={width / fontScale}
        height={height / fontScale}
      />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    margin: CELL_MARGIN,
    borderWidth: 1,
    borderStyle: 'solid',
    borderRadius: radius.small,
    overflow: 'hidden',
  },
});
