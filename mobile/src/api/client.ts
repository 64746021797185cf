import createClient, { type Client } from 'openapi-fetch';
import type { Network } from '../services/network';
import type { components, paths } from './schema.generated';

const REQUEST_TIMEOUT_MS = 30_000;

export type ApiSchemas = components['schemas'];
export type ApiClient = Client<paths>;
export type ApiErrorCode = ApiSchemas['ErrorCode'];

/** The server answered with its error envelope. Any other error means that it was not reached. */
class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor({ code, message }: ApiSchemas['ErrorResponse']['error']) {
    super(message);
    this.code = code;
  }
}

/** Returns `null` when the request did not reach the server. */
export function getApiErrorCode(error: unknown): ApiErrorCode | null {
  return error instanceof ApiError ? error.code : null;
}

export function createApiClient(
  network: Pick<Network, 'apiUrl' | 'fetch'>,
  readToken: () => Promise<string | null>,
): ApiClient {
  const client = createClient<paths>({ baseUrl: network.apiUrl, fetch: network.fetch });
  client.use({
    async onRequest({ request }) {
      const token = await readToken();
      if (token) request.headers.set('Authorization', `Bearer ${token}`);
    },
  });
  return client;
}

type ApiResult<Data> = { data?: Data; error?: ApiSchemas['ErrorResponse']; response: Response };

/** Returns the response body, or throws. `startRequest` passes `signal` on, for the timeout. */
export async function sendRequest<Data>(
  startRequest: (signal: AbortSignal) => Promise<ApiResult<Data>>,
): Promise<Data> {
  const abortController = new AbortController();
  const timeoutId = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  try {
    const { data, error, response } = await startRequest(abortController.signal);
    if (response.ok) return data as Data;
    if (error?.error) throw new ApiError(error.error);
    throw new Error(`${response.url} returned status ${response.status} without an error envelope`);
  } finally {
    clearTimeout(timeoutId);
  }
}
