import { TileMapView } from '../../../mobile/src/components/map/TileMapView';
import type { MapView } from '../../../mobile/src/services/map';
import type { KeyValueStorage } from '../../../mobile/src/services/storage';
import { createSettingsStore } from '../devSettings';
import { createFakeAudio, type FakeAudio } from './audio';
import { createFakeBilling, type FakeBilling } from './billing';
import { createFakeClock, type FakeClock } from './clock';
import { createFakeFiles, type FakeFiles } from './files';
import { generateFakeId } from './generateId';
import { createFakeHaptics, type FakeHaptics } from './haptics';
import { createFakeImages, type FakeImages } from './images';
import { createFakeKeepAwake, type FakeKeepAwake } from './keepAwake';
import { createFakeLocalization, type FakeLocalization } from './localization';
import { createFakeLocation, type FakeLocation } from './location';
import { createFakeNetwork, type FakeNetwork } from './network';
import { createFakePush, type FakePush } from './push';
import { createFakeScreenReader, type FakeScreenReader } from './screenReader';
import { createFakeSpeech, type FakeSpeech } from './speech';
import { createFakeStorage } from './storage';

/** Every service except `sqlite`, for which tests pass a real engine. */
export type FakeServices = {
  audio: FakeAudio;
  billing: FakeBilling;
  clock: FakeClock;
  files: FakeFiles;
  generateId: () => string;
  haptics: FakeHaptics;
  images: FakeImages;
  keepAwake: FakeKeepAwake;
  localization: FakeLocalization;
  location: FakeLocation;
  MapView: MapView;
  network: FakeNetwork;
  preferenceStorage: KeyValueStorage;
  push: FakePush;
  screenReader: FakeScreenReader;
  secureStorage: KeyValueStorage;
  speech: FakeSpeech;
};

export function createFakeServices({ now }: { now: Date }): FakeServices {
  const store = createSettingsStore();
  const clock = createFakeClock(now);
  return {
    audio: createFakeAudio(),
    billing: createFakeBilling(store, clock, createFakeStorage()),
    clock,
    files: createFakeFiles(),
    generateId: generateFakeId,
    haptics: createFakeHaptics(),
    images: createFakeImages(),
    keepAwake: createFakeKeepAwake(),
    localization: createFakeLocalization(),
    location: createFakeLocation(store),
    MapView: TileMapView,
    network: createFakeNetwork(),
    preferenceStorage: createFakeStorage(),
    push: createFakePush(store, clock),
    screenReader: createFakeScreenReader(),
    secureStorage: createFakeStorage(),
    speech: createFakeSpeech(),
  };
}
