import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Figure, Shape } from '../../domain/games/figures';

/** Centered on the origin, within a radius of 12. */
const SHAPE_PATHS: Record<Shape, string> = {
  circle: 'M-10 0a10 10 0 1 0 20 0a10 10 0 1 0-20 0z',
  triangle: 'M0-10.5L11 8.5H-11z',
  square: 'M-8.5-8.5h17v17h-17z',
  diamond: 'M0-11L9 0L0 11L-9 0z',
  pentagon: 'M0-10.2L10.3-2.7L6.3 9.3H-6.3L-10.3-2.7z',
  hexagon: 'M0-10.6L9.2-5.3V5.3L0 10.6L-9.2 5.3V-5.3z',
};

const SIZE_STYLES = {
  large: { viewBox: '-12.5 -12.5 25 25', strokeWidth: 1.6 },
  small: { viewBox: '-24 -24 48 48', strokeWidth: 2.6 },
};

type FigureGlyphProps = { figure: Figure; width: number; color: string };

/** Decorative: the enclosing control or the prompt names the figure. */
export const FigureGlyph = memo(function FigureGlyph({
  figure,
  width,
  color,
}: FigureGlyphProps): ReactElement {
  const { viewBox, strokeWidth } = SIZE_STYLES[figure.size];
  return (
    <Svg aria-hidden width={width} height={width} viewBox={viewBox}>
      <Path
        d={SHAPE_PATHS[figure.shape]}
        fill={figure.fill === 'solid' ? color : 'none'}
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinejoin="round"
      />
      {figure.fill === 'dot' && (
        <Circle cy={figure.shape === 'triangle' ? 2 : 0} r={2.6} fill={color} />
      )}
    </Svg>
  );
});
