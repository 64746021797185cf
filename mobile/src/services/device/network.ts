import { addNetworkStateListener } from 'expo-network';
import type { Network } from '../network';

export function createDeviceNetwork(apiUrl: string): Network {
  return {
    apiUrl,
    fetch: (request) => fetch(request),
    subscribeToReconnect: (listener) => {
      const subscription = addNetworkStateListener(({ isConnected }) => {
        if (isConnected) listener();
      });
      return () => subscription.remove();
    },
  };
}
