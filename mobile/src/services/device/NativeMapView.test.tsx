import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { requireNativeModule } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import { Image, NativeModules, Platform, Text } from 'react-native';
import { TILE_CONTENT_HASH, TILE_LOADERS } from '../../../assets/map/tiles.generated';
import { TileMapView } from '../../components/map/TileMapView';
import { createQueryClient } from '../../features/data/createQueryClient';
import { ThemeProvider } from '../../theme/ThemeProvider';

const mockDispatchCommand = jest.fn();

// A command reaches a native view through the renderer.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  dispatchCommand: (_view, name, parameters) => mockDispatchCommand(name, ...parameters),
}));

// react-native-maps reads its native module on import.
NativeModules.RNMapsAirModule = {};
const { NativeMapView } = jest.requireActual('./NativeMapView');
const { selectMapView } = jest.requireActual('./selectMapView');

const { downloadAsync } = requireNativeModule('ExpoAsset');
const nativeFileSystem = requireNativeModule('FileSystem');
nativeFileSystem.cacheDirectory = 'file:///App%20Data/';

// In an Android release, the URI of an image is the name of a drawable resource.
const ASSET_URI = Platform.select({ android: 'assets_map_tile', ios: 'file:///bundle/tile.png' });
const TILE_DIRECTORY = `/App Data/mapTiles/${TILE_CONTENT_HASH}`;
const camera = { lat: 53.807, lng: -1.555, zoom: 16 };

Image.resolveAssetSource.setCustomSourceTransformer(() => ({ uri: ASSET_URI }));

beforeEach(() => {
  mockDispatchCommand.mockClear();
  nativeFileSystem.__resetMockFileSystem();
  const assetFile = new File(Paths.bundle, 'tile.png');
  assetFile.create();
  downloadAsync.mockReset().mockResolvedValue(assetFile.uri);
});

async function renderLoadingMap(initialProps = {}) {
  const queryClient = createQueryClient();
  const onCameraChange = jest.fn();
  const defaultProps = { size: { width: 256, height: 400 }, camera, markers: [], onCameraChange };

  function TestMap({ colorScheme = 'light', ...props }) {
    return (
      <QueryClientProvider client={queryClient}>
        <ThemeProvider themeName="paper" colorScheme={colorScheme}>
          <NativeMapView {...defaultProps} {...props} />
        </ThemeProvider>
      </QueryClientProvider>
    );
  }

  async function updateMap(props) {
    screen.rerender(<TestMap {...props} />);
    await act(() => jest.advanceTimersByTimeAsync(1));
  }

  render(<TestMap {...initialProps} />);
  await act(() => jest.advanceTimersByTimeAsync(1));
  return { updateMap, onCameraChange };
}

async function renderMap(initialProps = {}) {
  const map = await renderLoadingMap(initialProps);
  fireEvent(getMap(), 'mapReady');
  return map;
}

function getMap() {
  return screen.UNSAFE_getByType('RNMapsMapView');
}

function listAnimations() {
  return mockDispatchCommand.mock.calls
    .filter(([name]) => name === 'animateToRegion')
    .map(([, regionJson, durationMs]) => ({ region: JSON.parse(regionJson), durationMs }));
}

function listPathTemplates() {
  return screen.UNSAFE_getAllByType('AIRMapLocalTile').map(({ props }) => props.pathTemplate);
}

describe('selectMapView', () => {
  it('selects the native map with a Google key', () => {
    expect(selectMapView('key')).toBe(NativeMapView);
  });

  it('selects the tile view without a key on Android only', () => {
    expect(selectMapView('')).toBe(Platform.select({ ios: NativeMapView, android: TileMapView }));
  });
});

describe('tiles', () => {
  it('layers the pack over the blank tile, by paths without a scheme', async () => {
    await renderMap();

    expect(listPathTemplates()).toEqual([
      `${TILE_DIRECTORY}/light/blank.png`,
      `${TILE_DIRECTORY}/light/{z}_{x}_{y}.png`,
    ]);
  });

  it('turns the hosted base map off on Android', async () => {
    await renderMap();

    expect(getMap().props.mapType).toBe(Platform.select({ android: 'none' }));
  });

  it('switches to the dark tiles with the color scheme', async () => {
    const { updateMap } = await renderMap();

    await updateMap({ colorScheme: 'dark' });
    fireEvent(getMap(), 'mapReady');

    expect(listPathTemplates()).toContain(`${TILE_DIRECTORY}/dark/{z}_{x}_{y}.png`);
  });

  it('copies every bundled tile', async () => {
    await renderMap();

    expect(new Directory(Paths.cache, 'mapTiles', TILE_CONTENT_HASH, 'light').list()).toHaveLength(
      Object.keys(TILE_LOADERS).length,
    );
  });

  it('copies nothing on the next launch', async () => {
    await renderMap();
    const copyFile = jest.spyOn(nativeFileSystem.FileSystemFile.prototype, 'copy');

    await renderMap();

    expect(copyFile).not.toHaveBeenCalled();
  });

  it('falls back to the tile view when a tile cannot be copied', async () => {
    jest
      .spyOn(nativeFileSystem.FileSystemFile.prototype, 'copy')
      .mockRejectedValueOnce(new Error('ENOSPC'));

    await renderLoadingMap();

    expect(screen.UNSAFE_queryByType(TileMapView)).not.toBeNull();
  });
});

describe('camera', () => {
  const region = { latitude: 50, longitude: 8, latitudeDelta: 1, longitudeDelta: 360 / 2 ** 14 };

  it('reports a region as a camera', async () => {
    const { onCameraChange } = await renderMap();

    fireEvent(getMap(), 'regionChangeComplete', { nativeEvent: { region } });

    expect(onCameraChange).toHaveBeenCalledWith({ lat: 50, lng: 8, zoom: 14 });
  });

  it('animates to a new camera', async () => {
    const { updateMap } = await renderMap();

    await updateMap({ camera: { lat: 50, lng: 8, zoom: 14 } });

    expect(listAnimations()).toEqual([
      { region: { ...region, latitudeDelta: expect.closeTo(0.022, 3) }, durationMs: 200 },
    ]);
  });

  it('animates to a camera that changed during loading once the map is ready', async () => {
    const { updateMap } = await renderLoadingMap();
    await updateMap({ camera: { lat: 50, lng: 8, zoom: 14 } });
    mockDispatchCommand.mockClear();

    fireEvent(getMap(), 'mapReady');

    expect(listAnimations()).toMatchObject([{ region: { latitude: 50, longitude: 8 } }]);
  });

  it('ignores a region that is reported before the map is ready', async () => {
    const { onCameraChange } = await renderLoadingMap();

    fireEvent(getMap(), 'regionChangeComplete', { nativeEvent: { region } });

    expect(onCameraChange).not.toHaveBeenCalled();
  });

  it('does not animate to the camera that it reported', async () => {
    const { updateMap } = await renderMap();
    fireEvent(getMap(), 'regionChangeComplete', { nativeEvent: { region } });

    await updateMap({ camera: { lat: 50, lng: 8, zoom: 14 } });

    expect(listAnimations()).toEqual([]);
  });
});

it('reports the position of a tap', async () => {
  const onPress = jest.fn();
  await renderMap({ onPress });

  fireEvent.press(getMap(), { nativeEvent: { coordinate: { latitude: 50, longitude: 8 } } });

  expect(onPress).toHaveBeenCalledWith({ lat: 50, lng: 8 });
});

it('puts the tip of a marker on its position', async () => {
  const marker = { id: 'room', position: { lat: 50, lng: 8 }, anchor: 'bottom', content: <Text /> };

  await renderMap({ markers: [marker] });

  expect(screen.UNSAFE_getByType('RNMapsMarker').props).toMatchObject({
    coordinate: { latitude: 50, longitude: 8 },
    anchor: { x: 0.5, y: 1 },
    centerOffset: { x: 0, y: -22 },
  });
});
