import type { Orm } from '../../database/openDatabase';
import { readRows } from '../../database/rows';
import type { ReminderItem } from '../../domain/reminders/reminders';
import type { LocalDate } from '../../domain/time/localDate';
import { getDatePart } from '../../domain/time/localTime';
import { buildSchedule } from '../../domain/timetable/schedule';
import type { ReminderPayload } from '../../services/push';
import { readTimetable } from '../schedule/readTimetable';

type RootParamList = ReactNavigation.RootParamList;
type RootRoute = {
  [Name in keyof RootParamList]: { name: Name; params: RootParamList[Name] };
}[keyof RootParamList];

export function toReminderPayload({ type, id, startsAt }: ReminderItem): ReminderPayload {
  return { type, id, date: getDatePart(startsAt) };
}

async function readScheduleRoute(
  orm: Orm,
  itemKey: string,
  date: LocalDate,
): Promise<RootRoute | null> {
  const range = { start: date, end: date };
  const schedule = buildSchedule(await readTimetable(orm, range), range, {
    includesCancelled: true,
  });
  const source = schedule.find(({ key }) => key === itemKey)?.source;

  if (!source) return null;
  return source.type === 'class'
    ? { name: 'ClassEditor', params: { classId: source.classId, date: source.originalDate } }
    : { name: 'EventEditor', params: { eventId: source.eventId, date } };
}

/** Resolves with `null` when the payload's item no longer exists. */
export async function readPayloadRoute(
  orm: Orm,
  { type, id, date }: ReminderPayload,
): Promise<RootRoute | null> {
  if (type === 'timer') return { name: 'Focus', params: {} };
  if (!id || !date) return null;

  switch (type) {
    case 'class':
    case 'event':
      return readScheduleRoute(orm, id, date);
    case 'exam':
    case 'assignment': {
      const [deadline] = await readRows(orm, 'deadline', [id]);
      return deadline ? { name: 'DeadlineEditor', params: { deadlineId: id } } : null;
    }
    case 'studyBlock': {
      const [block] = await readRows(orm, 'studyBlock', [id]);
      return block ? { name: 'StudyBlockEditor', params: { studyBlockId: id } } : null;
    }
    case 'checkIn':
      return { name: 'MoodEditor', params: { date } };
    default:
      return null;
  }
}
