import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import type { Repositories, RepositorySet } from '../types.js';
import { createAccountRepository } from './account.repository.js';
import { isUnavailableError, type Database } from './database.js';
import { createHouseRepository } from './house.repository.js';
import { createJoinCounterRepository } from './joinCounter.repository.js';
import { createLoginStateRepository } from './loginState.repository.js';
import { createMediaRepository } from './media.repository.js';
import { createRecordRepository } from './record.repository.js';
import { createScopeRepository } from './scope.repository.js';
import { createSessionRepository } from './session.repository.js';

function createRepositorySet(database: Database): RepositorySet {
  return {
    accounts: createAccountRepository(database),
    sessions: createSessionRepository(database),
    loginStates: createLoginStateRepository(database),
    houses: createHouseRepository(database),
    joinCounters: createJoinCounterRepository(database),
    media: createMediaRepository(database),
    scopes: createScopeRepository(database),
    records: createRecordRepository(database),
  };
}

export function createPostgresRepositories(pool: pg.Pool): Repositories {
  return {
    ...createRepositorySet(drizzle(pool)),
    async runInTransaction(operation) {
      // One checked-out client carries both the Drizzle queries and the named statements.
      const client = await pool.connect();
      try {
        const database = drizzle(client);
        return await database.transaction(() => operation(createRepositorySet(database)));
      } finally {
        client.release();
      }
    },
    async checkConnection() {
      await pool.query('select 1');
    },
    isUnavailableError,
  };
}
