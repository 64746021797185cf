import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const focusSessions = sqliteTable(
  'focusSessions',
  {
    id: text().primaryKey(),
    subjectId: text(),
    startedAt: text().notNull(),
    minutes: integer().notNull(),
    completed: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('focusSessions_startedAt').on(table.startedAt)],
);

export const studyBlocks = sqliteTable(
  'studyBlocks',
  {
    id: text().primaryKey(),
    deadlineId: text().notNull(),
    start: text().notNull(),
    minutes: integer().notNull(),
    done: integer({ mode: 'boolean' }).notNull(),
    isPinned: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [
    index('studyBlocks_start').on(table.start),
    index('studyBlocks_deadlineId').on(table.deadlineId),
  ],
);

export const revisionSettings = sqliteTable('revisionSettings', {
  id: text().primaryKey(),
  dailyMinutes: integer().notNull(),
  restWeekdays: text({ mode: 'json' }).$type<number[]>().notNull(),
  includesAssignments: integer({ mode: 'boolean' }).notNull(),
});

export const grades = sqliteTable(
  'grades',
  {
    id: text().primaryKey(),
    subjectId: text().notNull(),
    title: text().notNull(),
    score: real().notNull(),
    weight: real().notNull(),
    date: text().notNull(),
    deadlineId: text(),
  },
  (table) => [index('grades_subjectId').on(table.subjectId)],
);

export const decks = sqliteTable('decks', {
  id: text().primaryKey(),
  name: text().notNull(),
  subjectId: text(),
  newCardsPerDay: integer(),
});

export const cards = sqliteTable(
  'cards',
  {
    id: text().primaryKey(),
    deckId: text().notNull(),
    front: text().notNull(),
    back: text().notNull(),
    intervalDays: integer().notNull(),
    ease: real().notNull(),
    dueOn: text().notNull(),
    firstReviewedOn: text(),
  },
  (table) => [
    index('cards_deckId_id').on(table.deckId, table.id),
    index('cards_deckId_firstReviewedOn_dueOn').on(
      table.deckId,
      table.firstReviewedOn,
      table.dueOn,
    ),
  ],
);

export const gameResults = sqliteTable(
  'gameResults',
  {
    id: text().primaryKey(),
    gameId: text().notNull(),
    score: integer().notNull(),
    playedAt: text().notNull(),
  },
  (table) => [index('gameResults_gameId_score').on(table.gameId, table.score)],
);
