import { randomUUID } from 'node:crypto';
import pg from 'pg';

export const ADMIN_DATABASE_URL = process.env.DATABASE_URL || 'postgres://localhost:5432/postgres';

export async function runAdminQuery(text: string, values?: unknown[]) {
  const client = new pg.Client({
    connectionString: ADMIN_DATABASE_URL,
    connectionTimeoutMillis: 5_000,
  });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createTestDatabase() {
  const name = `dogear_test_${randomUUID().replaceAll('-', '')}`;
  await runAdminQuery(`create database ${name} template template0 encoding 'UTF8'`);
  const url = new URL(ADMIN_DATABASE_URL);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => runAdminQuery(`drop database ${name} with (force)`),
    setAllowConnections: (isAllowed: boolean) =>
      runAdminQuery(`alter database ${name} allow_connections ${isAllowed}`),
    terminateConnections: () =>
      runAdminQuery(
        'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
        [name],
      ),
  };
}
