import { getBoundingBox } from './boxes';
import {
  projectPosition,
  unprojectPoint,
  type Point,
  type Position,
  type Size,
} from './projection';

/** The center of a viewport, and its fractional zoom level. */
export type Camera = Position & { zoom: number };

export const MIN_ZOOM = 2;
/** Also the deepest level of a tile pack, because `LocalTile` cannot enlarge a tile. */
export const MAX_ZOOM = 17;
/** The share of the viewport that fitted positions span. The rest is left for labels and controls. */
const FIT_RATIO = 0.6;

function clampZoom(zoom: number): number {
  'worklet';
  return Math.max(MIN_ZOOM, Math.min(zoom, MAX_ZOOM));
}

export function toViewportPoint(position: Position, camera: Camera, size: Size): Point {
  'worklet';
  const point = projectPosition(position, camera.zoom);
  const center = projectPosition(camera, camera.zoom);
  return { x: point.x - center.x + size.width / 2, y: point.y - center.y + size.height / 2 };
}

export function fromViewportPoint({ x, y }: Point, camera: Camera, size: Size): Position {
  'worklet';
  const center = projectPosition(camera, camera.zoom);
  return unprojectPoint(
    { x: center.x + x - size.width / 2, y: center.y + y - size.height / 2 },
    camera.zoom,
  );
}

/** Moves the map content by `offset`, as a drag does. */
export function panCamera(camera: Camera, offset: Point): Camera {
  'worklet';
  const { zoom } = camera;
  const { x, y } = projectPosition(camera, zoom);
  return { ...unprojectPoint({ x: x - offset.x, y: y - offset.y }, zoom), zoom };
}

export function zoomCamera(camera: Camera, zoomChange: number): Camera {
  'worklet';
  return { ...camera, zoom: clampZoom(camera.zoom + zoomChange) };
}

/** Magnifies by `scale`, and keeps the position under `focalPoint` fixed. */
export function pinchCamera(camera: Camera, scale: number, focalPoint: Point, size: Size): Camera {
  'worklet';
  const zoomedCamera = zoomCamera(camera, Math.log2(scale));
  const { x, y } = toViewportPoint(fromViewportPoint(focalPoint, camera, size), zoomedCamera, size);
  return panCamera(zoomedCamera, { x: focalPoint.x - x, y: focalPoint.y - y });
}

/** Shows all `positions`, which must not be empty, at a whole zoom level, where tiles are sharp. */
export function fitCamera(positions: Position[], size: Size): Camera {
  const box = getBoundingBox(positions.map((position) => projectPosition(position, 0)));
  const scale = FIT_RATIO * Math.min(size.width / box.width, size.height / box.height);
  return { ...unprojectPoint(box, 0), zoom: clampZoom(Math.floor(Math.log2(scale))) };
}

export function isInViewport(position: Position, camera: Camera, size: Size): boolean {
  const { x, y } = toViewportPoint(position, camera, size);
  return x >= 0 && x <= size.width && y >= 0 && y <= size.height;
}
