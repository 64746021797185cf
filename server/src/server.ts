import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app.js';
import { parseEnvironment, type Environment } from './config/env.js';
import { createLogger } from './config/logger.js';
import { HOUR_MS } from './domain/durations.js';
import { createPool, migrateDatabase } from './repositories/postgres/database.js';
import { createPostgresRepositories } from './repositories/postgres/index.js';
import { deleteExpiredRows } from './services/cleanup.service.js';
import type { Clock } from './services/context.js';
import { createSmtpMailer } from './services/smtpMailer.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;
/** Longer than the 60 s idle timeout of common load balancers. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

const clock: Clock = { now: () => new Date() };

function readEnvironment(): Environment {
  try {
    return parseEnvironment(process.env);
  } catch (error) {
    console.error((error as Error).message);
    process.exit(1);
  }
}

/** Stops accepting connections, and closes each open one once its response is sent. */
async function closeServer(server: Server): Promise<void> {
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await once(server.close(), 'close');
  clearInterval(idleCheck);
}

const environment = readEnvironment();
const logger = createLogger(environment.LOG_LEVEL);
process.on('uncaughtException', (error) => {
  logger.fatal({ error }, 'Server stopped by an unhandled error');
  process.exit(1);
});

const pool = createPool(environment.DATABASE_URL, logger);
await migrateDatabase(pool).catch((error: unknown) => {
  logger.fatal({ error }, 'Cannot migrate the database at DATABASE_URL');
  process.exit(1);
});

const repositories = createPostgresRepositories(pool);
const app = createApp({
  repositories,
  mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
  clock,
  logger,
  config: {
    jwtSecret: environment.JWT_SECRET,
    trustedProxyCount: environment.TRUST_PROXY,
    ipRateLimit: environment.IP_RATE_LIMIT,
    accountRateLimit: environment.ACCOUNT_RATE_LIMIT,
  },
});

const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
await once(server.listen(environment.PORT), 'listening');
logger.info({ port: (server.address() as AddressInfo).port }, 'Server listening');

const cleanupTimer = setInterval(() => {
  deleteExpiredRows(repositories, clock.now()).catch((error: unknown) =>
    logger.warn({ error }, 'Deleting expired rows failed'),
  );
}, HOUR_MS);

await shutdownSignal;
logger.info('Server shutting down');
setTimeout(() => {
  logger.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
  process.exit(1);
}, SHUTDOWN_TIMEOUT_MS).unref();
clearInterval(cleanupTimer);
await closeServer(server);
await pool.end();
