import * as ExpoLocation from 'expo-location';
import type { Position } from '../../domain/map/projection';
import type { Location } from '../location';
import { toPermissionStatus } from './toPermissionStatus';

export const POSITION_TIMEOUT_MS = 10_000;

function getCurrentPosition(): Promise<Position | null> {
  return new Promise((resolve) => {
    // getCurrentPositionAsync has no timeout option, and is slow indoors.
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    ExpoLocation.getCurrentPositionAsync({ accuracy: ExpoLocation.Accuracy.Balanced })
      .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const deviceLocation: Location = {
  getPermission: async () => toPermissionStatus(await ExpoLocation.getForegroundPermissionsAsync()),
  requestPermission: async () => {
    const { granted } = await ExpoLocation.requestForegroundPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },
  getCurrentPosition,
};
