import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: Record<string, unknown> = {};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferenceChanged(state, { payload }: PayloadAction<{ key: string; value: unknown }>) {
      state[payload.key] = payload.value;
    },
  },
});

export const { preferenceChanged } = preferencesSlice.actions;
