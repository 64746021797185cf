import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const semesters = sqliteTable('semesters', {
  id: text().primaryKey(),
  name: text().notNull(),
  start: text().notNull(),
  end: text().notNull(),
  rotationAnchorDate: text().notNull(),
});

export const holidays = sqliteTable('holidays', {
  id: text().primaryKey(),
  name: text().notNull(),
  startDate: text().notNull(),
  endDate: text().notNull(),
  pausesRotation: integer({ mode: 'boolean' }).notNull(),
});

export const subjects = sqliteTable('subjects', {
  id: text().primaryKey(),
  name: text().notNull(),
  color: text().notNull(),
  icon: text().notNull(),
  targetGrade: real(),
});

export const classes = sqliteTable(
  'classes',
  {
    id: text().primaryKey(),
    subjectId: text().notNull(),
    semesterId: text().notNull(),
    weekdays: text({ mode: 'json' }).$type<number[]>().notNull(),
    startTime: text().notNull(),
    endTime: text().notNull(),
    room: text().notNull(),
    rotation: text({ enum: ['all', 'A', 'B'] }).notNull(),
    startDate: text(),
    endDate: text(),
    seriesId: text(),
    createdOn: text(),
  },
  (table) => [index('classes_semesterId').on(table.semesterId)],
);

export const classExceptions = sqliteTable(
  'classExceptions',
  {
    id: text().primaryKey(),
    classId: text().notNull(),
    date: text().notNull(),
    kind: text({ enum: ['cancelled', 'moved'] }).notNull(),
    newDate: text(),
    newStart: text(),
    newEndTime: text(),
    newRoom: text(),
  },
  (table) => [
    index('classExceptions_classId').on(table.classId),
    index('classExceptions_date').on(table.date),
    index('classExceptions_newDate').on(table.newDate),
  ],
);

export const calendarEvents = sqliteTable(
  'calendarEvents',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    startAt: text().notNull(),
    endAt: text().notNull(),
    isAllDay: integer({ mode: 'boolean' }).notNull(),
    location: text().notNull(),
    subjectId: text(),
    recurrenceEndDate: text(),
    seriesId: text(),
    importSource: text(),
  },
  (table) => [
    index('calendarEvents_endAt').on(table.endAt),
    index('calendarEvents_recurrenceEndDate').on(table.recurrenceEndDate),
    index('calendarEvents_subjectId').on(table.subjectId),
  ],
);

export const deadlines = sqliteTable(
  'deadlines',
  {
    id: text().primaryKey(),
    subjectId: text(),
    kind: text({ enum: ['exam', 'assignment'] }).notNull(),
    title: text().notNull(),
    dueAt: text().notNull(),
    hasDueTime: integer({ mode: 'boolean' }).notNull(),
    weight: real().notNull(),
    status: text({ enum: ['open', 'done'] }).notNull(),
    note: text().notNull(),
    durationMinutes: integer(),
    room: text(),
    importSource: text(),
  },
  (table) => [
    index('deadlines_dueAt').on(table.dueAt),
    index('deadlines_status_dueAt').on(table.status, table.dueAt),
    index('deadlines_subjectId').on(table.subjectId),
  ],
);

/** An imported event or deadline that the user deleted. `id` is the id of that record. */
export const importExclusions = sqliteTable('importExclusions', {
  id: text().primaryKey(),
  importSource: text().notNull(),
});

export const dailyFocuses = sqliteTable('dailyFocuses', {
  id: text().primaryKey(),
  date: text().notNull(),
  text: text().notNull(),
  done: integer({ mode: 'boolean' }).notNull(),
});
