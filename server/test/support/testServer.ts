import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import supertest from 'supertest';
import { test, vi } from 'vitest';
import { createLogMailer } from '../../../dev/server/logMailer.js';
import { createApp, type AppConfig } from '../../src/app.js';
import { createLogger } from '../../src/config/logger.js';
import { createPool, migrateDatabase } from '../../src/repositories/postgres/database.js';
import { createPostgresRepositories } from '../../src/repositories/postgres/index.js';
import type { Mailer } from '../../src/services/context.js';
import { syncResponseSchema } from '../../src/validations/sync.schemas.js';
import { createTestDatabase } from './database.js';
import { createTestEmail, createTimestamp, START_TIME } from './fixtures.js';

export const JWT_SECRET = 'test-secret-of-at-least-32-characters';

type ServerOptions = Partial<AppConfig> & { mailer?: Mailer };

async function startTestServer(databaseUrl: string, { mailer, ...config }: ServerOptions = {}) {
  let nowMs = START_TIME.getTime();
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const logMailer = createLogMailer(() => undefined);
  const pool = createPool(databaseUrl, logger);
  const repositories = createPostgresRepositories(pool);
  const httpServer = createApp({
    repositories,
    logger,
    mailer: mailer ?? logMailer,
    clock: { now: () => new Date(nowMs) },
    config: {
      jwtSecret: JWT_SECRET,
      trustedProxyCount: 0,
      ipRateLimit: 10_000,
      accountRateLimit: 10_000,
      ...config,
    },
  }).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const http = supertest(httpServer);

  const requestCode = (email: string, locale = 'en') =>
    http.post('/auth/code').send({ email, locale });
  const verifyCode = (email: string, code = logMailer.readLoginCode(email)) =>
    http.post('/auth/verify').send({ email, code });
  const createAgent = (token: string) =>
    supertest.agent(httpServer).auth(token, { type: 'bearer' });

  async function signIn(email = createTestEmail(), locale = 'en') {
    await requestCode(email, locale).expect(204);
    const { token, account } = (await verifyCode(email).expect(200)).body;
    const agent = createAgent(token);
    return {
      token,
      account,
      http: agent,
      createChange: (entityType: string, fields: object, overrides = {}) => ({
        scopeId: account.id,
        entityType,
        id: randomUUID(),
        timestamp: createTimestamp(0),
        fields,
        ...overrides,
      }),
      async postSync(changes: unknown[] = [], cursors = {}) {
        const response = await agent.post('/sync').send({ cursors, changes }).expect(200);
        return syncResponseSchema.parse(response.body);
      },
    };
  }

  /** Searches every table, and returns the matching rows as text. */
  async function findRowsContaining(text: string) {
    const tables = await pool.query("select tablename from pg_tables where schemaname = 'public'");
    const query = tables.rows
      .map(({ tablename }) => `select entry::text from ${tablename} entry`)
      .join(' union all ');
    const { rows } = await pool.query<{ entry: string }>(query);
    return rows.map(({ entry }) => entry).filter((entry) => entry.includes(text));
  }

  /** Returns the process id of the PostgreSQL backend that waits for a lock. */
  function waitForBlockedStatement() {
    const query =
      "select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
    return vi.waitUntil(async () => (await pool.query(query)).rows[0]?.pid, { timeout: 10_000 });
  }

  return {
    http,
    pool,
    repositories,
    logLines,
    requestCode,
    verifyCode,
    createAgent,
    signIn,
    findRowsContaining,
    waitForBlockedStatement,
    readLoginCode: logMailer.readLoginCode,
    advanceClock: (durationMs: number) => (nowMs += durationMs),
    close: () => Promise.all([once(httpServer.close(), 'close'), pool.end()]),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestClient = Awaited<ReturnType<TestServer['signIn']>>;

interface Fixtures {
  database: Awaited<ReturnType<typeof createTestDatabase>>;
  startServer: (options?: ServerOptions) => Promise<TestServer>;
  server: TestServer;
}

/** Provides a migrated database per file, and a server with its own clock per test. */
export const it = test.extend<Fixtures>({
  database: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from it.
    async ({}, use) => {
      const database = await createTestDatabase();
      const pool = createPool(database.url, createLogger('silent'));
      await migrateDatabase(pool);
      await pool.end();
      await use(database);
      await database.drop();
    },
    { scope: 'file' },
  ],
  startServer: async ({ database }, use) => {
    const servers: TestServer[] = [];
    await use(async (options) => {
      const server = await startTestServer(database.url, options);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.close()));
  },
  server: async ({ startServer }, use) => use(await startServer()),
});
