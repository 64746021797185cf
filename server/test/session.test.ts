import { randomUUID } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { expect } from 'vitest';
import { DAY_MS } from '../src/domain/durations.js';
import { deleteExpiredRows } from '../src/services/cleanup.service.js';
import { START_TIME } from './support/fixtures.js';
import { formatPath, operations } from './support/openApi.js';
import { it, JWT_SECRET } from './support/testServer.js';

it.for(operations.filter(({ requiresToken }) => requiresToken))(
  'returns unauthorized for $method $path without a token',
  async ({ method, path }, { server }) => {
    const response = await server.http[method](formatPath(path, () => randomUUID())).expect(401);

    expect(response.body.error.code).toBe('unauthorized');
  },
);

it('requires a token everywhere but for sign-in, avatars and health', () => {
  const publicPaths = operations
    .filter(({ requiresToken }) => !requiresToken)
    .map(({ path }) => path);

  expect(publicPaths).toEqual(['/auth/code', '/auth/verify', '/media/{id}', '/health']);
});

it.for([
  ['another secret', (claims: object) => jwt.sign(claims, 'another-secret')],
  ['no signature', (claims: object) => jwt.sign(claims, null, { algorithm: 'none' })],
  ['no session id', (claims: object) => jwt.sign({ ...claims, sid: undefined }, JWT_SECRET)],
] as const)('rejects a token with %s', async ([, signClaims], { server }) => {
  const { token } = await server.signIn();
  const invalidToken = signClaims(jwt.decode(token) as object);

  const response = await server.createAgent(invalidToken).get('/account').expect(401);

  expect(response.body.error.code).toBe('unauthorized');
});

it('accepts a token after 179 days', async ({ server }) => {
  const client = await server.signIn();
  server.advanceClock(179 * DAY_MS);

  await client.http.get('/account').expect(200);
});

it('rejects a token after 180 days', async ({ server }) => {
  const client = await server.signIn();
  server.advanceClock(180 * DAY_MS);

  const response = await client.http.get('/account').expect(401);

  expect(response.body.error.code).toBe('unauthorized');
});

it('extends the session on refresh', async ({ server }) => {
  const client = await server.signIn();
  server.advanceClock(100 * DAY_MS);

  const { token } = (await client.http.post('/auth/refresh')).body;
  server.advanceClock(179 * DAY_MS);
  await deleteExpiredRows(server.repositories, new Date(START_TIME.getTime() + 279 * DAY_MS));

  await server.createAgent(token).get('/account').expect(200);
});

it('keeps the previous token valid after a refresh', async ({ server }) => {
  const client = await server.signIn();
  server.advanceClock(8 * DAY_MS);

  await client.http.post('/auth/refresh').expect(200);

  await client.http.get('/account').expect(200);
});

it('revokes every token of the session on logout', async ({ server }) => {
  const client = await server.signIn();
  server.advanceClock(DAY_MS);
  const { token } = (await client.http.post('/auth/refresh')).body;

  await client.http.post('/auth/logout').expect(204);

  await client.http.get('/account').expect(401);
  const response = await server.createAgent(token).get('/account').expect(401);
  expect(response.body.error.code).toBe('unauthorized');
});

it('keeps the session of another device on logout', async ({ server }) => {
  const client = await server.signIn();
  const secondClient = await server.signIn(client.account.email);

  await client.http.post('/auth/logout').expect(204);

  await secondClient.http.get('/account').expect(200);
});
