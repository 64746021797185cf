import { TILE_LOADERS } from '../../../assets/map/tiles.generated';
import type { Camera } from '../../domain/map/camera';
import type { Size } from '../../domain/map/projection';
import { formatTileKey, listViewportTiles, type TileAddress } from '../../domain/map/tiles';
import type { ColorScheme } from '../../theme/palettes';

export type BundledTile = TileAddress & { key: string; sources: Record<ColorScheme, number> };

/** Returns the tiles of the viewport that a pack contains. */
export function listBundledTiles(camera: Camera, size: Size): BundledTile[] {
  return listViewportTiles(camera, size).flatMap((address) => {
    const key = formatTileKey(address);
    const sources = TILE_LOADERS[key]?.();
    return sources ? [{ ...address, key, sources }] : [];
  });
}
