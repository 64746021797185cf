export type Position = { lat: number; lng: number };
export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

/** The edge of a tile in points. The world is `TILE_SIZE * 2 ** zoom` points wide. */
export const TILE_SIZE = 256;

const MAX_LATITUDE = 85.05;
const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

// Gesture handlers call the functions marked 'worklet' on the UI thread, where lodash is unavailable.

export function getWorldSize(zoom: number): number {
  'worklet';
  return TILE_SIZE * 2 ** zoom;
}

function clampLatitude(lat: number): number {
  'worklet';
  return Math.max(-MAX_LATITUDE, Math.min(lat, MAX_LATITUDE));
}

/** Web Mercator: points from the north-west corner of the world at `zoom`. */
export function projectPosition({ lat, lng }: Position, zoom: number): Point {
  'worklet';
  const mercatorY = Math.asinh(Math.tan(clampLatitude(lat) * RADIANS_PER_DEGREE));
  return {
    x: (0.5 + lng / 360) * getWorldSize(zoom),
    y: (0.5 - mercatorY / (2 * Math.PI)) * getWorldSize(zoom),
  };
}

/** A point beyond the edge of the world maps to that edge. */
export function unprojectPoint({ x, y }: Point, zoom: number): Position {
  'worklet';
  const mercatorY = (0.5 - y / getWorldSize(zoom)) * 2 * Math.PI;
  return {
    lat: clampLatitude(Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE),
    lng: Math.max(-180, Math.min((x / getWorldSize(zoom) - 0.5) * 360, 180)),
  };
}

export function calculateMetersPerPoint(lat: number, zoom: number): number {
  const parallelMeters = 2 * Math.PI * EARTH_RADIUS_METERS * Math.cos(lat * RADIANS_PER_DEGREE);
  return parallelMeters / getWorldSize(zoom);
}

/** The great-circle distance, by the haversine formula. */
export function calculateDistanceMeters(first: Position, second: Position): number {
  const haversine =
    Math.sin(((second.lat - first.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(first.lat * RADIANS_PER_DEGREE) *
      Math.cos(second.lat * RADIANS_PER_DEGREE) *
      Math.sin(((second.lng - first.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}
