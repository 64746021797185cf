import type { KeyValueStorage } from '../../../mobile/src/services/storage';

const KEY_PREFIX = 'dev.secure.';

export const browserSecureStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
