import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { HouseMember } from '../../domain/records/records';

export const shoppingItems = sqliteTable('shoppingItems', {
  id: text().primaryKey(),
  houseId: text(),
  text: text().notNull(),
  checked: integer({ mode: 'boolean' }).notNull(),
});

export const chores = sqliteTable(
  'chores',
  {
    id: text().primaryKey(),
    houseId: text().notNull(),
    title: text().notNull(),
    assigneeId: text(),
    dueOn: text().notNull(),
    done: integer({ mode: 'boolean' }).notNull(),
    repeatIntervalDays: integer(),
    rotatesAssignee: integer({ mode: 'boolean' }),
  },
  (table) => [index('chores_done_dueOn').on(table.done, table.dueOn)],
);

export const expenses = sqliteTable(
  'expenses',
  {
    id: text().primaryKey(),
    houseId: text().notNull(),
    title: text().notNull(),
    payerId: text().notNull(),
    amountCents: integer().notNull(),
    splitIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    date: text().notNull(),
    category: text(),
  },
  (table) => [index('expenses_date').on(table.date)],
);

export const repayments = sqliteTable('repayments', {
  id: text().primaryKey(),
  houseId: text().notNull(),
  payerId: text().notNull(),
  recipientId: text().notNull(),
  amountCents: integer().notNull(),
  date: text().notNull(),
});

export const houses = sqliteTable('houses', {
  id: text().primaryKey(),
  name: text().notNull(),
  joinCode: text().notNull(),
  ownerId: text().notNull(),
  currency: text().notNull(),
  members: text({ mode: 'json' }).$type<HouseMember[]>().notNull(),
});
