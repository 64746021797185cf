import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { AppPressable } from '../../../components/AppPressable';
import type { CalendarItem } from '../../../domain/calendar/calendarItems';
import type { Frame, VerticalSlop } from '../../../domain/calendar/timeScale';
import type { ThemeColors } from '../../../theme/palettes';
import { useTheme } from '../../../theme/ThemeProvider';
import type { Tint } from '../../../theme/tints';
import { radius } from '../../../theme/tokens';
import type { ItemPresentation } from '../useItemPresenter';
import { BlockContent } from './BlockContent';
import { CELL_MARGIN } from './useGridMetrics';

type ItemBlockProps = {
  item: CalendarItem;
  presentation: ItemPresentation;
  frame: Frame;
  /** Measured from `frame`. */
  hitSlop: VerticalSlop;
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

export function ItemBlock({
  item,
  presentation,
  frame,
  hitSlop,
  fontScale,
}: ItemBlockProps): ReactElement {
  const { colors, tints } = useTheme();
  const tint = tints[presentation.tint];
  const width = frame.width - 2 * CELL_MARGIN;
  const height = frame.height - 2 * CELL_MARGIN;

  return (
    <AppPressable
      label={presentation.spokenLabel}
      hitSlop={{
        top: hitSlop.top + CELL_MARGIN,
        bottom: hitSlop.bottom + CELL_MARGIN,
        left: CELL_MARGIN,
        right: CELL_MARGIN,
      }}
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
