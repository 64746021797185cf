import { requireNativeModule } from 'expo';
import { NativeModules } from 'react-native';
import { TOKEN_STORAGE_KEY } from '../../api/token';
import { deviceSecureStorage } from './secureStorage';

const valuesByKey = new Map();

Object.assign(requireNativeModule('ExpoSecureStore'), {
  getValueWithKeyAsync: async (key) => valuesByKey.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => valuesByKey.set(key, value),
  deleteValueWithKeyAsync: async (key) => valuesByKey.delete(key),
});

// AsyncStorage reads its native module on import.
NativeModules.RNCAsyncStorage = {
  multiGet: ([key], callback) => callback(null, [[key, valuesByKey.get(key) ?? null]]),
  multiSet([[key, value]], callback) {
    valuesByKey.set(key, value);
    callback();
  },
  multiRemove([key], callback) {
    valuesByKey.delete(key);
    callback();
  },
};
const { devicePreferenceStorage } = jest.requireActual('./preferenceStorage');

beforeEach(() => valuesByKey.clear());

describe.each([
  ['deviceSecureStorage', deviceSecureStorage, TOKEN_STORAGE_KEY],
  ['devicePreferenceStorage', devicePreferenceStorage, 'preferences'],
])('%s', (_name, storage, key) => {
  it('returns a stored value', async () => {
    await storage.setItem(key, 'value');

    expect(await storage.getItem(key)).toBe('value');
  });

  it('returns null for a removed key', async () => {
    await storage.setItem(key, 'value');

    await storage.removeItem(key);

    expect(await storage.getItem(key)).toBeNull();
  });
});
