import { expect, it, onTestFinished } from 'vitest';
import journal from '../migrations/meta/_journal.json' with { type: 'json' };
import { createLogger } from '../src/config/logger.js';
import { createPool, migrateDatabase } from '../src/repositories/postgres/database.js';
import { createTestDatabase } from './support/database.js';

it('applies each migration once when 4 connections migrate concurrently', async () => {
  const database = await createTestDatabase();
  const pool = createPool(database.url, createLogger('silent'));
  onTestFinished(() => pool.end().then(database.drop));

  await Promise.all(Array.from({ length: 4 }, () => migrateDatabase(pool)));

  const { rowCount } = await pool.query('select from drizzle.__drizzle_migrations');
  expect(rowCount).toBe(journal.entries.length);
});
