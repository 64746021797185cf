import { NO_ENTITLEMENT } from '../../domain/plus/entitlement';
import type { Billing } from '../billing';

/** The app has no store binding, so it offers no plan and grants no purchase. */
export const unavailableBilling: Billing = {
  getPlans: async () => [],
  purchase: async () => ({ status: 'refused' }),
  restore: async () => NO_ENTITLEMENT,
  entitlement: async () => NO_ENTITLEMENT,
};
