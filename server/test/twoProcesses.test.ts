import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createTestEmail, DEADLINE } from './support/fixtures.js';
import { createSettings, spawnServer } from './support/serverProcess.js';

/** Starts both on one empty database. The first sends the login code and the second verifies it. */
async function startTwoProcesses() {
  const { settings, mails } = await createSettings();
  const servers = [spawnServer(settings), spawnServer(settings)];
  const clients = await Promise.all(servers.map((server) => server.createClient()));

  const email = createTestEmail();
  await clients[0].post('/auth/code').send({ email, locale: 'en' }).expect(204);
  const [code] = mails[0].text.match(/\d{6}/);
  const { body } = await clients[1].post('/auth/verify').send({ email, code }).expect(200);
  for (const client of clients) client.auth(body.token, { type: 'bearer' });
  return { clients, accountId: body.account.id };
}

function createPush(scopeId: string) {
  const timestamp = `${new Date().toISOString()}_0000_device-a`;
  const change = { scopeId, entityType: 'deadline', id: randomUUID(), timestamp, fields: DEADLINE };
  return { cursors: {}, changes: [change] };
}

it('gives each concurrent push to either process its own revision', async () => {
  const { clients, accountId } = await startTwoProcesses();

  await Promise.all(
    Array.from({ length: 40 }, (_, index) =>
      clients[index % 2].post('/sync').send(createPush(accountId)).expect(200),
    ),
  );

  const { body } = await clients[0].post('/sync').send({ cursors: {}, changes: [] });
  expect(body.records).toHaveLength(40);
  expect(body.cursors).toEqual({ [accountId]: 40 });
});

it('rejects a token that the other process revoked', async () => {
  const { clients } = await startTwoProcesses();
  await clients[0].get('/account').expect(200);

  await clients[1].post('/auth/logout').expect(204);

  await clients[0].get('/account').expect(401);
});
