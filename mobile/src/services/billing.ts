import type { Entitlement } from '../domain/plus/entitlement';

export type PlanId = 'monthly' | 'yearly';

export type Plan = {
  id: PlanId;
  priceCents: number;
  /** An ISO 4217 code, such as `EUR`. */
  currency: string;
};

export type PurchaseResult =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'cancelled' | 'refused' };

/** Covers store purchases only. The trial derives from the account's `trialEndsAt`. */
export interface Billing {
  /** Empty when the store offers no subscription. */
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  entitlement(): Promise<Entitlement>;
}
