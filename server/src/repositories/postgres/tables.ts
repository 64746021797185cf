import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Account, Locale } from '../../validations/account.schemas.js';
import type { EntityType } from '../../validations/entity.schemas.js';

const WITH_TIMEZONE = { withTimezone: true } as const;
const CASCADE = { onDelete: 'cascade' } as const;

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** One row per account and per house. Deleting it deletes everything that belongs to either. */
export const scopes = pgTable('scopes', {
  id: uuid('id').primaryKey(),
  revision: bigint('revision', { mode: 'number' }).notNull().default(0),
});

export const accounts = pgTable('accounts', {
  id: uuid('id')
    .primaryKey()
    .references(() => scopes.id, CASCADE),
  email: text('email').notNull().unique(),
  displayName: text('display_name').notNull(),
  createdAt: timestamp('created_at', WITH_TIMEZONE).notNull(),
  trialEndsAt: timestamp('trial_ends_at', WITH_TIMEZONE).notNull(),
  locale: text('locale').$type<Locale>().notNull(),
  theme: text('theme').$type<Account['theme']>().notNull(),
  darkMode: text('dark_mode').$type<Account['darkMode']>().notNull(),
  currency: text('currency'),
  avatarUrl: text('avatar_url'),
  hasCompletedSetup: boolean('has_completed_setup').notNull(),
});

export const authSessions = pgTable(
  'auth_sessions',
  {
    id: uuid('id').primaryKey(),
    accountId: uuid('account_id')
      .notNull()
      .references(() => accounts.id, CASCADE),
    expiresAt: timestamp('expires_at', WITH_TIMEZONE).notNull(),
  },
  (table) => [index('auth_sessions_account_id_index').on(table.accountId)],
);

export const loginStates = pgTable('login_states', {
  email: text('email').primaryKey(),
  locale: text('locale').$type<Locale>().notNull(),
  codeHash: text('code_hash'),
  codeExpiresAt: timestamp('code_expires_at', WITH_TIMEZONE).notNull(),
  codeAttemptCount: integer('code_attempt_count').notNull(),
  hourEndsAt: timestamp('hour_ends_at', WITH_TIMEZONE).notNull(),
  hourlySendCount: integer('hourly_send_count').notNull(),
  dayEndsAt: timestamp('day_ends_at', WITH_TIMEZONE).notNull(),
  dailySendCount: integer('daily_send_count').notNull(),
  dailyFailureCount: integer('daily_failure_count').notNull(),
});

export const houses = pgTable(
  'houses',
  {
    id: uuid('id')
      .primaryKey()
      .references(() => scopes.id, CASCADE),
    name: text('name').notNull(),
    joinCode: text('join_code').notNull().unique(),
    ownerId: uuid('owner_id')
      .notNull()
      .references(() => accounts.id),
    currency: text('currency').notNull(),
  },
  (table) => [index('houses_owner_id_index').on(table.ownerId)],
);

export const houseMembers = pgTable(
  'house_members',
  {
    accountId: uuid('account_id')
      .primaryKey()
      .references(() => accounts.id, CASCADE),
    houseId: uuid('house_id')
      .notNull()
      .references(() => houses.id, CASCADE),
    joinedAt: timestamp('joined_at', WITH_TIMEZONE).notNull(),
  },
  (table) => [index('house_members_house_id_index').on(table.houseId)],
);

export const joinCounters = pgTable('join_counters', {
  accountId: uuid('account_id')
    .primaryKey()
    .references(() => accounts.id, CASCADE),
  hourEndsAt: timestamp('hour_ends_at', WITH_TIMEZONE).notNull(),
  attemptCount: integer('attempt_count').notNull(),
});

export const media = pgTable('media', {
  id: uuid('id').primaryKey(),
  accountId: uuid('account_id')
    .notNull()
    .unique()
    .references(() => accounts.id, CASCADE),
  content: bytea('content').notNull(),
});

export const records = pgTable(
  'records',
  {
    scopeId: uuid('scope_id')
      .notNull()
      .references(() => scopes.id, CASCADE),
    entityType: text('entity_type').$type<EntityType>().notNull(),
    id: text('id').notNull(),
    revision: bigint('revision', { mode: 'number' }).notNull(),
    // json rather than jsonb: the values are only relayed, so converting them would be wasted work.
    fields: json('fields').$type<Record<string, unknown>>().notNull(),
    maxTimestamp: text('max_timestamp').notNull(),
    olderTimestamps: json('older_timestamps').$type<Record<string, string>>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.scopeId, table.entityType, table.id] }),
    uniqueIndex('records_scope_id_revision_index').on(table.scopeId, table.revision),
  ],
);
