import type { Position } from '../../../mobile/src/domain/map/projection';
import type { Location } from '../../../mobile/src/services/location';
import type { DevSettingsStore, PermissionState } from '../devSettings';
import { createFakePermission } from './permission';

export type FakeLocation = Location & {
  setPermission(state: PermissionState): void;
  /** null simulates a timeout. */
  setPosition(position: Position | null): void;
};

const SAMPLE_CAMPUS_POSITION: Position = { lat: 53.8072, lng: -1.5541 };

export function createFakeLocation(store: DevSettingsStore): FakeLocation {
  const permission = createFakePermission(store, 'location');
  let currentPosition: Position | null = SAMPLE_CAMPUS_POSITION;
  return {
    ...permission,
    getCurrentPosition: async () =>
      (await permission.getPermission()) === 'granted' ? currentPosition : null,
    setPosition: (position) => {
      currentPosition = position;
    },
  };
}
