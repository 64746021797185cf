import { describe, expect } from 'vitest';
import { DEADLINE } from './support/fixtures.js';
import { it } from './support/testServer.js';

describe('PATCH /account', () => {
  it.for([
    {},
    { displayName: 'Maya', theme: 'mist' },
    { locale: 'fr', darkMode: 'dark', currency: 'EUR', hasCompletedSetup: true },
  ])('updates only the fields of %j', async (update, { server }) => {
    const { http, account } = await server.signIn();

    await http
      .patch('/account')
      .send(update)
      .expect(200, { ...account, ...update });

    await http.get('/account').expect(200, { ...account, ...update });
  });

  it.for([
    { trialEndsAt: '2099-01-01T00:00:00.000Z' },
    { displayName: 'x'.repeat(61) },
    { currency: 'euro' },
    { locale: 'xx' },
  ])('rejects %j', async (update, { server }) => {
    const { http } = await server.signIn();

    const response = await http.patch('/account').send(update).expect(400);

    expect(response.body.error.code).toBe('validation_error');
  });

  it('replaces NUL and lone surrogates in displayName', async ({ server }) => {
    const { http } = await server.signIn();

    const response = await http.patch('/account').send({ displayName: 'A\0\ud83d' });

    expect(response.body.displayName).toBe('A\uFFFD\uFFFD');
  });
});

describe('DELETE /account', () => {
  it('leaves no row that names the account', async ({ server }) => {
    const client = await server.signIn();
    await client.postSync([client.createChange('deadline', DEADLINE)]);

    await client.http.delete('/account').expect(204);

    expect(await server.findRowsContaining(client.account.id)).toEqual([]);
    expect(await server.findRowsContaining(client.account.email)).toEqual([]);
  });

  it('returns account_deleted to another device, also after a new sign-up', async ({ server }) => {
    const client = await server.signIn();
    const secondClient = await server.signIn(client.account.email);
    await client.http.delete('/account');
    await server.signIn(client.account.email);

    const response = await secondClient.http.get('/account').expect(401);

    expect(response.body.error.code).toBe('account_deleted');
  });
});
