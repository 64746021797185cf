import type { MergedRecord, RecordKey } from '../domain/mergeChange.js';
import type { SerializedRecord } from '../domain/syncSerialization.js';
import type { Account, AccountUpdate, Locale } from '../validations/account.schemas.js';
import type { EntityType } from '../validations/entity.schemas.js';
import type { House } from '../validations/house.schemas.js';

export type AccountPatch = AccountUpdate & Partial<Pick<Account, 'avatarUrl'>>;
export type HouseSettings = Omit<House, 'id' | 'members'>;

export interface Scope {
  id: string;
  revision: number;
}

export interface AuthSession {
  id: string;
  accountId: string;
  expiresAt: Date;
}

export interface AccountAccess {
  account: Account;
  hasSession: boolean;
  /** The account scope, then the house scope if the account is in a house. */
  scopes: Scope[];
}

/** The current login code of an email address, and its rate counters. */
export interface LoginState {
  email: string;
  locale: Locale;
  codeHash: string | null;
  codeExpiresAt: Date;
  codeAttemptCount: number;
  hourEndsAt: Date;
  hourlySendCount: number;
  dayEndsAt: Date;
  dailySendCount: number;
  dailyFailureCount: number;
}

/** The attempts of an account to join a house, within one hour. */
export interface JoinCounter {
  accountId: string;
  hourEndsAt: Date;
  attemptCount: number;
}

export interface MediaFile {
  id: string;
  accountId: string;
  content: Buffer;
}

export interface StoredRecord extends MergedRecord {
  /** Unique within the scope. */
  revision: number;
}

export interface PageQuery {
  scopeId: string;
  afterRevision: number;
  maxRevision: number;
  maxCount: number;
  /** The page ends with the record whose `fieldsJson` reaches this total, in UTF-8. */
  maxBytes: number;
}

export interface PageRecord extends SerializedRecord {
  revision: number;
}

export interface AccountRepository {
  /** Inserts the account and its scope. */
  create(account: Account): Promise<void>;
  findByEmail(email: string): Promise<Account | undefined>;
  lockById(id: string): Promise<Account | undefined>;
  update(id: string, patch: AccountPatch): Promise<void>;
  /** Deletes the account with its scope and every row that belongs to either. */
  delete(id: string): Promise<void>;
}

export interface SessionRepository {
  create(session: AuthSession): Promise<void>;
  /** Returns undefined if the account does not exist. One statement, which serves an idle poll. */
  findAccess(accountId: string, sessionId: string): Promise<AccountAccess | undefined>;
  updateExpiry(id: string, expiresAt: Date): Promise<void>;
  delete(id: string): Promise<void>;
  deleteExpired(now: Date): Promise<void>;
}

export interface LoginStateRepository {
  /** Locks the state of `initialState.email`, inserting `initialState` if there is none. */
  lockOrCreate(initialState: LoginState): Promise<LoginState>;
  lockByEmail(email: string): Promise<LoginState | undefined>;
  update(email: string, patch: Partial<LoginState>): Promise<void>;
  delete(email: string): Promise<void>;
  /** Deletes the states whose code and rate windows have all expired. */
  deleteExpired(now: Date): Promise<void>;
}

/** No method increments the revision of the house scope: the calling service does. */
export interface HouseRepository {
  /** Inserts the house and its scope. */
  create(id: string, settings: HouseSettings): Promise<void>;
  findByMemberId(accountId: string): Promise<House | undefined>;
  findByJoinCode(joinCode: string): Promise<House | undefined>;
  update(id: string, patch: Partial<HouseSettings>): Promise<void>;
  hasMember(houseId: string, accountId: string): Promise<boolean>;
  addMember(houseId: string, accountId: string, joinedAt: Date): Promise<void>;
  removeMember(accountId: string): Promise<void>;
  /** Deletes the house with its scope, records and memberships. */
  delete(id: string): Promise<void>;
}

export interface JoinCounterRepository {
  findByAccountId(accountId: string): Promise<JoinCounter | undefined>;
  /** Upserts the counter. Requires the account lock. */
  save(counter: JoinCounter): Promise<void>;
}

/** An account has at most one file: its avatar. */
export interface MediaRepository {
  create(file: MediaFile): Promise<void>;
  findById(id: string): Promise<MediaFile | undefined>;
  deleteByAccountId(accountId: string): Promise<void>;
}

export interface ScopeRepository {
  /** Locks the scopes that exist, in id order. */
  lockByIds(ids: string[]): Promise<Scope[]>;
  incrementRevision(id: string): Promise<void>;
}

export interface RecordRepository {
  findByKeys(keys: RecordKey[]): Promise<StoredRecord[]>;
  listByEntityType(scopeId: string, entityType: EntityType): Promise<StoredRecord[]>;
  /** Returns records in revision order. */
  listPage(query: PageQuery): Promise<PageRecord[]>;
  /**
   * Atomically upserts the records and raises each scope to its greatest revision. Writes nothing
   * and returns false unless all `expectedScopes` are still at their revisions. Requires the lock
   * on any written scope that they do not list.
   */
  saveAll(records: StoredRecord[], expectedScopes?: Scope[]): Promise<boolean>;
  /** `saveAll` for records that are all new, which spares an index lookup for each. */
  createAll(records: StoredRecord[], expectedScopes?: Scope[]): Promise<boolean>;
}

export interface RepositorySet {
  accounts: AccountRepository;
  sessions: SessionRepository;
  loginStates: LoginStateRepository;
  houses: HouseRepository;
  joinCounters: JoinCounterRepository;
  media: MediaRepository;
  scopes: ScopeRepository;
  records: RecordRepository;
}

export interface Repositories extends RepositorySet {
  /** Locks last until `operation` settles. Take them in this order: login state, account, scopes. */
  runInTransaction<Result>(
    operation: (transaction: RepositorySet) => Promise<Result>,
  ): Promise<Result>;
  checkConnection(): Promise<void>;
  /** Tells whether `error` means that the storage is temporarily unreachable or busy. */
  isUnavailableError(error: unknown): boolean;
}
