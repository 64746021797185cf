import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTimeOffset, type TimeScale } from '../../../domain/calendar/timeScale';
import { getTimePart } from '../../../domain/time/localTime';
import { useNow } from '../../../services/useClock';
import { useTheme } from '../../../theme/ThemeProvider';
import { radius } from '../../../theme/tokens';
import { GRID_END_PADDING } from './useGridMetrics';

const DOT_SIZE = 10;
const LINE_HEIGHT = 2;

type NowLineProps = { scale: TimeScale; todayIndex: number; columnWidth: number };

/**
 * A line across the grid with a dot at today's column. Render it before the columns: only the dot
 * belongs above the blocks, since a line over a title reads as a cancellation.
 */
export function NowLine({ scale, todayIndex, columnWidth }: NowLineProps): ReactElement | null {
  const backgroundColor = useTheme().colors.primary;
  const top = getTimeOffset(scale, getTimePart(useNow()));

  if (top < 0) return null;
  return (
    <>
      <View testID="now-line" style={[styles.line, { top, backgroundColor }]} />
      <View style={[styles.dot, { top, left: todayIndex * columnWidth, backgroundColor }]} />
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: -DOT_SIZE / 2,
    right: -GRID_END_PADDING,
    height: LINE_HEIGHT,
    marginTop: -LINE_HEIGHT / 2,
    opacity: 0.6,
  },
  dot: {
    position: 'absolute',
    zIndex: 1,
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
});
