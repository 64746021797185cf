import { useQueryClient } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { Account } from '../../domain/records/records';
import { useServices } from '../../services/ServicesContext';
import { useAppStore } from '../../store/hooks';
import { AccountContext } from '../account/useAccount';
import { openSession } from './openSession';
import { SessionContext, type Session } from './sessionContext';
import { SyncGate } from './SyncGate';
import { useApiClient } from './useApiClient';

type SessionProviderProps = { account: Account; children: ReactNode };

/** Opens the account's database and keeps it in sync. Key it by the account's id. */
export function SessionProvider({ account, children }: SessionProviderProps): ReactElement | null {
  const services = useServices();
  const store = useAppStore();
  const queryClient = useQueryClient();
  const apiClient = useApiClient();
  const { showBoundary } = useErrorBoundary();
  const [session, setSession] = useState<Session | null>(null);

  useEffect(() => {
    const sessionPromise = openSession(account.id, { services, store, queryClient, apiClient });
    sessionPromise.then(setSession, showBoundary);
    return () => void sessionPromise.then((openedSession) => openedSession.close(), noop);
  }, [account.id, services, store, queryClient, apiClient, showBoundary]);

  if (!session) return null;
  return (
    <SessionContext value={session}>
      <AccountContext value={account}>
        <SyncGate>{children}</SyncGate>
      </AccountContext>
    </SessionContext>
  );
}
