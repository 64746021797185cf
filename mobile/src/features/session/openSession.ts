import type { QueryClient } from '@tanstack/react-query';
import debounce from 'lodash/debounce';
import isEmpty from 'lodash/isEmpty';
import { getApiErrorCode, sendRequest, type ApiClient } from '../../api/client';
import { renewTokenIfDue } from '../../api/token';
import { createReadWriteLock } from '../../database/createReadWriteLock';
import { getDatabaseFileName, openDatabase } from '../../database/openDatabase';
import type { Services } from '../../services/services';
import type { AppStore } from '../../store/createStore';
import { requeueRejectedChanges } from '../../sync/outboxQueue';
import { syncRecords } from '../../sync/syncRecords';
import { restartSync } from '../../sync/syncQuery';
import { accountFieldsSent, accountReceived, tokenExpired } from '../auth/authSlice';
import { signOutLocally } from '../auth/signOutLocally';
import { invalidateDatabaseQueries } from '../data/useDatabaseQuery';
import type { Session } from './sessionContext';

const SYNC_DEBOUNCE_MS = 400;
const SYNC_MAX_WAIT_MS = 1500;

type SessionDependencies = {
  services: Services;
  store: AppStore;
  queryClient: QueryClient;
  apiClient: ApiClient;
};

export async function openSession(
  accountId: string,
  { services, store, queryClient, apiClient }: SessionDependencies,
): Promise<Session> {
  const { clock, secureStorage, sqlite } = services;
  const database = await openDatabase(services, accountId);
  const syncLock = createReadWriteLock();
  const requestSync = debounce(() => void restartSync(queryClient), SYNC_DEBOUNCE_MS, {
    maxWait: SYNC_MAX_WAIT_MS,
  });
  const isSignedIn = (): boolean => store.getState().auth.account?.id === accountId;

  void syncLock.runExclusive(() => requeueRejectedChanges(database));

  async function sendPendingAccountFields(): Promise<void> {
    const body = store.getState().auth.pendingAccountFields;
    if (isEmpty(body)) return;
    await sendRequest((signal) => apiClient.PATCH('/account', { body, signal }));
    store.dispatch(accountFieldsSent(body));
  }

  async function syncAccount(): Promise<void> {
    try {
      const account = await syncRecords({
        database,
        apiClient,
        clock,
        onDataChanged: (changedTypes) => void invalidateDatabaseQueries(queryClient, changedTypes),
      });
      store.dispatch(accountReceived(account));
      await sendPendingAccountFields();
      await renewTokenIfDue(apiClient, secureStorage, clock.getNow());
    } catch (error) {
      const code = isSignedIn() ? getApiErrorCode(error) : null;
      if (code === 'unauthorized') store.dispatch(tokenExpired());
      if (code === 'account_deleted') await signOutLocally(services, store);
      throw error;
    }
  }

  async function closeSession(): Promise<void> {
    const shouldDeleteDatabase = !isSignedIn();
    requestSync.cancel();
    queryClient.clear();
    await database.close();
    if (shouldDeleteDatabase) await sqlite.deleteDatabase(getDatabaseFileName(accountId));
  }

  return {
    database,
    requestSync,
    runSync: () => syncLock.runExclusive(syncAccount),
    close: closeSession,
  };
}
