import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { App } from './App';
import { fontAssets } from './config/fonts';
import { createQueryClient } from './features/data/createQueryClient';
import type { Services } from './services/services';
import { ServicesContext } from './services/ServicesContext';
import { createStore, type AppStore } from './store/createStore';

/** Returns the root component. `services` is everything that touches the device or the outside. */
export function createApp(services: Services): ComponentType {
  void preventAutoHideAsync();
  const storePromise = createStore(services.preferenceStorage);
  const queryClient = createQueryClient();

  return function Root(): ReactElement | null {
    const [areFontsLoaded, fontError] = useFonts(fontAssets);
    const [store, setStore] = useState<AppStore | null>(null);

    useEffect(() => void storePromise.then(setStore), []);

    if (!store || !(areFontsLoaded || fontError)) return null;
    return (
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <QueryClientProvider client={queryClient}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <App />
              </KeyboardProvider>
            </SafeAreaProvider>
          </QueryClientProvider>
        </StoreProvider>
      </ServicesContext>
    );
  };
}
