import { fileURLToPath, URL } from 'node:url';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../../migrations', import.meta.url));
const CONNECTION_TIMEOUT_MS = 5_000;
/** Without it, the requests that wait for one row lock could occupy every connection of the pool. */
const LOCK_TIMEOUT_MS = 5_000;
/** Releases the locks of a process that stalls, or loses its network, within a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
/** The operating system's default is two hours, during which a query to a lost host would hang. */
const KEEP_ALIVE_DELAY_MS = 10_000;

const SOCKET_ERROR_CODE = /^E(CONN\w+|\w+UNREACH|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN)$/;
/**
 * The classes 08 (connection), 53 (resources) and 57 (shutdown), and the codes 55000 (database
 * closed), 55P03 (lock timeout) and 25P03 (idle transaction timeout).
 */
const UNAVAILABLE_SQLSTATE = /^((08|53|57)\w{3}|55000|55P03|25P03)$/;
/** The connection errors that pg raises itself have no code. */
const UNAVAILABLE_MESSAGE = /Connection terminated|timeout exceeded when trying|is not queryable/;

export type Database = NodePgDatabase & { $client: pg.Pool | pg.PoolClient };

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    lock_timeout: LOCK_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // An unhandled 'error' event ends the process. A checked-out client also rejects its query.
  pool.on('connect', (client) => client.on('error', () => undefined));
  pool.on('error', (error) => logger.warn({ error }, 'Idle PostgreSQL connection lost'));
  return pool;
}

/** Defers building a statement, because every transaction creates its own repositories. */
export function prepareOnFirstUse<Values extends unknown[], Result>(
  prepareStatement: () => (...values: Values) => Result,
): (...values: Values) => Result {
  let executeStatement: ((...values: Values) => Result) | undefined;
  return (...values) => {
    executeStatement ??= prepareStatement();
    return executeStatement(...values);
  };
}

/** Applies pending migrations under an advisory lock, so several processes can start together. */
export async function migrateDatabase(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    // The migration of another process may outlast LOCK_TIMEOUT_MS.
    await client.query('set lock_timeout = 0');
    await client.query("select pg_advisory_lock(hashtext('dogear_migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}

export function isUnavailableError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if ('code' in error) {
    const code = String(error.code);
    return SOCKET_ERROR_CODE.test(code) || UNAVAILABLE_SQLSTATE.test(code);
  }
  return error.cause ? isUnavailableError(error.cause) : UNAVAILABLE_MESSAGE.test(error.message);
}
