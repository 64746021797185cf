import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage } from '../storage';

// Accessible to a sync that ends after the screen locks, and never restored onto another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A key may contain letters, digits, `.`, `-` and `_`. A value holds about 2 KB. */
export const deviceSecureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
