import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';
import { joinSpoken } from '../../components/joinText';
import { layoutTrendChart, type TrendData } from '../../domain/grades/trendChartLayout';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useTheme, type ThemeTintName } from '../../theme/ThemeProvider';
import { spacing, typography } from '../../theme/tokens';

const CHART_HEIGHT = 160;
const PLOT_BOUNDS = { left: 28, top: 20, bottom: 132 };
const { fontFamily, fontSize } = typography.label;

type TrendChartProps = { data: TrendData; tint: ThemeTintName };

function TrendPlot({ data, tint, width }: TrendChartProps & { width: number }): ReactElement {
  const { t } = useTranslation('grades');
  const { formatDate } = useFormatter();
  const { colors, tints } = useTheme();
  const { container, content } = tints[tint];
  const { left } = PLOT_BOUNDS;
  const { ticks, markers, targetY, linePath, areaPath, projectionPath } = layoutTrendChart(data, {
    ...PLOT_BOUNDS,
    right: width,
  });

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Path d={areaPath} fill={container} opacity={0.7} />
      {ticks.map(({ score, y }) => (
        <Line key={score} x1={left} x2={width} y1={y} y2={y} stroke={colors.divider} />
      ))}
      {targetY !== null && (
        <Line
          x1={left}
          x2={width}
          y1={targetY}
          y2={targetY}
          stroke={colors.textSecondary}
          strokeDasharray="2 4"
        />
      )}
      <G stroke={content} strokeWidth={2} strokeLinejoin="round" fill="none">
        <Path d={linePath} />
        {projectionPath !== null && <Path d={projectionPath} strokeDasharray="4 5" />}
        {markers.map(({ x, y, isProjected }) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={isProjected ? 5.5 : 3.5}
            fill={isProjected ? colors.surface : content}
          />
        ))}
      </G>
      <G fontFamily={fontFamily} fontSize={fontSize} fill={colors.textSecondary}>
        {ticks.map(({ score, y }) => (
          <Text key={score} x={0} y={y + spacing.xs}>
            {score}
          </Text>
        ))}
        {targetY !== null && (
          <Text x={left} y={targetY - spacing.sm}>
            {t('trend.target')}
          </Text>
        )}
        {markers
          .filter(({ hasLabel }) => hasLabel)
          .map(({ x, date }) => (
            <Text key={x} x={x} y={CHART_HEIGHT - spacing.xs} textAnchor="middle">
              {formatDate(date, 'shortDayMonth')}
            </Text>
          ))}
      </G>
    </Svg>
  );
}

export function TrendChart({ data, tint }: TrendChartProps): ReactElement {
  const { t } = useTranslation('grades');
  const { formatDate, formatNumber } = useFormatter();
  const [width, setWidth] = useState(0);
  const spokenResults = data.results.map(
    ({ date, score }) => `${formatDate(date, 'dayMonth')}: ${formatNumber(score)}`,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('trend.summary', { results: joinSpoken(...spokenResults) })}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && <TrendPlot data={data} tint={tint} width={width} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
});
