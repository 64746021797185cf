import type {
  AuthSession,
  HouseSettings,
  JoinCounter,
  LoginState,
  MediaFile,
  StoredRecord,
} from '../../../server/src/repositories/types.js';
import type { Account } from '../../../server/src/validations/account.schemas.js';

export interface MemoryStore {
  accounts: Map<string, Account>;
  sessions: Map<string, AuthSession>;
  /** By email. */
  loginStates: Map<string, LoginState>;
  houses: Map<string, HouseSettings>;
  /** By account id. */
  memberships: Map<string, { houseId: string; joinedAt: string }>;
  /** By account id. */
  joinCounters: Map<string, JoinCounter>;
  media: Map<string, MediaFile>;
  scopes: Map<string, { revision: number; records: Map<string, StoredRecord> }>;
}

export function createMemoryStore(): MemoryStore {
  return {
    accounts: new Map(),
    sessions: new Map(),
    loginStates: new Map(),
    houses: new Map(),
    memberships: new Map(),
    joinCounters: new Map(),
    media: new Map(),
    scopes: new Map(),
  };
}

/** Reads a row whose existence PostgreSQL guarantees with a foreign key. */
export function getRow<Row>(table: Map<string, Row>, key: string): Row {
  const row = table.get(key);
  if (!row) throw new Error(`No row with key ${key}`);
  return row;
}

export function updateRow<Row>(table: Map<string, Row>, key: string, patch: Partial<Row>): void {
  const row = table.get(key);
  if (row) table.set(key, { ...row, ...patch });
}

export function deleteRows<Row>(table: Map<string, Row>, predicate: (row: Row) => boolean): void {
  for (const [key, row] of table) {
    if (predicate(row)) table.delete(key);
  }
}
