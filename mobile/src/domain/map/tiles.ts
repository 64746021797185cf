import range from 'lodash/range';
import type { Box } from './boxes';
import { MAX_ZOOM, type Camera } from './camera';
import { projectPosition, TILE_SIZE, unprojectPoint, type Position, type Size } from './projection';

/** The edge of a tile image in pixels: two for each point. */
export const TILE_IMAGE_SIZE = 2 * TILE_SIZE;

/** The key of the tile that holds only the ground color. */
export const BLANK_TILE_KEY = 'blank';

/** The column and row of a tile in the XYZ scheme. */
export type TileAddress = { zoom: number; x: number; y: number };

/** Also the tile's file name. Android resource names keep underscores, and drop hyphens. */
export function formatTileKey({ zoom, x, y }: TileAddress): string {
  return `${zoom}_${x}_${y}`;
}

/** Returns the north-west corner. */
export function getTileOrigin({ zoom, x, y }: TileAddress): Position {
  return unprojectPoint({ x: x * TILE_SIZE, y: y * TILE_SIZE }, zoom);
}

function listTileIndexes(center: number, length: number): number[] {
  return range(
    Math.floor((center - length / 2) / TILE_SIZE),
    Math.ceil((center + length / 2) / TILE_SIZE),
  );
}

/** `box` is in world points at `zoom`. */
export function listTilesInBox(box: Box, zoom: number): TileAddress[] {
  return listTileIndexes(box.y, box.height).flatMap((y) =>
    listTileIndexes(box.x, box.width).map((x) => ({ zoom, x, y })),
  );
}

/** Returns the tiles of the nearest zoom level that cover the viewport. */
export function listViewportTiles(camera: Camera, { width, height }: Size): TileAddress[] {
  const zoom = Math.min(Math.round(camera.zoom), MAX_ZOOM);
  const scale = 2 ** (camera.zoom - zoom);
  return listTilesInBox(
    { ...projectPosition(camera, zoom), width: width / scale, height: height / scale },
    zoom,
  );
}
