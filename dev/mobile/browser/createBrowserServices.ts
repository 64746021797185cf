import { TileMapView } from '../../../mobile/src/components/map/TileMapView';
import { createIdGenerator } from '../../../mobile/src/services/device/idGenerator';
import { deviceLocalization } from '../../../mobile/src/services/device/localization';
import { createDeviceNetwork } from '../../../mobile/src/services/device/network';
import { devicePreferenceStorage } from '../../../mobile/src/services/device/preferenceStorage';
import { deviceSqlite } from '../../../mobile/src/services/device/sqlite';
import type { Services } from '../../../mobile/src/services/services';
import type { DevSettingsStore } from '../devSettings';
import { createFakeAudio } from '../fakes/audio';
import { createFakeBilling } from '../fakes/billing';
import { createFakeHaptics } from '../fakes/haptics';
import { createFakeKeepAwake } from '../fakes/keepAwake';
import { createFakeLocation } from '../fakes/location';
import { createFakePush } from '../fakes/push';
import { createFakeScreenReader } from '../fakes/screenReader';
import { createFakeSpeech } from '../fakes/speech';
import { createOffsetClock } from '../offsetClock';
import { createBrowserFiles } from './files';
import { createBrowserImages } from './images';
import { browserSecureStorage } from './secureStorage';

export function createBrowserServices(apiUrl: string, store: DevSettingsStore): Services {
  const clock = createOffsetClock(store);
  const generateId = createIdGenerator();
  return {
    audio: createFakeAudio(),
    billing: createFakeBilling(store, clock, devicePreferenceStorage),
    clock,
    files: createBrowserFiles(),
    generateId,
    haptics: createFakeHaptics(),
    images: createBrowserImages(generateId),
    keepAwake: createFakeKeepAwake(),
    localization: deviceLocalization,
    location: createFakeLocation(store),
    MapView: TileMapView,
    network: createDeviceNetwork(apiUrl),
    preferenceStorage: devicePreferenceStorage,
    push: createFakePush(store, clock),
    screenReader: createFakeScreenReader(),
    secureStorage: browserSecureStorage,
    speech: createFakeSpeech(),
    sqlite: deviceSqlite,
  };
}
