import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import { DEADLINE } from './support/fixtures.js';
import { it, type TestServer } from './support/testServer.js';

/** Holds the lock of a scope, as a stalled process would, until the returned connection ends. */
async function holdScopeLock(server: TestServer, scopeId: string) {
  const connection = new pg.Client(server.pool.options.connectionString);
  await connection.connect();
  onTestFinished(() => connection.end());
  await connection.query('begin');
  await connection.query('select from scopes where id = $1 for update', [scopeId]);
  return connection;
}

it.for(['/health', '/account'])(
  'returns service_unavailable for %s',
  async (path, { server, database }) => {
    const { http } = await server.signIn();
    onTestFinished(() => database.setAllowConnections(true));
    await database.setAllowConnections(false);
    await database.terminateConnections();

    const response = await http.get(path).expect(503);

    expect(response.body.error.code).toBe('service_unavailable');
  },
);

it('recovers after a connection drops within a transaction', async ({ server, database }) => {
  const transaction = server.repositories.runInTransaction(async ({ accounts }) => {
    await database.terminateConnections();
    await accounts.findByEmail('a@example.com');
  });

  await expect(transaction).rejects.toSatisfy(server.repositories.isUnavailableError);

  await server.http.get('/health').expect(200, { status: 'ok' });
});

it('applies a push that is repeated after its connection dropped', async ({ server }) => {
  const client = await server.signIn();
  const changes = [client.createChange('deadline', DEADLINE)];
  const connection = await holdScopeLock(server, client.account.id);
  await Promise.all([
    client.http.post('/sync').send({ cursors: {}, changes }).expect(503),
    server
      .waitForBlockedStatement()
      .then((pid) => connection.query('select pg_terminate_backend($1)', [pid])),
  ]);
  await connection.end();

  const response = await client.postSync(changes);

  expect(response.records).toMatchObject([{ fields: DEADLINE }]);
  expect(response.cursors).toEqual({ [client.account.id]: 1 });
});

it('returns service_unavailable when a lock is never released', async ({ server }) => {
  const client = await server.signIn();
  const changes = [client.createChange('deadline', DEADLINE)];
  await holdScopeLock(server, client.account.id);

  const response = await client.http.post('/sync').send({ cursors: {}, changes }).expect(503);

  expect(response.body.error.code).toBe('service_unavailable');
});
