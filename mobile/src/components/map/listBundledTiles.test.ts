import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import sumBy from 'lodash/sumBy';
import { buildRooms } from '../../../../dev/fixtures/sampleTerm/rooms';
import { listBundledTiles } from './listBundledTiles';

const MAP_DIRECTORY = path.join(__dirname, '../../../assets/map');
const POINT_SIZE = { width: 1, height: 1 };
const campuses = readdirSync(MAP_DIRECTORY).filter((name) => path.extname(name) === '');

it.each([14, 15, 16, 17])('has a tile under every sample room at zoom %d', (zoom) => {
  const uncoveredRooms = buildRooms().filter(
    ({ fields }) => listBundledTiles({ ...fields, zoom }, POINT_SIZE).length === 0,
  );

  expect(uncoveredRooms).toEqual([]);
});

it('has no tile outside the packs', () => {
  expect(listBundledTiles({ lat: 0, lng: 0, zoom: 16 }, POINT_SIZE)).toEqual([]);
});

it.each(campuses)('keeps the %s pack under 1 MB', (campus) => {
  const directory = path.join(MAP_DIRECTORY, campus);

  const byteCount = sumBy(
    readdirSync(directory),
    (name) => statSync(path.join(directory, name)).size,
  );

  expect(byteCount).toBeLessThan(1_000_000);
});
