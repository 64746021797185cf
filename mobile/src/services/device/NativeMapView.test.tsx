import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { Directory, File } from 'expo-file-system';
import { Platform, Text } from 'react-native';
import MapView, { LocalTile, Marker } from 'react-native-maps';
import { TILE_CONTENT_HASH, TILE_LOADERS } from '../../../assets/map/tiles.generated';
import { TileMapView } from '../../components/map/TileMapView';
import { createQueryClient } from '../../features/data/createQueryClient';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { NativeMapView } from './NativeMapView';
import { selectMapView } from './selectMapView';

const mockAnimateToRegion = jest.fn();

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn(), fromURI: jest.fn() } }));
jest.mock('expo-file-system', () => ({
  Directory: jest.fn(),
  File: jest.fn(),
  Paths: { cache: 'file:///App%20Data' },
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: class extends jest.requireActual('react').Component {
    animateToRegion = mockAnimateToRegion;
    render = () => this.props.children;
  },
  LocalTile: 'LocalTile',
  Marker: 'Marker',
}));

const TILE_DIRECTORY = `/App Data/mapTiles/${TILE_CONTENT_HASH}`;
const camera = { lat: 53.807, lng: -1.555, zoom: 16 };
const sourcesByDestination = new Map();

function buildAsset(localUri) {
  return { downloadAsync: async () => ({ uri: localUri, localUri }) };
}

beforeEach(() => {
  sourcesByDestination.clear();
  mockAnimateToRegion.mockClear();
  Asset.fromModule.mockReturnValue(buildAsset('file:///bundle/tile.png'));
  Directory.mockImplementation((...segments) => ({ uri: `${segments.join('/')}/`, create() {} }));
  File.mockImplementation((parent, name) => {
    const uri = name ? parent.uri + name : parent;
    return {
      uri,
      exists: sourcesByDestination.has(uri),
      copy: async (destination) => sourcesByDestination.set(destination.uri, uri),
    };
  });
});

async function renderMap(initialProps = {}) {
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

function getMap() {
  return screen.UNSAFE_getByType(MapView);
}

function listPathTemplates() {
  return screen.UNSAFE_getAllByType(LocalTile).map(({ props }) => props.pathTemplate);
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
  it('layers the pack over blank paper, by plain paths', async () => {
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

    expect(listPathTemplates()).toContain(`${TILE_DIRECTORY}/dark/{z}_{x}_{y}.png`);
  });

  it('copies every bundled tile', async () => {
    await renderMap();

    expect(sourcesByDestination.size).toBe(Object.keys(TILE_LOADERS).length);
  });

  it('copies nothing on the next launch', async () => {
    await renderMap();
    Asset.fromModule.mockClear();

    await renderMap();

    expect(Asset.fromModule).not.toHaveBeenCalled();
  });

  it('extracts an Android drawable resource before it copies the tile', async () => {
    Asset.fromModule.mockReturnValue(buildAsset('assets_map_tile'));
    Asset.fromURI.mockImplementation((uri) => buildAsset(`file:///cache/${uri}`));

    await renderMap();

    expect([...sourcesByDestination.values()]).toContain('file:///cache/assets_map_tile');
  });

  it('falls back to the tile view when a tile cannot be copied', async () => {
    Asset.fromModule.mockReturnValue({ downloadAsync: () => Promise.reject(new Error('ENOSPC')) });

    await renderMap();

    expect(screen.UNSAFE_queryByType(TileMapView)).not.toBeNull();
  });
});

describe('camera', () => {
  const region = { latitude: 50, longitude: 8, latitudeDelta: 1, longitudeDelta: 360 / 2 ** 14 };

  it('reports a region as a camera', async () => {
    const { onCameraChange } = await renderMap();

    fireEvent(getMap(), 'regionChangeComplete', region);

    expect(onCameraChange).toHaveBeenCalledWith({ lat: 50, lng: 8, zoom: 14 });
  });

  it('animates to a new camera', async () => {
    const { updateMap } = await renderMap();

    await updateMap({ camera: { lat: 50, lng: 8, zoom: 14 } });

    expect(mockAnimateToRegion).toHaveBeenCalledWith(
      { ...region, latitudeDelta: expect.closeTo(0.022, 3) },
      200,
    );
  });

  it('does not animate to the camera that it reported', async () => {
    const { updateMap } = await renderMap();
    fireEvent(getMap(), 'regionChangeComplete', region);

    await updateMap({ camera: { lat: 50, lng: 8, zoom: 14 } });

    expect(mockAnimateToRegion).not.toHaveBeenCalled();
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

  expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
    coordinate: { latitude: 50, longitude: 8 },
    anchor: { x: 0.5, y: 1 },
    centerOffset: { x: 0, y: -22 },
  });
});
