import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { FieldValues } from '../../domain/records/changes';
import type { EntityType } from '../../domain/records/records';

/** Local changes that the server has not acknowledged, in commit order. */
export const outbox = sqliteTable(
  'outbox',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    scopeId: text().notNull(),
    entityType: text().$type<EntityType>().notNull(),
    id: text().notNull(),
    timestamp: text().notNull(),
    fields: text({ mode: 'json' }).$type<FieldValues>().notNull(),
    rejectionCode: text(),
  },
  (table) => [index('outbox_id').on(table.id)],
);

/** Holds exactly one row. */
export const syncState = sqliteTable('syncState', {
  deviceId: text().primaryKey(),
  accountId: text().notNull().unique(),
  cursors: text({ mode: 'json' }).$type<Record<string, number>>().notNull(),
  /** Server time minus device time. */
  clockOffsetMs: integer().notNull(),
  /** The greatest timestamp that this device has issued or received. */
  lastTimestamp: text().notNull(),
  /** The greatest timestamp received from the server, which a wrong device clock cannot skew. */
  lastServerTimestamp: text().notNull(),
  lastSyncedAt: text(),
});

export type OutboxEntry = typeof outbox.$inferSelect;
export type SyncState = typeof syncState.$inferSelect;
