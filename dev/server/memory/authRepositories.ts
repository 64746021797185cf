import type {
  AccountRepository,
  LoginStateRepository,
  SessionRepository,
} from '../../../server/src/repositories/types.js';
import { deleteRows, getRow, updateRow, type MemoryStore } from './store.js';

export function createAccountRepository(store: MemoryStore): AccountRepository {
  return {
    async create(account) {
      store.scopes.set(account.id, { revision: 0, records: new Map() });
      store.accounts.set(account.id, account);
    },
    findByEmail: async (email) =>
      [...store.accounts.values()].find((account) => account.email === email),
    lockById: async (id) => store.accounts.get(id),
    update: async (id, patch) => updateRow(store.accounts, id, patch),
    async delete(id) {
      store.accounts.delete(id);
      store.scopes.delete(id);
      store.memberships.delete(id);
      store.joinCounters.delete(id);
      deleteRows(store.media, (file) => file.accountId === id);
      deleteRows(store.sessions, (session) => session.accountId === id);
    },
  };
}

export function createSessionRepository(store: MemoryStore): SessionRepository {
  return {
    async create(session) {
      store.sessions.set(session.id, session);
    },
    async findAccess(accountId, sessionId) {
      const account = store.accounts.get(accountId);
      if (!account) return undefined;
      const houseId = store.memberships.get(accountId)?.houseId;
      const scopeIds = houseId ? [accountId, houseId] : [accountId];
      return {
        account,
        hasSession: store.sessions.get(sessionId)?.accountId === accountId,
        scopes: scopeIds.map((id) => ({ id, revision: getRow(store.scopes, id).revision })),
      };
    },
    updateExpiry: async (id, expiresAt) => updateRow(store.sessions, id, { expiresAt }),
    async delete(id) {
      store.sessions.delete(id);
    },
    deleteExpired: async (now) => deleteRows(store.sessions, ({ expiresAt }) => expiresAt <= now),
  };
}

export function createLoginStateRepository({ loginStates }: MemoryStore): LoginStateRepository {
  return {
    async lockOrCreate(initialState) {
      if (!loginStates.has(initialState.email)) loginStates.set(initialState.email, initialState);
      return getRow(loginStates, initialState.email);
    },
    lockByEmail: async (email) => loginStates.get(email),
    update: async (email, patch) => updateRow(loginStates, email, patch),
    async delete(email) {
      loginStates.delete(email);
    },
    async deleteExpired(now) {
      deleteRows(loginStates, (state) =>
        [state.codeExpiresAt, state.hourEndsAt, state.dayEndsAt].every((expiry) => expiry <= now),
      );
    },
  };
}
