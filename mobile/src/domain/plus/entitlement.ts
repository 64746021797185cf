export type Entitlement = {
  plus: boolean;
  source: 'trial' | 'store' | 'none';
  /** An ISO 8601 instant. */
  expiresAt: string | null;
};

export const NO_ENTITLEMENT: Entitlement = { plus: false, source: 'none', expiresAt: null };

/** A current store entitlement comes first, then the trial. Both end by the clock, also offline. */
export function resolveEntitlement(
  trialEndsAt: string,
  storeEntitlement: Entitlement,
  now: Date,
): Entitlement {
  const { plus, expiresAt } = storeEntitlement;
  if (plus && (expiresAt === null || now < new Date(expiresAt))) return storeEntitlement;
  if (now < new Date(trialEndsAt)) return { plus: true, source: 'trial', expiresAt: trialEndsAt };
  return NO_ENTITLEMENT;
}
