import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import cors from 'cors';
import { createApp } from '../../server/src/app.js';
import { createLogger } from '../../server/src/config/logger.js';
import { createPool, migrateDatabase } from '../../server/src/repositories/postgres/database.js';
import { createPostgresRepositories } from '../../server/src/repositories/postgres/index.js';
import type { Repositories } from '../../server/src/repositories/types.js';
import { seedDemoAccount } from '../fixtures/seedDemoAccount.js';
import { DEMO_EMAIL } from '../fixtures/testLogins.js';
import { createDevClock } from './devClock.js';
import { createLogMailer } from './logMailer.js';
import { createMemoryRepositories } from './memory/index.js';

const DEFAULT_PORT = 4000;
const RATE_LIMIT = 100_000;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

const logger = createLogger(process.env.LOG_LEVEL || 'warn');

async function createRepositories(databaseUrl: string | undefined): Promise<Repositories> {
  if (!databaseUrl) {
    console.log('DATABASE_URL is not set: using in-memory storage, which is lost on restart');
    return createMemoryRepositories();
  }
  const pool = createPool(databaseUrl, logger);
  await migrateDatabase(pool);
  return createPostgresRepositories(pool);
}

const clock = createDevClock(process.env.DEV_START_TIME);
const mailer = createLogMailer(console.log);
const repositories = await createRepositories(process.env.DATABASE_URL);
const app = createApp({
  repositories,
  mailer,
  clock,
  logger,
  config: {
    jwtSecret: 'dogear-development-secret',
    trustedProxyCount: 0,
    ipRateLimit: RATE_LIMIT,
    accountRateLimit: RATE_LIMIT,
  },
});

// The browser preview runs on another origin. Phones need no CORS.
const applyCors = cors({ maxAge: PREFLIGHT_MAX_AGE_SECONDS });
const server = createServer((request, response) =>
  applyCors(request, response, () => app(request, response)),
);
await once(server.listen(Number(process.env.PORT || DEFAULT_PORT)), 'listening');
const apiUrl = `http://localhost:${(server.address() as AddressInfo).port}`;

if (process.env.DEV_SEED !== 'false' && !(await repositories.accounts.findByEmail(DEMO_EMAIL))) {
  await seedDemoAccount({ apiUrl, now: clock.now(), readLoginCode: mailer.readLoginCode });
}

console.log(`dev server listening on ${apiUrl}`);
