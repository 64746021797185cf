import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import type { MarkerType } from '../../../domain/calendar/buildMiniMonth';
import { useTheme } from '../../../theme/ThemeProvider';

const MARKER_SIZE = 14.5;

const RING_WIDTH = 1;
const DOT_SIZE = 2.5;

/** Strokes marker paths inside an `Svg`: a holiday as a band, a deadline as a ring, a plan as a dot. */
export function Markers({
  holiday,
  deadline,
  planned,
}: Partial<Record<MarkerType, string>>): ReactElement {
  const { colors, tints } = useTheme();
  return (
    <G fill="none" strokeLinecap="round">
      {holiday ? (
        <Path d={holiday} stroke={tints.yellow.container} strokeWidth={MARKER_SIZE} />
      ) : null}
      {deadline ? (
        <>
          <Path d={deadline} stroke={colors.primary} strokeWidth={MARKER_SIZE} />
          <Path
            d={deadline}
            stroke={colors.primaryContainer}
            strokeWidth={MARKER_SIZE - 2 * RING_WIDTH}
          />
        </>
      ) : null}
      {planned ? <Path d={planned} stroke={colors.outline} strokeWidth={DOT_SIZE} /> : null}
    </G>
  );
}
