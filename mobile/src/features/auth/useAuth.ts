import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { createApiClient, getApiErrorCode, sendRequest } from '../../api/client';
import { TOKEN_STORAGE_KEY } from '../../api/token';
import { getUtcOffsetMinutes } from '../../domain/time/localTime';
import { useLanguage } from '../../i18n/LocaleProvider';
import { useServices } from '../../services/ServicesContext';
import { useAppStore } from '../../store/hooks';
import { useApiClient } from '../session/useApiClient';
import { signedIn } from './authSlice';
import { signOutLocally } from './signOutLocally';

export function useRequestLoginCode(): UseMutationResult<unknown, Error, string> {
  const apiClient = useApiClient();
  const locale = useLanguage();
  return useMutation({
    mutationFn: (email) =>
      sendRequest((signal) => apiClient.POST('/auth/code', { body: { email, locale }, signal })),
  });
}

export function useVerifyLoginCode(
  email: string,
  { onInvalidCode }: { onInvalidCode: () => void },
): UseMutationResult<unknown, Error, string> {
  const apiClient = useApiClient();
  const { secureStorage } = useServices();
  const store = useAppStore();
  return useMutation({
    mutationFn: async (code) => {
      const { token, account } = await sendRequest((signal) =>
        apiClient.POST('/auth/verify', { body: { email, code }, signal }),
      );
      await secureStorage.setItem(TOKEN_STORAGE_KEY, token);
      store.dispatch(signedIn(account));
    },
    onError: (error) => {
      if (getApiErrorCode(error) === 'invalid_code') onInvalidCode();
    },
  });
}

/** Works offline too: revoking the token is attempted, but not awaited. */
export function useSignOut(): () => Promise<void> {
  const services = useServices();
  const store = useAppStore();
  return async () => {
    const token = await services.secureStorage.getItem(TOKEN_STORAGE_KEY);
    const apiClient = createApiClient(services.network, async () => token);
    sendRequest((signal) => apiClient.POST('/auth/logout', { signal })).catch(noop);
    await signOutLocally(services, store);
  };
}

export function useDeleteAccount(): UseMutationResult<unknown, Error, undefined> {
  const apiClient = useApiClient();
  const services = useServices();
  const store = useAppStore();
  return useMutation({
    mutationFn: () => {
      const query = { utcOffsetMinutes: getUtcOffsetMinutes(services.clock.getNow()) };
      return sendRequest((signal) => apiClient.DELETE('/account', { params: { query }, signal }));
    },
    onSettled: async (_, error) => {
      if (!error || getApiErrorCode(error) === 'account_deleted')
        await signOutLocally(services, store);
    },
  });
}
