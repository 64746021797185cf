import { millisecondsInWeek } from 'date-fns/constants';
import { jwtDecode } from 'jwt-decode';
import type { KeyValueStorage } from '../services/storage';
import { sendRequest, type ApiClient } from './client';

export const TOKEN_STORAGE_KEY = 'dogear.token';

function isTokenDueForRenewal(token: string, now: Date): boolean {
  const { iat, exp } = jwtDecode<{ iat: number; exp: number }>(token);
  const renewalTimeMs = Math.min(iat * 1000 + millisecondsInWeek, exp * 1000 - millisecondsInWeek);
  return now.getTime() > renewalTimeMs;
}

/** Replaces a token that is older than a week or expires within one. */
export async function renewTokenIfDue(
  apiClient: ApiClient,
  secureStorage: KeyValueStorage,
  now: Date,
): Promise<void> {
  const currentToken = await secureStorage.getItem(TOKEN_STORAGE_KEY);
  if (!currentToken || !isTokenDueForRenewal(currentToken, now)) return;

  const { token } = await sendRequest((signal) => apiClient.POST('/auth/refresh', { signal }));
  const isStillSignedIn = (await secureStorage.getItem(TOKEN_STORAGE_KEY)) === currentToken;
  if (isStillSignedIn) await secureStorage.setItem(TOKEN_STORAGE_KEY, token);
}
