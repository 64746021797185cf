import type { Camera } from './camera';
import { calculateMetersPerPoint } from './projection';

/** Returns the longest distance of 1, 2 or 5 times a power of ten that fits in `maxWidth` points. */
export function calculateScaleBar(
  { lat, zoom }: Camera,
  maxWidth: number,
): { meters: number; width: number } {
  const metersPerPoint = calculateMetersPerPoint(lat, zoom);
  const maxMeters = maxWidth * metersPerPoint;
  const magnitude = 10 ** Math.floor(Math.log10(maxMeters));
  const meters = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxMeters) ?? 1);
  return { meters, width: meters / metersPerPoint };
}
