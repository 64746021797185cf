import Constants from 'expo-constants';
import { Storage } from 'expo-sqlite/kv-store';
import { DevSettings, Linking } from 'react-native';
import { createDeviceServices } from '../../../mobile/src/services/device/createDeviceServices';
import type { DevEnvironment } from '../devEnvironment';
import { createPersistedSettingsStore } from '../devSettings';
import { createFakeBilling } from '../fakes/billing';
import { createOffsetClock } from '../offsetClock';
import { resolveApiUrl } from '../resolveApiUrl';
import { createOffsetPush } from './offsetPush';

function subscribeToPanelRequests(listener: () => void): () => void {
  DevSettings.addMenuItem('Dogear dev panel', listener);
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (new URL(url).searchParams.has('devPanel')) listener();
  });
  return () => subscription.remove();
}

export function createEnvironment(): DevEnvironment {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  const deviceServices = createDeviceServices(resolveApiUrl(hostname));
  const settingsStore = createPersistedSettingsStore({
    getItem: (key) => Storage.getItemSync(key),
    setItem: (key, value) => Storage.setItemSync(key, value),
  });
  const clock = createOffsetClock(settingsStore);

  return {
    services: {
      ...deviceServices,
      billing: createFakeBilling(settingsStore, clock, deviceServices.preferenceStorage),
      clock,
      push: createOffsetPush(deviceServices.push, settingsStore),
    },
    settingsStore,
    subscribeToPanelRequests,
  };
}
