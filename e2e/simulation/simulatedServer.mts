import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createLogMailer } from '../../dev/server/logMailer.js';
import { createApp } from '../../server/src/app.js';
import { createLogger } from '../../server/src/config/logger.js';
import { createPool, migrateDatabase } from '../../server/src/repositories/postgres/database.js';
import { createPostgresRepositories } from '../../server/src/repositories/postgres/index.js';

export type SimulatedServer = Awaited<ReturnType<typeof startSimulatedServer>>;

/** The real server, with a clock that only the test advances. */
export async function startSimulatedServer(databaseUrl: string) {
  let nowMs = Date.parse('2027-03-10T09:00:00Z');
  const getNow = () => new Date(nowMs);
  const logger = createLogger('error');
  const mailer = createLogMailer(() => {});
  const pool = createPool(databaseUrl, logger);
  await migrateDatabase(pool);

  const httpServer = createApp({
    repositories: createPostgresRepositories(pool),
    mailer,
    logger,
    clock: { now: getNow },
    config: {
      jwtSecret: 'simulation-secret',
      trustedProxyCount: 0,
      ipRateLimit: 1_000_000,
      accountRateLimit: 1_000_000,
    },
  }).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  return {
    apiUrl: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    readLoginCode: mailer.readLoginCode,
    getNow,
    advanceClock: (durationMs: number) => void (nowMs += durationMs),
    async stop() {
      await Promise.all([once(httpServer.close(), 'close'), pool.end()]);
    },
  };
}
