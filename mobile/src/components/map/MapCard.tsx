import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { DEFAULT_CENTER } from '../../../assets/map/tiles.generated';
import { fitCamera, MAX_ZOOM, MIN_ZOOM, zoomCamera, type Camera } from '../../domain/map/camera';
import type { Position, Size } from '../../domain/map/projection';
import type { MapViewProps } from '../../services/map';
import { useServices } from '../../services/ServicesContext';
import { Card } from '../Card';
import { MapControlGroup, type MapControl } from './MapControlGroup';
import { MapFooter } from './MapFooter';
import { mapPalettes } from './mapPalettes';
import { useMapColorScheme } from './useMapColorScheme';

export type MapHandle = { showPositions: (positions: Position[]) => void };

type MapCardProps = Pick<MapViewProps, 'onPress'> & {
  ref?: Ref<MapHandle>;
  /** Kept in view until the camera is moved. Without any, the map shows a bundled campus. */
  initialPositions: Position[];
  buildMarkers: (zoom: number) => MapViewProps['markers'];
  controls?: MapControl[];
};

/** The platform's map view with zoom buttons, a scale bar and the credit. It fills its parent. */
export function MapCard({
  ref,
  initialPositions,
  buildMarkers,
  controls = [],
  onPress,
}: MapCardProps): ReactElement {
  const { t } = useTranslation('rooms');
  const { MapView } = useServices();
  const { ground } = mapPalettes[useMapColorScheme()];
  const [size, setSize] = useState<Size>();
  const [movedCamera, setMovedCamera] = useState<Camera>();
  const fittedPositions = initialPositions.length > 0 ? initialPositions : [DEFAULT_CENTER];
  const camera = size && (movedCamera ?? fitCamera(fittedPositions, size));

  useImperativeHandle(ref, () => ({
    showPositions: (positions) => setMovedCamera(size && fitCamera(positions, size)),
  }));

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden screen reports an empty layout.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  function handlePress({ lat, lng }: Position): void {
    setMovedCamera(camera);
    onPress?.({ lat, lng });
  }

  /** The alternative to a tap for a screen reader. */
  function buildCenterControl(center: Position): MapControl {
    return { icon: MapPinPlus, label: t('map.selectCenter'), onPress: () => handlePress(center) };
  }

  function buildZoomControls(currentCamera: Camera): MapControl[] {
    return [
      {
        icon: Plus,
        label: t('map.zoomIn'),
        isDisabled: currentCamera.zoom >= MAX_ZOOM,
        onPress: () => setMovedCamera(zoomCamera(currentCamera, 1)),
      },
      {
        icon: Minus,
        label: t('map.zoomOut'),
        isDisabled: currentCamera.zoom <= MIN_ZOOM,
        onPress: () => setMovedCamera(zoomCamera(currentCamera, -1)),
      },
    ];
  }

  return (
    <Card style={styles.card}>
      <View
        testID="mapViewport"
        onLayout={handleLayout}
        style={[styles.viewport, { backgroundColor: ground }]}
      >
        {camera && (
          <View style={StyleSheet.absoluteFill}>
            <MapView
              size={size}
              camera={camera}
              markers={buildMarkers(camera.zoom)}
              onCameraChange={setMovedCamera}
              onPress={onPress && handlePress}
            />
            <MapControlGroup
              edge="top"
              controls={onPress ? [...controls, buildCenterControl(camera)] : controls}
            />
            <MapControlGroup edge="bottom" controls={buildZoomControls(camera)} />
          </View>
        )}
      </View>
      {camera && <MapFooter camera={camera} size={size} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0, padding: 0, overflow: 'hidden' },
  viewport: { flex: 1, overflow: 'hidden' },
});
