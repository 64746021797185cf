import { combineSlices, type Reducer } from '@reduxjs/toolkit';
import { authSlice, signedOut } from '../features/auth/authSlice';
import { timerSlice } from '../features/focus/timerSlice';
import { entitlementSlice } from '../features/plus/entitlementSlice';
import { preferencesSlice } from '../features/preferences/preferencesSlice';

const combinedReducer = combineSlices(authSlice, entitlementSlice, preferencesSlice, timerSlice);

export type RootState = ReturnType<typeof combinedReducer>;

/** Signing out resets every slice to its initial state. */
export const rootReducer: Reducer<RootState> = (state, action) =>
  combinedReducer(signedOut.match(action) ? undefined : state, action);
