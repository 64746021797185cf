import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { TILE_CONTENT_HASH, TILE_LOADERS } from '../../../assets/map/tiles.generated';
import type { ColorScheme } from '../../theme/palettes';

async function copyAsset(moduleId: number, destination: File): Promise<void> {
  // In an Android release, an image module counts as downloaded although its URI is only a resource
  // name. An asset created from that URI is extracted to a file.
  const { uri, localUri } = await Asset.fromModule(moduleId).downloadAsync();
  const fileUri = localUri?.startsWith('file:')
    ? localUri
    : (await Asset.fromURI(uri).downloadAsync()).localUri;
  if (!fileUri) throw new Error(`asset ${uri} has no localUri after its download`);
  await new File(fileUri).copy(destination);
}

/**
 * Copies each missing tile to `<directory>/<key>.png`, because `LocalTile` reads by path template
 * and bundled assets have generated names. Resolves with the directory's path, without a scheme.
 */
export async function installMapTiles(colorScheme: ColorScheme): Promise<string> {
  const directory = new Directory(Paths.cache, 'mapTiles', TILE_CONTENT_HASH, colorScheme);
  directory.create({ intermediates: true, idempotent: true });
  await Promise.all(
    Object.entries(TILE_LOADERS).map(async ([key, loadTile]) => {
      const file = new File(directory, `${key}.png`);
      if (!file.exists) await copyAsset(loadTile()[colorScheme], file);
    }),
  );
  return decodeURIComponent(directory.uri).replace('file://', '').replace(/\/$/, '');
}
