import { createContext } from 'react';
import { useRequiredContext } from '../../components/useRequiredContext';
import type { Account, AccountUpdate } from '../../domain/records/records';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { accountEdited } from '../auth/authSlice';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'SessionProvider');
}

/** The edit applies at once and goes out with the next sync. */
export function useUpdateAccount(): (fields: AccountUpdate) => void {
  const dispatch = useAppDispatch();
  return (fields) => dispatch(accountEdited(fields));
}

/** The account's currency, or the device's until one is chosen. */
export function useCurrency(): string {
  const { localization } = useServices();
  return useAccount().currency ?? localization.getSettings().currency;
}
