import { configureStore, type EnhancedStore } from '@reduxjs/toolkit';
import merge from 'lodash/merge';
import type { KeyValueStorage } from '../services/storage';
import { rootReducer, type RootState } from './rootReducer';

const STATE_STORAGE_KEY = 'dogear.state';

export type AppStore = EnhancedStore<RootState>;

/** Restores the persisted state over the initial state, and persists every later change. */
export async function createStore(storage: KeyValueStorage): Promise<AppStore> {
  const persistedState = JSON.parse((await storage.getItem(STATE_STORAGE_KEY)) ?? '{}');
  const initialState = rootReducer(undefined, { type: 'store/created' });
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: merge({}, initialState, persistedState) as RootState,
  });

  let savedState = store.getState();
  store.subscribe(() => {
    if (store.getState() === savedState) return;
    savedState = store.getState();
    void storage.setItem(STATE_STORAGE_KEY, JSON.stringify(savedState));
  });
  return store;
}
