import { focusManager, useQuery, type UseQueryResult } from '@tanstack/react-query';
import isEmpty from 'lodash/isEmpty';
import { useEffect } from 'react';
import { readSyncState } from '../../database/readSyncState';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { countPendingChanges } from '../../sync/outboxQueue';
import { buildSyncQueryOptions } from '../../sync/syncQuery';
import { useDatabaseQuery } from '../data/useDatabaseQuery';
import { useSession } from './sessionContext';

const BACKGROUND_POLL_INTERVAL_MS = 60_000;

export function useIsTokenExpired(): boolean {
  return useAppSelector((state) => state.auth.isTokenExpired);
}

/** Syncs on mount, then every `intervalMs` while the app is in the foreground. */
export function useSyncPolling(intervalMs: number): UseQueryResult<null> {
  const { runSync } = useSession();
  return useQuery({
    ...buildSyncQueryOptions(runSync),
    enabled: !useIsTokenExpired(),
    refetchInterval: intervalMs,
  });
}

/** Keeps the account in sync. Returns whether the first attempt is still running. */
export function useBackgroundSync(): boolean {
  const { network } = useServices();
  const { requestSync } = useSession();
  const pendingAccountFields = useAppSelector((state) => state.auth.pendingAccountFields);
  const { isLoading, failureCount } = useSyncPolling(BACKGROUND_POLL_INTERVAL_MS);

  useEffect(() => network.subscribeToReconnect(requestSync), [network, requestSync]);

  useEffect(
    () => focusManager.subscribe((isForeground) => isForeground && requestSync()),
    [requestSync],
  );

  useEffect(() => {
    if (!isEmpty(pendingAccountFields)) requestSync();
  }, [pendingAccountFields, requestSync]);

  return isLoading && failureCount === 0;
}

type SyncStatus = { lastSyncedAt: string | null; pendingChangeCount: number };

export function useSyncStatus(): SyncStatus | undefined {
  const accountFieldCount = useAppSelector(
    ({ auth }) => Object.keys(auth.pendingAccountFields).length,
  );
  return useDatabaseQuery({
    key: ['syncStatus', accountFieldCount],
    keepsPreviousResult: true,
    dependsOn: ['syncStatus'],
    read: async (orm) => ({
      lastSyncedAt: (await readSyncState(orm)).lastSyncedAt,
      pendingChangeCount: (await countPendingChanges(orm)) + accountFieldCount,
    }),
  });
}
