import type { Audio } from './audio';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { Images } from './images';
import type { KeepAwake } from './keepAwake';
import type { Localization } from './localization';
import type { Location } from './location';
import type { MapView } from './map';
import type { Network } from './network';
import type { Push } from './push';
import type { ScreenReader } from './screenReader';
import type { Speech } from './speech';
import type { Sqlite } from './sqlite';
import type { KeyValueStorage } from './storage';

/** Everything that touches the device or the outside. An entry point hands these to `createApp`. */
export type Services = {
  audio: Audio;
  billing: Billing;
  clock: Clock;
  files: Files;
  /** Returns a UUIDv7, so ordering by id is ordering by creation. */
  generateId: () => string;
  haptics: Haptics;
  images: Images;
  keepAwake: KeepAwake;
  localization: Localization;
  location: Location;
  MapView: MapView;
  network: Network;
  preferenceStorage: KeyValueStorage;
  push: Push;
  screenReader: ScreenReader;
  secureStorage: KeyValueStorage;
  speech: Speech;
  sqlite: Sqlite;
};
