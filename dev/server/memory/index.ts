import type { Repositories, RepositorySet } from '../../../server/src/repositories/types.js';
import {
  createAccountRepository,
  createLoginStateRepository,
  createSessionRepository,
} from './authRepositories.js';
import { createHouseRepository, createJoinCounterRepository } from './houseRepository.js';
import { createMediaRepository } from './mediaRepository.js';
import { createMemoryStore } from './store.js';
import { createRecordRepository, createScopeRepository } from './syncRepositories.js';

/** Transactions run one at a time, in place of row locks. They do not roll back. */
export function createMemoryRepositories(): Repositories {
  const store = createMemoryStore();
  const repositorySet: RepositorySet = {
    accounts: createAccountRepository(store),
    sessions: createSessionRepository(store),
    loginStates: createLoginStateRepository(store),
    houses: createHouseRepository(store),
    joinCounters: createJoinCounterRepository(store),
    media: createMediaRepository(store),
    scopes: createScopeRepository(store),
    records: createRecordRepository(store),
  };
  let lastTransaction: Promise<unknown> = Promise.resolve();

  return {
    ...repositorySet,
    runInTransaction(operation) {
      const result = lastTransaction.then(() => operation(repositorySet));
      lastTransaction = result.catch(() => undefined);
      return result;
    },
    checkConnection: () => Promise.resolve(),
    isUnavailableError: () => false,
  };
}
