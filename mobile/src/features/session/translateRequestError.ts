import { getApiErrorCode, type ApiErrorCode } from '../../api/client';
import { i18n } from '../../i18n';

/** Returns the user's text for a request's error. `messages` holds the texts of expected codes. */
export function translateRequestError(
  error: Error | null,
  messages: Partial<Record<ApiErrorCode, string>> = {},
): string | null {
  if (!error) return null;
  const code = getApiErrorCode(error);
  if (!code) return i18n.t('error.offline');
  const defaultMessages: typeof messages = {
    rate_limited: i18n.t('error.rateLimited'),
    unauthorized: i18n.t('error.signInAgain'),
  };
  return messages[code] ?? defaultMessages[code] ?? i18n.t('error.unavailable');
}
