import { randomUUID } from 'node:crypto';
import { drizzle } from 'drizzle-orm/node-postgres';
import { expect } from 'vitest';
import { createRecordRepository } from '../src/repositories/postgres/record.repository.js';
import { it, type TestServer } from './support/testServer.js';

function insertRecords(
  { pool }: TestServer,
  scopeIds: string[],
  firstRevision: number,
  lastRevision: number,
) {
  return pool.query(
    `insert into records (scope_id, entity_type, id, revision, fields, max_timestamp, older_timestamps)
    select scope_id, 'mood', revision, revision, '{}', '', '{}'
    from unnest($1::uuid[]) as scope_id, generate_series($2::integer, $3) as revision
    order by revision`,
    [scopeIds, firstRevision, lastRevision],
  );
}

async function countRowsReadByPage({ pool }: TestServer, query) {
  const connection = await pool.connect();
  try {
    await connection.query('begin');
    await createRecordRepository(drizzle(connection)).listPage(query);
    const { rows } = await connection.query(
      "select (seq_tup_read + idx_tup_fetch)::int as row_count from pg_stat_xact_user_tables where relname = 'records'",
    );
    return rows[0].row_count;
  } finally {
    connection.release(true);
  }
}

it('reads one page of a scope that is larger than the statistics predict', async ({ server }) => {
  const scopeIds = Array.from({ length: 50 }, () => randomUUID());
  const [scopeId] = scopeIds;
  await server.pool.query('insert into scopes select unnest($1::uuid[])', [scopeIds]);
  await insertRecords(server, scopeIds, 1, 100);
  await server.pool.query('analyze records');
  await insertRecords(server, [scopeId], 101, 3000);
  const query = { scopeId, afterRevision: 0, maxRevision: 3000, maxCount: 1000, maxBytes: 10_000 };

  const rowCount = await countRowsReadByPage(server, query);

  expect(rowCount).toBeLessThanOrEqual(query.maxCount + 1);
});
