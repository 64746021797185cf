import fc from 'fast-check';
import { calculateScaleBar } from './calculateScaleBar';
import {
  fitCamera,
  fromViewportPoint,
  isInViewport,
  MAX_ZOOM,
  panCamera,
  pinchCamera,
  toViewportPoint,
} from './camera';
import { clusterPositions } from './clusterPositions';
import { calculateDistanceMeters } from './projection';
import { formatTileKey, listViewportTiles } from './tiles';

const size = { width: 350, height: 500 };
const camera = { lat: 53.807, lng: -1.555, zoom: 15 };

function matchPoint(x, y) {
  return { x: expect.closeTo(x), y: expect.closeTo(y) };
}

describe('camera', () => {
  it('moves the content by the pan offset', () => {
    const pannedCamera = panCamera(camera, { x: 30, y: -40 });

    expect(toViewportPoint(camera, pannedCamera, size)).toEqual(matchPoint(205, 210));
  });

  it('stops a pan at the edge of the world', () => {
    expect(panCamera(camera, { x: -1e9, y: 1e9 })).toEqual({ lat: 85.05, lng: 180, zoom: 15 });
  });

  it.each([0.5, 1.7, 100])('keeps the focal point fixed in a pinch by %d', (scale) => {
    const focalPoint = { x: 40, y: 400 };
    const position = fromViewportPoint(focalPoint, camera, size);

    const pinchedCamera = pinchCamera(camera, scale, focalPoint, size);

    expect(toViewportPoint(position, pinchedCamera, size)).toEqual(matchPoint(40, 400));
  });

  it('fits a single position at the maximum zoom', () => {
    expect(fitCamera([camera], size).zoom).toBe(MAX_ZOOM);
  });

  it('fits any positions on one continent into the viewport', () => {
    const position = fc.record({
      lat: fc.double({ min: 35, max: 65, noNaN: true }),
      lng: fc.double({ min: -10, max: 30, noNaN: true }),
    });

    fc.assert(
      fc.property(fc.array(position, { minLength: 1 }), (positions) => {
        const fittedCamera = fitCamera(positions, size);
        expect(positions.filter((item) => !isInViewport(item, fittedCamera, size))).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});

it('lists the four tiles that meet at latitude 0 and longitude 0', () => {
  const tiles = listViewportTiles({ lat: 0, lng: 0, zoom: 3.2 }, size);

  expect(tiles.map(formatTileKey)).toEqual(['3_3_3', '3_4_3', '3_3_4', '3_4_4']);
});

it('measures 344 km from London to Paris', () => {
  const meters = calculateDistanceMeters(
    { lat: 51.5074, lng: -0.1278 },
    { lat: 48.8566, lng: 2.3522 },
  );

  expect(Math.round(meters / 1000)).toBe(344);
});

it.each([
  [0, 17, 50, 42],
  [60, 17, 20, 34],
  [0, 13, 1000, 52],
])(
  'at latitude %d and zoom %d, the scale bar shows %d m in %d points',
  (lat, zoom, meters, width) => {
    expect(calculateScaleBar({ lat, lng: 0, zoom }, 72)).toEqual({
      meters,
      width: expect.closeTo(width, 0),
    });
  },
);

describe('clusterPositions', () => {
  const markerSize = { width: 140, height: 34 };
  const south = { lat: 53.807, lng: -1.555 };
  const north = { lat: 53.8075, lng: -1.555 };

  it('merges overlapping markers into the first', () => {
    expect(clusterPositions([north, south], 15, markerSize)).toEqual([[north, south]]);
  });

  it('separates markers that do not overlap', () => {
    expect(clusterPositions([north, south], 17, markerSize)).toEqual([[north], [south]]);
  });
});
