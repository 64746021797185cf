import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const habits = sqliteTable('habits', {
  id: text().primaryKey(),
  name: text().notNull(),
  icon: text().notNull(),
  targetPerWeek: integer().notNull(),
});

export const habitLogs = sqliteTable(
  'habitLogs',
  {
    id: text().primaryKey(),
    habitId: text().notNull(),
    date: text().notNull(),
  },
  (table) => [index('habitLogs_date').on(table.date), index('habitLogs_habitId').on(table.habitId)],
);

export const moods = sqliteTable(
  'moods',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    score: integer().notNull(),
    note: text(),
  },
  (table) => [index('moods_date').on(table.date)],
);

export const sleeps = sqliteTable(
  'sleeps',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    bedAt: text().notNull(),
    wakeAt: text().notNull(),
  },
  (table) => [index('sleeps_date').on(table.date)],
);
