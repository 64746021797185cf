import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { resolveEntitlement, type Entitlement } from '../../domain/plus/entitlement';
import { useClockValue } from '../../services/useClock';
import { useAppSelector } from '../../store/hooks';
import { useAccount } from '../account/useAccount';

/** Re-renders when the entitlement changes, which includes expiring while the app is open. */
export function useEntitlement(): Entitlement {
  const { trialEndsAt } = useAccount();
  const storeEntitlement = useAppSelector((state) => state.storeEntitlement);
  const source = useClockValue(
    (now) => resolveEntitlement(trialEndsAt, storeEntitlement, now).source,
  );
  const expiresAt = useClockValue(
    (now) => resolveEntitlement(trialEndsAt, storeEntitlement, now).expiresAt,
  );
  return { plus: source !== 'none', source, expiresAt };
}

export function useOpenPaywall(): () => void {
  const navigation = useNavigation();
  return useCallback(() => navigation.navigate('Paywall'), [navigation]);
}
