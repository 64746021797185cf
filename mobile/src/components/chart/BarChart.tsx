import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useFontScale } from '../../theme/fontScale';
import { useTheme, type ThemeTintName } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';

const SEGMENT_GAP = 2;
const MIN_SEGMENT_HEIGHT = 6;
const MAX_LABEL_WIDTH = 40;
const MAX_FONT_SCALE = 1.2;

type BarSegment = { value: number; tint: ThemeTintName; isFilled?: boolean };

export type Bar = {
  label: string;
  /** Stacked from the top down. */
  segments: BarSegment[];
  valueLabel?: string;
  isCurrent?: boolean;
};

type BarChartProps = {
  bars: Bar[];
  /** What a screen reader speaks in place of the chart. */
  summary: string;
  /** The smallest value that a bar of full height stands for. */
  minScaleValue?: number;
  barHeight?: number;
  barWidth?: number;
};

function StackedBar({
  segments,
  width,
  scale,
}: {
  segments: BarSegment[];
  width: number;
  scale: number;
}): ReactElement {
  const { colors, tints } = useTheme();
  const visibleSegments = segments
    .filter((segment) => segment.value > 0)
    .map((segment) => ({
      ...segment,
      height: Math.max(segment.value * scale, MIN_SEGMENT_HEIGHT),
    }));

  if (visibleSegments.length === 0) {
    return <View style={[styles.emptyBar, { width, backgroundColor: colors.divider }]} />;
  }
  return (
    <Svg width={width} height={sumBy(visibleSegments, 'height')}>
      {visibleSegments.map(({ tint, height, isFilled }, index) => (
        <Rect
          key={index}
          x={0.5}
          y={sumBy(visibleSegments.slice(0, index), 'height') + SEGMENT_GAP / 2}
          width={width - 1}
          height={height - SEGMENT_GAP}
          rx={Math.min(5, (height - SEGMENT_GAP) / 2)}
          fill={isFilled ? tints[tint].content : tints[tint].container}
          stroke={tints[tint].content}
        />
      ))}
    </Svg>
  );
}

export function BarChart({
  bars,
  summary,
  minScaleValue = 1,
  barHeight = 80,
  barWidth = 26,
}: BarChartProps): ReactElement {
  const { colors } = useTheme();
  const maxLabelWidth = MAX_LABEL_WIDTH * useFontScale(MAX_FONT_SCALE);
  const scale =
    barHeight / Math.max(minScaleValue, ...bars.map((bar) => sumBy(bar.segments, 'value')));

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={[styles.chart, { minHeight: barHeight + spacing.xl }]}
    >
      {bars.map(({ label, segments, valueLabel, isCurrent }, index) => (
        <View key={index} style={styles.column}>
          {valueLabel !== undefined && (
            <AppText variant="label" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {valueLabel}
            </AppText>
          )}
          <StackedBar segments={segments} width={barWidth} scale={scale} />
          <View
            style={[
              styles.label,
              { maxWidth: maxLabelWidth },
              isCurrent && { backgroundColor: colors.primaryContainer },
            ]}
          >
            <AppText
              variant={isCurrent ? 'labelStrong' : 'label'}
              color={isCurrent ? colors.primary : undefined}
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {label}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  emptyBar: { height: 3, borderRadius: radius.pill },
  label: { width: '100%', borderRadius: radius.pill, paddingVertical: spacing.xxs },
});
