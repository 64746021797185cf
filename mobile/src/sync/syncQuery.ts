import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';
import { getApiErrorCode } from '../api/client';
import { calculateRetryDelay } from './calculateRetryDelay';

const SYNC_QUERY_KEY = ['sync'];

/** Background sync is one query, so its observers share its retries and never run it twice. */
export function buildSyncQueryOptions(runSync: () => Promise<void>): UseQueryOptions<null> {
  return {
    queryKey: SYNC_QUERY_KEY,
    queryFn: async () => {
      await runSync();
      return null;
    },
    staleTime: 0,
    retry: (_, error) => getApiErrorCode(error) !== 'unauthorized',
    retryDelay: (failureCount) => calculateRetryDelay(failureCount, Math.random()),
  };
}

/** Syncs now, even while a retry is waiting out its backoff. */
export async function restartSync(queryClient: QueryClient): Promise<void> {
  await queryClient.cancelQueries({ queryKey: SYNC_QUERY_KEY });
  await queryClient.refetchQueries({ queryKey: SYNC_QUERY_KEY });
}
