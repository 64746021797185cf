import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { NO_ENTITLEMENT, type Entitlement } from '../../domain/plus/entitlement';

/** The store's last answer, kept so that a subscription holds offline. */
export const entitlementSlice = createSlice({
  name: 'storeEntitlement',
  initialState: NO_ENTITLEMENT,
  reducers: {
    storeEntitlementReceived: (_, { payload }: PayloadAction<Entitlement>) => payload,
  },
});

export const { storeEntitlementReceived } = entitlementSlice.actions;
