import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';

export function Logo({ size = 32 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path
        d="M12 2h19l15 15v19a10 10 0 0 1-10 10H12A10 10 0 0 1 2 36V12A10 10 0 0 1 12 2z"
        fill={colors.primary}
      />
      <Path d="M31 2l15 15h-9a6 6 0 0 1-6-6z" fill={colors.highlightCorner} />
      <Path
        d="M13 27h20M13 35h12"
        stroke={colors.onPrimary}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
}
