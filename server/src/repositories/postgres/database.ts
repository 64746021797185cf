import { fileURLToPath, URL } from 'node:url';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../../migrations', import.meta.url));
const CONNECTION_TIMEOUT_MS = 5_000;

/** Socket errors, and SQLSTATE 08 (connection), 53 (resources), 57 (shutdown) and 55000 (closed). */
const UNAVAILABLE_CODE =
  /^(E(CONN\w+|\w+UNREACH|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN)|(08|53|57)\w{3}|55000)$/;
/** The connection errors that pg raises itself have no code. */
const UNAVAILABLE_MESSAGE = /Connection terminated|timeout exceeded when trying|is not queryable/;

export type Database = NodePgDatabase & { $client: pg.Pool | pg.PoolClient };

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // An unhandled 'error' event ends the process. A checked-out client also rejects its query.
  pool.on('connect', (client) => client.on('error', () => undefined));
  pool.on('error', (error) => logger.warn({ error }, 'Idle PostgreSQL connection lost'));
  return pool;
}

/** Applies pending migrations under an advisory lock, so several processes can start together. */
export async function migrateDatabase(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('dogear_migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}

export function isUnavailableError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if ('code' in error) return UNAVAILABLE_CODE.test(String(error.code));
  return error.cause ? isUnavailableError(error.cause) : UNAVAILABLE_MESSAGE.test(error.message);
}
