import type { ReactElement } from 'react';
import { useGoBackWhen } from '../../components/layout/useGoBackWhen';
import { Paywall } from '../../features/plus/Paywall';
import { useEntitlement } from '../../features/plus/useEntitlement';

/** Returns to the screen that opened it once a subscription is purchased or restored. */
export function PaywallScreen(): ReactElement {
  useGoBackWhen(useEntitlement().source === 'store');
  return <Paywall />;
}
