import { Platform } from 'react-native';
import { TileMapView } from '../../components/map/TileMapView';
import type { MapView } from '../map';
import { NativeMapView } from './NativeMapView';

/** Without a Google key, react-native-maps crashes on Android, even with no base map. */
export function selectMapView(androidMapsKey: string | undefined): MapView {
  return Platform.OS === 'android' && !androidMapsKey ? TileMapView : NativeMapView;
}
