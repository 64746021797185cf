import { addMonths } from 'date-fns/addMonths';
import { NO_ENTITLEMENT, type Entitlement } from '../../../mobile/src/domain/plus/entitlement';
import {
  type Billing,
  type Plan,
  type PlanId,
  type PurchaseResult,
} from '../../../mobile/src/services/billing';
import type { Clock } from '../../../mobile/src/services/clock';
import type { KeyValueStorage } from '../../../mobile/src/services/storage';
import type { BillingOutcome, DevSettingsStore } from '../devSettings';

export type FakeBilling = Billing & {
  /** `slow` grants after `SLOW_PURCHASE_DELAY_MS`. */
  setOutcome(outcome: BillingOutcome): void;
};

export const SLOW_PURCHASE_DELAY_MS = 4000;

const STORAGE_KEY = 'dev.subscriptionExpiresAt';
const PLAN_MONTH_COUNTS: Record<PlanId, number> = { monthly: 1, yearly: 12 };
const PLANS: Plan[] = [
  { id: 'monthly', priceCents: 299, currency: 'EUR' },
  { id: 'yearly', priceCents: 2399, currency: 'EUR' },
];

export function createFakeBilling(
  store: DevSettingsStore,
  clock: Clock,
  storage: KeyValueStorage,
): FakeBilling {
  async function getEntitlement(): Promise<Entitlement> {
    const expiresAt = await storage.getItem(STORAGE_KEY);
    if (!expiresAt || new Date(expiresAt) <= clock.getNow()) return NO_ENTITLEMENT;
    return { plus: true, source: 'store', expiresAt };
  }

  async function purchasePlan(planId: PlanId): Promise<PurchaseResult> {
    const outcome = store.getSettings().billing;
    if (outcome === 'cancel') return { status: 'cancelled' };
    if (outcome === 'refuse' || outcome === 'noPlans') return { status: 'refused' };
    if (outcome === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_PURCHASE_DELAY_MS));
    }
    const expiresAt = addMonths(clock.getNow(), PLAN_MONTH_COUNTS[planId]);
    await storage.setItem(STORAGE_KEY, expiresAt.toISOString());
    return { status: 'purchased', entitlement: await getEntitlement() };
  }

  return {
    getPlans: async () => (store.getSettings().billing === 'noPlans' ? [] : [...PLANS]),
    purchase: purchasePlan,
    restore: getEntitlement,
    entitlement: getEntitlement,
    setOutcome: (outcome) => store.updateSettings({ billing: outcome }),
  };
}
