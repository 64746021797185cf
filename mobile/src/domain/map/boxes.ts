import type { Point, Size } from './projection';

/** An axis-aligned rectangle. `x` and `y` are its center. */
export type Box = Point & Size;

export function getBoundingBox(points: Point[]): Box {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  return {
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    width: right - left,
    height: bottom - top,
  };
}

export function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}
