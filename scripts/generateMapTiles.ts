import { readFileSync } from 'node:fs';
import type { FeatureCollection } from 'geojson';
import mapValues from 'lodash/mapValues';
import round from 'lodash/round';
import sumBy from 'lodash/sumBy';
import sharp from 'sharp';
import { mapPalettes, type MapPalette } from '../mobile/src/components/map/mapPalettes';
import { getBoundingBox, type Box } from '../mobile/src/domain/map/boxes';
import { MAX_ZOOM } from '../mobile/src/domain/map/camera';
import { unprojectPoint } from '../mobile/src/domain/map/projection';
import {
  BLANK_TILE_KEY,
  formatTileKey,
  listTilesInBox,
  type TileAddress,
} from '../mobile/src/domain/map/tiles';
import { buildTileSvg, type MapContent } from './mapTiles/buildTileSvg';
import { layOutLabels } from './mapTiles/labels';
import { buildShapes, type Shape } from './mapTiles/shapes';
import {
  writeTileImages,
  writeTileIndex,
  writeTilePack,
  type TileImages,
  type TilePack,
} from './mapTiles/tileFiles';

const MIN_TILE_ZOOM = 14;
const MAX_TILES_PER_LEVEL = 150;
const PNG_OPTIONS = { palette: true, colors: 16, dither: 0, compressionLevel: 9 };

function getShapeBounds(shapes: Shape[]): Box {
  return getBoundingBox(shapes.flatMap(({ paths }) => paths.flat()));
}

function readExtract(extractPath: string): FeatureCollection {
  const extract: FeatureCollection = JSON.parse(readFileSync(extractPath, 'utf8'));
  const shapes = extract.type === 'FeatureCollection' ? buildShapes(extract, MAX_ZOOM) : [];
  if (shapes.length === 0) {
    throw new Error(
      `${extractPath} must be a FeatureCollection with OpenStreetMap tags as properties`,
    );
  }
  const tileCount = listTilesInBox(getShapeBounds(shapes), MAX_ZOOM).length;
  if (tileCount > MAX_TILES_PER_LEVEL) {
    throw new RangeError(
      `${extractPath} must span at most ${MAX_TILES_PER_LEVEL} tiles at zoom ${MAX_ZOOM}, received ${tileCount}`,
    );
  }
  return extract;
}

async function renderTile(tile: TileAddress, content: MapContent): Promise<TileImages> {
  const renderImage = (palette: MapPalette): Promise<Buffer> =>
    sharp(Buffer.from(buildTileSvg(tile, content, palette)))
      .png(PNG_OPTIONS)
      .toBuffer();
  const [light, dark] = await Promise.all([
    renderImage(mapPalettes.light),
    renderImage(mapPalettes.dark),
  ]);
  return { light, dark };
}

/** Omits the tiles that equal `blankImages`. */
async function renderPack(extract: FeatureCollection, blankImages: TileImages): Promise<TilePack> {
  const imagesByKey = new Map<string, TileImages>();
  for (let zoom = MIN_TILE_ZOOM; zoom <= MAX_ZOOM; zoom++) {
    const shapes = buildShapes(extract, zoom);
    const labels = await layOutLabels(shapes);
    for (const tile of listTilesInBox(getShapeBounds(shapes), zoom)) {
      const images = await renderTile(tile, { shapes, labels });
      if (!images.light.equals(blankImages.light)) imagesByKey.set(formatTileKey(tile), images);
    }
  }
  const center = unprojectPoint(getShapeBounds(buildShapes(extract, 0)), 0);
  return { center: mapValues(center, (degrees) => round(degrees, 5)), imagesByKey };
}

async function generateMapTiles(extractPath?: string, campus?: string): Promise<void> {
  if (!extractPath || !campus || !/^[a-z][a-z0-9_]*$/.test(campus)) {
    throw new Error(
      'usage: npm run generate:tiles -- <extract.geojson> <campus>, with campus in snake_case',
    );
  }
  const extract = readExtract(extractPath);
  const blankImages = await renderTile({ zoom: 0, x: 0, y: 0 }, { shapes: [], labels: [] });
  const pack = await renderPack(extract, blankImages);

  writeTileImages(BLANK_TILE_KEY, blankImages);
  writeTilePack(campus, pack);
  writeTileIndex();

  const byteCount = sumBy(
    [...pack.imagesByKey.values()],
    ({ light, dark }) => light.length + dark.length,
  );
  console.log(`${campus}: ${pack.imagesByKey.size} tiles in light and dark, ${byteCount} bytes`);
}

generateMapTiles(...process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
