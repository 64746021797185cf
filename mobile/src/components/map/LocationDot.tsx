import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';

export function LocationDot(): ReactElement {
  const { colors, tints } = useTheme();
  return (
    <Svg width={32} height={32} viewBox="-16 -16 32 32">
      <Circle r={16} fill={tints.blue.content} opacity={0.2} />
      <Circle r={7} fill={tints.blue.content} stroke={colors.surface} strokeWidth={2.5} />
    </Svg>
  );
}
