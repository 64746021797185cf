import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Position } from '../../mobile/src/domain/map/projection';
import { BLANK_TILE_KEY } from '../../mobile/src/domain/map/tiles';
import type { ColorScheme } from '../../mobile/src/theme/palettes';
import { writeGeneratedFile } from '../writeGeneratedFile';

const OUTPUT_DIRECTORY = 'mobile/assets/map';
const CENTER_FILE_NAME = 'center.json';
const COLOR_SCHEMES: ColorScheme[] = ['light', 'dark'];

export type TileImages = Record<ColorScheme, Buffer>;

export type TilePack = { center: Position; imagesByKey: Map<string, TileImages> };

function listCampuses(): string[] {
  return readdirSync(OUTPUT_DIRECTORY, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => name)
    .sort();
}

function listTileKeys(campus: string): string[] {
  return readdirSync(path.join(OUTPUT_DIRECTORY, campus))
    .filter((fileName) => fileName.endsWith('_light.png'))
    .map((fileName) => path.basename(fileName, '_light.png'))
    .sort();
}

export function writeTileImages(basePath: string, images: TileImages): void {
  mkdirSync(path.join(OUTPUT_DIRECTORY, path.dirname(basePath)), { recursive: true });
  for (const scheme of COLOR_SCHEMES) {
    writeFileSync(path.join(OUTPUT_DIRECTORY, `${basePath}_${scheme}.png`), images[scheme]);
  }
}

/** Replaces the pack of `campus`. Throws if another campus already has one of its tiles. */
export function writeTilePack(campus: string, { center, imagesByKey }: TilePack): void {
  const overlappedCampus = listCampuses().find(
    (name) => name !== campus && listTileKeys(name).some((key) => imagesByKey.has(key)),
  );
  if (overlappedCampus) {
    throw new Error(`campus ${campus} shares tiles with ${overlappedCampus}: merge their extracts`);
  }

  const packDirectory = path.join(OUTPUT_DIRECTORY, campus);
  rmSync(packDirectory, { recursive: true, force: true });
  for (const [key, images] of imagesByKey) writeTileImages(`${campus}/${key}`, images);
  writeFileSync(path.join(packDirectory, CENTER_FILE_NAME), `${JSON.stringify(center, null, 2)}\n`);
}

function formatLoader(basePath: string): string {
  const entries = COLOR_SCHEMES.map(
    (scheme) => `${scheme}: require('./${basePath}_${scheme}.png')`,
  );
  return `() => ({ ${entries.join(', ')} })`;
}

/** Lists the tiles of every campus in one module, since Metro bundles only static `require` calls. */
export function writeTileIndex(): void {
  const campuses = listCampuses();
  const basePaths = [
    BLANK_TILE_KEY,
    ...campuses.flatMap((campus) => listTileKeys(campus).map((key) => `${campus}/${key}`)),
  ];
  const hash = createHash('sha256');
  for (const basePath of basePaths) {
    for (const scheme of COLOR_SCHEMES) {
      hash.update(readFileSync(path.join(OUTPUT_DIRECTORY, `${basePath}_${scheme}.png`)));
    }
  }

  const lines = [
    `export { default as DEFAULT_CENTER } from './${campuses[0]}/${CENTER_FILE_NAME}';`,
    `export const TILE_CONTENT_HASH = '${hash.digest('hex').slice(0, 12)}';`,
    'export const TILE_LOADERS: Record<string, () => { light: number; dark: number }> = {',
    ...basePaths.map((basePath) => `  '${path.basename(basePath)}': ${formatLoader(basePath)},`),
    '};',
  ];
  writeGeneratedFile(`${OUTPUT_DIRECTORY}/tiles.generated.ts`, 'generate:tiles', lines.join('\n'));
}
