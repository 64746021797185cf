import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Room } from '../../domain/records/records';

export const meals = sqliteTable(
  'meals',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    slot: text({ enum: ['breakfast', 'lunch', 'dinner'] }).notNull(),
    text: text().notNull(),
    ingredients: text(),
  },
  (table) => [index('meals_date').on(table.date)],
);

export const budgets = sqliteTable('budgets', {
  id: text().primaryKey(),
  month: text().notNull(),
  limitCents: integer().notNull(),
});

export const budgetEntries = sqliteTable(
  'budgetEntries',
  {
    id: text().primaryKey(),
    amountCents: integer().notNull(),
    category: text().notNull(),
    date: text().notNull(),
    isIncome: integer({ mode: 'boolean' }).notNull(),
    note: text().notNull(),
  },
  (table) => [index('budgetEntries_date').on(table.date)],
);

export const movements = sqliteTable(
  'movements',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    kind: text().notNull(),
    minutes: integer().notNull(),
  },
  (table) => [index('movements_date').on(table.date)],
);

export const rooms = sqliteTable('rooms', {
  id: text().primaryKey(),
  name: text().notNull(),
  building: text().notNull(),
  lat: real().notNull(),
  lng: real().notNull(),
  freeSlots: text({ mode: 'json' }).$type<Room['freeSlots']>().notNull(),
});
