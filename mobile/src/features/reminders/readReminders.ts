import { and, eq, gte } from 'drizzle-orm';
import type { DataType, Orm } from '../../database/openDatabase';
import { readRows } from '../../database/rows';
import { deadlines as deadlineTable } from '../../database/tables/planner.tables';
import { deriveReminders } from '../../domain/reminders/deriveReminders';
import type { DerivedReminder } from '../../domain/reminders/reminders';
import type { ReminderSettings } from '../../domain/reminders/reminderSettings';
import { addDaysToDate, type LocalDate } from '../../domain/time/localDate';
import { readStudyBlocks } from '../revision/readStudyBlocks';
import { readSchedule, TIMETABLE_TYPES } from '../schedule/readTimetable';

export const REMINDER_SOURCE_TYPES: DataType[] = [
  ...TIMETABLE_TYPES,
  'deadline',
  'studyBlock',
  'mood',
];

/** Reaches the first class after a summer holiday. */
export const SCHEDULING_DAY_COUNT = 90;

type ReminderQuery = {
  today: LocalDate;
  /** Limits classes, events and study blocks. Deadlines are read without a limit. */
  dayCount: number;
  settings: ReminderSettings;
};

export async function readReminders(
  orm: Orm,
  { today, dayCount, settings }: ReminderQuery,
): Promise<DerivedReminder[]> {
  const range = { start: today, end: addDaysToDate(today, dayCount) };
  const [schedule, deadlines, studyBlocks, moods] = await Promise.all([
    readSchedule(orm, range),
    orm
      .select()
      .from(deadlineTable)
      .where(and(eq(deadlineTable.status, 'open'), gte(deadlineTable.dueAt, today))),
    readStudyBlocks(orm, range),
    readRows(orm, 'mood', [today]),
  ]);
  return deriveReminders(
    { today, schedule, deadlines, studyBlocks, hasMoodToday: moods.length > 0 },
    settings,
  );
}
