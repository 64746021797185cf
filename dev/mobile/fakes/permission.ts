import type { PermissionAnswer, PermissionStatus } from '../../../mobile/src/services/permission';
import type { DevSettingsStore, PermissionState } from '../devSettings';

export type FakePermission = {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionAnswer>;
  setPermission(state: PermissionState): void;
};

export function createFakePermission(
  store: DevSettingsStore,
  name: 'notifications' | 'location',
): FakePermission {
  function setPermission(state: PermissionState): void {
    store.updateSettings({ [name]: state });
  }

  return {
    getPermission: async () => {
      const state = store.getSettings()[name];
      return state === 'granted' || state === 'denied' ? state : 'undetermined';
    },
    requestPermission: async () => {
      const state = store.getSettings()[name];
      const answer = state === 'granted' || state === 'grantOnRequest' ? 'granted' : 'denied';
      if (answer !== state) setPermission(answer);
      return answer;
    },
    setPermission,
  };
}
