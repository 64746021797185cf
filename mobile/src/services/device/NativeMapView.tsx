import { useQuery } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import MapView, { LocalTile, Marker, type LatLng, type Region } from 'react-native-maps';
import { TileMapView } from '../../components/map/TileMapView';
import { useMapColorScheme } from '../../components/map/useMapColorScheme';
import { fromViewportPoint, MAX_ZOOM, type Camera } from '../../domain/map/camera';
import { getWorldSize, TILE_SIZE, type Position, type Size } from '../../domain/map/projection';
import { BLANK_TILE_KEY, TILE_IMAGE_SIZE } from '../../domain/map/tiles';
import { useTheme } from '../../theme/ThemeProvider';
import { ANIMATION_DURATION_MS } from '../../theme/tokens';
import { MARKER_SIZE, type MapViewProps } from '../map';
import { installMapTiles } from './installMapTiles';

// Google Maps reads `anchor`, and MapKit reads `centerOffset`.
const ANCHOR_PROPS = {
  center: { anchor: { x: 0.5, y: 0.5 }, centerOffset: { x: 0, y: 0 } },
  bottom: { anchor: { x: 0.5, y: 1 }, centerOffset: { x: 0, y: -MARKER_SIZE.height / 2 } },
};

// On iOS a `LocalTile` replaces the base map by itself, and zoom levels count 512-point tiles.
const PLATFORM_PROPS =
  Platform.OS === 'ios'
    ? { maxZoomLevel: MAX_ZOOM - 1 }
    : { maxZoomLevel: MAX_ZOOM, mapType: 'none' as const };

function toLatLng({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

function toPosition({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lng: longitude };
}

function toRegion(camera: Camera, size: Size): Region {
  const north = fromViewportPoint({ x: 0, y: 0 }, camera, size);
  const south = fromViewportPoint({ x: 0, y: size.height }, camera, size);
  return {
    ...toLatLng(camera),
    latitudeDelta: north.lat - south.lat,
    longitudeDelta: (360 * size.width) / getWorldSize(camera.zoom),
  };
}

function toCamera(region: Region, size: Size): Camera {
  const worldSize = (360 * size.width) / region.longitudeDelta;
  return { ...toPosition(region), zoom: Math.log2(worldSize / TILE_SIZE) };
}

function LocalTileMap({
  tileDirectory,
  size,
  camera,
  markers,
  onCameraChange,
  onPress,
}: MapViewProps & { tileDirectory: string }): ReactElement {
  const { isReducedMotion } = useTheme();
  const colorScheme = useMapColorScheme();
  const mapRef = useRef<MapView>(null);
  const nativeCamera = useRef(camera);
  const [initialRegion] = useState(() => toRegion(camera, size));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // Android drops a camera command that arrives before the map is ready.
    if (!isReady || isEqual(camera, nativeCamera.current)) return;
    nativeCamera.current = camera;
    mapRef.current?.animateToRegion(
      toRegion(camera, size),
      isReducedMotion ? 0 : ANIMATION_DURATION_MS,
    );
  }, [camera, isReady, isReducedMotion, size]);

  function reportRegion(region: Region): void {
    // Until it is ready the map shows `initialRegion`, and without a layout its region is empty.
    if (!isReady || region.longitudeDelta <= 0) return;
    nativeCamera.current = toCamera(region, size);
    onCameraChange(nativeCamera.current);
  }

  return (
    <MapView
      {...PLATFORM_PROPS}
      ref={mapRef}
      style={size}
      initialRegion={initialRegion}
      userInterfaceStyle={colorScheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={reportRegion}
      onPress={({ nativeEvent }) => onPress?.(toPosition(nativeEvent.coordinate))}
    >
      {/* A template without placeholders repeats one tile, which covers the world in paper. */}
      <LocalTile
        pathTemplate={`${tileDirectory}/${BLANK_TILE_KEY}.png`}
        tileSize={TILE_IMAGE_SIZE}
      />
      <LocalTile
        pathTemplate={`${tileDirectory}/{z}_{x}_{y}.png`}
        tileSize={TILE_IMAGE_SIZE}
        zIndex={1}
      />
      {markers.map((marker, index) => (
        <Marker
          key={marker.id}
          {...ANCHOR_PROPS[marker.anchor]}
          coordinate={toLatLng(marker.position)}
          zIndex={index}
          accessibilityLabel={marker.spokenLabel}
          stopPropagation
          onPress={marker.onPress}
        >
          {marker.content}
        </Marker>
      ))}
    </MapView>
  );
}

/** react-native-maps over the bundled tiles. Falls back to `TileMapView` if they cannot be copied. */
export function NativeMapView(props: MapViewProps): ReactElement | null {
  const colorScheme = useMapColorScheme();
  const { data: tileDirectory, isError } = useQuery({
    queryKey: ['mapTileDirectory', colorScheme],
    queryFn: () => installMapTiles(colorScheme),
  });

  if (isError) return <TileMapView {...props} />;
  if (tileDirectory === undefined) return null;
  return <LocalTileMap key={tileDirectory} {...props} tileDirectory={tileDirectory} />;
}
