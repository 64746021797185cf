import * as ExpoLocation from 'expo-location';
import type { Position } from '../../domain/map/projection';
import type { Location } from '../location';
import { toPermissionStatus } from './toPermissionStatus';

export const POSITION_TIMEOUT_MS = 10_000;

const POSITION_OPTIONS: ExpoLocation.LocationOptions = {
  accuracy: ExpoLocation.Accuracy.Balanced,
  // With location services off, Android would show a dialog on every read. Closing it returns the
  // app to the foreground, which starts the next read.
  mayShowUserSettingsDialog: false,
};

function getCurrentPosition(): Promise<Position | null> {
  return new Promise((resolve) => {
    // getCurrentPositionAsync has no timeout option, and is slow indoors.
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    ExpoLocation.getCurrentPositionAsync(POSITION_OPTIONS)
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
