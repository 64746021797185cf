import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';

export function DeskIllustration({ width }: { width: number }): ReactElement {
  const { colors, tints } = useTheme();
  return (
    <Svg aria-hidden width={width} height={(width * 220) / 300} viewBox="0 0 300 220">
      <Circle cx={150} cy={112} r={98} fill={colors.surfaceVariant} />
      <Circle cx={226} cy={48} r={24} fill={colors.highlightCorner} />
      <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
        <G stroke={colors.primary}>
          <Rect
            transform="rotate(-8 130 120)"
            x={78}
            y={48}
            width={112}
            height={142}
            rx={12}
            fill={colors.primaryContainer}
          />
          <Path
            d="M112 42h66l32 32v110a12 12 0 0 1-12 12h-86a12 12 0 0 1-12-12V54a12 12 0 0 1 12-12z"
            fill={colors.surface}
          />
          <Path d="M178 42l32 32h-22a10 10 0 0 1-10-10z" fill={colors.highlightCorner} />
          <Path d="M143 103h48" strokeWidth={3} />
        </G>
        <Rect x={116} y={94} width={18} height={18} rx={6} fill={colors.primary} />
        <Path d="M121 103l3 3 6-6" stroke={colors.onPrimary} />
        <Path d="M117 132h74M117 150h74M117 168h44" stroke={colors.divider} strokeWidth={3} />
        <G stroke={tints.orange.content}>
          <Path
            d="M226 160h36v22a14 14 0 0 1-14 14h-8a14 14 0 0 1-14-14z"
            fill={tints.orange.container}
          />
          <Path d="M262 166h4a8 8 0 0 1 0 16h-4M238 150c-5-7 5-9 0-17M250 150c-5-7 5-9 0-17" />
        </G>
        <Path
          d="M52 168v-38M52 150c-16 0-24-9-24-23 16 0 24 9 24 23zM52 136c0-16 7-26 20-28 2 16-5 26-20 28z"
          stroke={tints.green.content}
          fill={tints.green.container}
        />
        <Path d="M34 168h36l-5 28H39z" stroke={tints.blue.content} fill={tints.blue.container} />
        <Path d="M14 196h272" stroke={colors.outline} />
      </G>
    </Svg>
  );
}
