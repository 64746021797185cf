import type { Services } from '../services';
import { createDeviceAudio } from './audio';
import { unavailableBilling } from './billing';
import { createDeviceClock } from './clock';
import { deviceFiles } from './files';
import { deviceHaptics } from './haptics';
import { createIdGenerator } from './idGenerator';
import { createDeviceImages } from './images';
import { deviceKeepAwake } from './keepAwake';
import { deviceLocalization } from './localization';
import { deviceLocation } from './location';
import { createDeviceNetwork } from './network';
import { devicePreferenceStorage } from './preferenceStorage';
import { createDevicePush } from './push';
import { deviceScreenReader } from './screenReader';
import { deviceSecureStorage } from './secureStorage';
import { selectMapView } from './selectMapView';
import { createDeviceSpeech } from './speech';
import { deviceSqlite } from './sqlite';

export function createDeviceServices(apiUrl: string): Services {
  const generateId = createIdGenerator();
  return {
    audio: createDeviceAudio(),
    billing: unavailableBilling,
    clock: createDeviceClock(),
    files: deviceFiles,
    generateId,
    haptics: deviceHaptics,
    images: createDeviceImages(generateId),
    keepAwake: deviceKeepAwake,
    localization: deviceLocalization,
    location: deviceLocation,
    MapView: selectMapView(process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY),
    network: createDeviceNetwork(apiUrl),
    preferenceStorage: devicePreferenceStorage,
    push: createDevicePush(),
    screenReader: deviceScreenReader,
    secureStorage: deviceSecureStorage,
    speech: createDeviceSpeech(),
    sqlite: deviceSqlite,
  };
}
