import {
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import orderBy from 'lodash/orderBy';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components/overlay/SnackbarProvider';
import type { Entitlement } from '../../domain/plus/entitlement';
import type { Billing, Plan, PlanId } from '../../services/billing';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { storeEntitlementReceived } from './entitlementSlice';

export const ENTITLEMENT_QUERY_KEY = ['billing', 'entitlement'];
const TRANSACTION_MUTATION_KEY = ['billing', 'transaction'];

type TransactionRequest = { type: 'purchase'; planId: PlanId } | { type: 'restore' };

type TransactionResult = {
  status: 'purchased' | 'restored' | 'cancelled' | 'refused' | 'nothingToRestore';
  /** Present only when the store granted one. */
  entitlement?: Entitlement;
};

type StoreTransaction = {
  purchasePlan: (planId: PlanId) => void;
  restorePurchases: () => void;
  isPurchasing: boolean;
  isRestoring: boolean;
  /** Explains why the last transaction granted no entitlement. */
  outcomeMessage: string | undefined;
  clearOutcome: () => void;
};

async function runTransaction(
  billing: Billing,
  request: TransactionRequest,
): Promise<TransactionResult> {
  if (request.type === 'purchase') return billing.purchase(request.planId);
  const entitlement = await billing.restore();
  return entitlement.plus ? { status: 'restored', entitlement } : { status: 'nothingToRestore' };
}

/** The store's plans, yearly first. Prices are not cached between visits. */
export function usePlans(): UseQueryResult<Plan[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['billing', 'plans'],
    queryFn: async () => orderBy(await billing.getPlans(), ({ id }) => id === 'yearly', 'desc'),
    gcTime: 0,
  });
}

/** Also true for a transaction that a screen started before it was closed. */
function useIsTransactionPending(type: TransactionRequest['type']): boolean {
  const pendingCount = useIsMutating({
    mutationKey: TRANSACTION_MUTATION_KEY,
    predicate: ({ state }) => (state.variables as TransactionRequest).type === type,
  });
  return pendingCount > 0;
}

/** Runs one transaction at a time. Its entitlement is stored even if the caller has unmounted. */
export function useStoreTransaction(): StoreTransaction {
  const { t } = useTranslation('plus');
  const { billing, haptics } = useServices();
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();

  const {
    mutate,
    reset,
    data: result,
    isError,
  } = useMutation({
    mutationKey: TRANSACTION_MUTATION_KEY,
    mutationFn: (request: TransactionRequest) => runTransaction(billing, request),
    onSuccess: async ({ status, entitlement }) => {
      if (!entitlement) return;
      // Closing the store's dialog starts a refresh, whose result can predate the transaction.
      await queryClient.cancelQueries({ queryKey: ENTITLEMENT_QUERY_KEY });
      dispatch(storeEntitlementReceived(entitlement));
      haptics.playEffect('success');
      showSnackbar({ message: t(`outcomes.${status}`) });
    },
  });

  function startTransaction(request: TransactionRequest): void {
    if (queryClient.isMutating({ mutationKey: TRANSACTION_MUTATION_KEY }) === 0) mutate(request);
  }

  function getOutcomeMessage(): string | undefined {
    if (isError) return t('outcomes.unreachable');
    return result && !result.entitlement ? t(`outcomes.${result.status}`) : undefined;
  }

  return {
    purchasePlan: (planId) => startTransaction({ type: 'purchase', planId }),
    restorePurchases: () => startTransaction({ type: 'restore' }),
    isPurchasing: useIsTransactionPending('purchase'),
    isRestoring: useIsTransactionPending('restore'),
    outcomeMessage: getOutcomeMessage(),
    clearOutcome: reset,
  };
}
