import { createFakeNetwork } from '../../../dev/mobile/fakes/network';
import { createFakeStorage } from '../../../dev/mobile/fakes/storage';
import { serveRoutes } from '../../test/fakeApi';
import { createApiClient } from './client';
import { renewTokenIfDue, TOKEN_STORAGE_KEY } from './token';

const SECONDS_PER_DAY = 86_400;
const storedToken = `header.${btoa(JSON.stringify({ iat: 0, exp: 180 * SECONDS_PER_DAY }))}.signature`;

it.each([
  ['keeps', 6, storedToken],
  ['renews', 8, 'renewed'],
])('%s a token that is %i days old', async (_, ageDays, expectedToken) => {
  const network = createFakeNetwork();
  const secureStorage = createFakeStorage();
  await secureStorage.setItem(TOKEN_STORAGE_KEY, storedToken);
  serveRoutes({ network }, { 'POST /auth/refresh': () => Response.json({ token: 'renewed' }) });
  const apiClient = createApiClient(network, async () => storedToken);

  await renewTokenIfDue(apiClient, secureStorage, new Date(ageDays * SECONDS_PER_DAY * 1000));

  expect(await secureStorage.getItem(TOKEN_STORAGE_KEY)).toBe(expectedToken);
});
