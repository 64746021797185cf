import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { storeEntitlementReceived } from './entitlementSlice';
import { ENTITLEMENT_QUERY_KEY } from './useBilling';
import { useEntitlement } from './useEntitlement';

/**
 * Reads the store's entitlement at launch, on foreground and when the current one expires, which
 * picks up renewals and refunds. If the store is unreachable, its last answer stays in effect.
 */
export function EntitlementRefresher(): null {
  const { billing } = useServices();
  const dispatch = useAppDispatch();
  const { plus } = useEntitlement();

  useQuery({
    queryKey: [...ENTITLEMENT_QUERY_KEY, plus],
    queryFn: async ({ signal }) => {
      const entitlement = await billing.entitlement();
      if (!signal.aborted) dispatch(storeEntitlementReceived(entitlement));
      return entitlement;
    },
    staleTime: 0,
    refetchOnWindowFocus: true,
  });
  return null;
}
