import { createEmitter } from './createEmitter';

export const BILLING_OUTCOMES = ['grant', 'cancel', 'slow', 'refuse', 'noPlans'] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

/** The `OnRequest` states read as `undetermined` until the app requests the permission. */
export const PERMISSION_STATES = ['grantOnRequest', 'denyOnRequest', 'granted', 'denied'] as const;
export type PermissionState = (typeof PERMISSION_STATES)[number];

export type DevSettings = {
  clockOffsetMs: number;
  billing: BillingOutcome;
  notifications: PermissionState;
  location: PermissionState;
};

export type DevSettingsStore = {
  getSettings(): DevSettings;
  updateSettings(changes: Partial<DevSettings>): void;
  subscribe(listener: () => void): () => void;
};

const STORAGE_KEY = 'dev.settings';

const DEFAULT_SETTINGS: DevSettings = {
  clockOffsetMs: 0,
  billing: 'grant',
  notifications: 'grantOnRequest',
  location: 'grantOnRequest',
};

export function createSettingsStore(): DevSettingsStore {
  const { emit, subscribe } = createEmitter();
  let settings = DEFAULT_SETTINGS;
  return {
    getSettings: () => settings,
    updateSettings: (changes) => {
      settings = { ...settings, ...changes };
      emit();
    },
    subscribe,
  };
}

/** `storage` is synchronous because the clock offset is needed before the first render. */
export function createPersistedSettingsStore(
  storage: Pick<Storage, 'getItem' | 'setItem'>,
): DevSettingsStore {
  const store = createSettingsStore();
  store.updateSettings(JSON.parse(storage.getItem(STORAGE_KEY) ?? '{}'));
  store.subscribe(() => storage.setItem(STORAGE_KEY, JSON.stringify(store.getSettings())));
  return store;
}
