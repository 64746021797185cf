import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTimeOffset, type TimeScale } from '../../../domain/calendar/timeScale';
import { getTimePart } from '../../../domain/time/localTime';
import { useNow } from '../../../services/useClock';
import { useTheme } from '../../../theme/ThemeProvider';
import { radius } from '../../../theme/tokens';

const DOT_SIZE = 8;

type NowLineProps = { scale: TimeScale; todayIndex: number; columnWidth: number };

/** A faint line across the grid that is solid, with a dot, in today's column. */
export function NowLine({ scale, todayIndex, columnWidth }: NowLineProps): ReactElement | null {
  const backgroundColor = useTheme().colors.primary;
  const offset = getTimeOffset(scale, getTimePart(useNow()));
  const left = todayIndex * columnWidth;

  if (offset < 0) return null;
  return (
    <View testID="now-line" style={[styles.container, { top: offset - DOT_SIZE / 2 }]}>
      <View style={[styles.gridLine, { backgroundColor }]} />
      <View style={[styles.todayLine, { backgroundColor, left, width: columnWidth }]} />
      <View style={[styles.dot, { backgroundColor, left: left - DOT_SIZE / 2 }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: DOT_SIZE,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  gridLine: { height: 1, opacity: 0.3 },
  todayLine: { position: 'absolute', height: 2, opacity: 0.6 },
  dot: { position: 'absolute', width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill },
});
