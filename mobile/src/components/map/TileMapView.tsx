import { useEffect, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  fromViewportPoint,
  isInViewport,
  panCamera,
  pinchCamera,
  toViewportPoint,
  type Camera,
} from '../../domain/map/camera';
import { TILE_SIZE, type Size } from '../../domain/map/projection';
import { getTileOrigin } from '../../domain/map/tiles';
import { MARKER_SIZE, type MapMarker, type MapViewProps } from '../../services/map';
import { useTimingConfig } from '../../theme/useTimingConfig';
import { AppPressable } from '../AppPressable';
import { listBundledTiles, type BundledTile } from './listBundledTiles';
import { useMapColorScheme } from './useMapColorScheme';

/** Content is mounted this far outside the viewport, since React renders only after a gesture. */
const OVERSCAN = 400;
/** Neighboring tiles overlap by this many points, which hides seams at fractional offsets. */
const TILE_OVERLAP = 0.5;

type LayerProps = { animatedCamera: SharedValue<Camera>; size: Size };

function TileImage({
  tile,
  animatedCamera,
  size,
}: LayerProps & { tile: BundledTile }): ReactElement {
  const colorScheme = useMapColorScheme();
  const { zoom, sources } = tile;
  const origin = getTileOrigin(tile);
  const animatedStyle = useAnimatedStyle(() => {
    const camera = animatedCamera.get();
    const { x, y } = toViewportPoint(origin, camera, size);
    const scale = 2 ** (camera.zoom - zoom) + TILE_OVERLAP / TILE_SIZE;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <Animated.View aria-hidden style={[styles.tile, animatedStyle]}>
      <Image source={sources[colorScheme]} fadeDuration={0} style={styles.tileImage} />
    </Animated.View>
  );
}

function PositionedMarker({
  marker,
  animatedCamera,
  size,
}: LayerProps & { marker: MapMarker }): ReactElement {
  const { position, anchor, content, spokenLabel, onPress } = marker;
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = toViewportPoint(position, animatedCamera.get(), size);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <Animated.View pointerEvents="box-none" style={[styles.marker, styles[anchor], animatedStyle]}>
      {onPress ? (
        <AppPressable label={spokenLabel} haptic="selection" onPress={onPress}>
          {content}
        </AppPressable>
      ) : (
        <View accessible role="img" aria-label={spokenLabel}>
          {content}
        </View>
      )}
    </Animated.View>
  );
}

/** The map without a native map SDK. Gestures move the camera on the UI thread. */
export function TileMapView({
  size,
  camera,
  markers,
  onCameraChange,
  onPress,
}: MapViewProps): ReactElement {
  const timingConfig = useTimingConfig();
  const { lat, lng, zoom } = camera;
  const animatedCamera = useSharedValue({ lat, lng, zoom });
  const mountedSize = { width: size.width + 2 * OVERSCAN, height: size.height + 2 * OVERSCAN };

  useEffect(() => {
    animatedCamera.set(withTiming({ lat, lng, zoom }, timingConfig));
  }, [animatedCamera, lat, lng, timingConfig, zoom]);

  const panGesture = Gesture.Pan()
    .withTestId('mapPan')
    .minDistance(4)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      animatedCamera.set(panCamera(animatedCamera.get(), { x: changeX, y: changeY })),
    )
    .onEnd(() => scheduleOnRN(onCameraChange, animatedCamera.get()));
  const pinchGesture = Gesture.Pinch()
    .withTestId('mapPinch')
    .onChange(({ scaleChange, focalX, focalY }) =>
      animatedCamera.set(
        pinchCamera(animatedCamera.get(), scaleChange, { x: focalX, y: focalY }, size),
      ),
    )
    .onEnd(() => scheduleOnRN(onCameraChange, animatedCamera.get()));
  const tapGesture = Gesture.Tap()
    .withTestId('mapTap')
    .enabled(onPress !== undefined)
    .runOnJS(true)
    .onEnd((point) => onPress?.(fromViewportPoint(point, animatedCamera.get(), size)));

  return (
    <GestureDetector
      gesture={Gesture.Race(Gesture.Simultaneous(panGesture, pinchGesture), tapGesture)}
    >
      <View collapsable={false} style={size}>
        {listBundledTiles(camera, mountedSize).map((tile) => (
          <TileImage key={tile.key} tile={tile} animatedCamera={animatedCamera} size={size} />
        ))}
        {markers
          .filter(({ position }) => isInViewport(position, camera, mountedSize))
          .map((marker) => (
            <PositionedMarker
              key={marker.id}
              marker={marker}
              animatedCamera={animatedCamera}
              size={size}
            />
          ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
  tileImage: { width: TILE_SIZE, height: TILE_SIZE },
  marker: {
    ...MARKER_SIZE,
    position: 'absolute',
    left: -MARKER_SIZE.width / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  center: { top: -MARKER_SIZE.height / 2 },
  bottom: { top: -MARKER_SIZE.height },
});
