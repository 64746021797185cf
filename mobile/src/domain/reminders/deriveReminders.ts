import sortBy from 'lodash/sortBy';
import type { Deadline } from '../records/records';
import type { StudyBlockWithDeadline } from '../revision/studyBlocks';
import { addDaysToDate, listDates, type LocalDate } from '../time/localDate';
import {
  addMinutesToDateTime,
  combineDateTime,
  END_OF_DAY,
  getDatePart,
  START_OF_DAY,
  type LocalDateTime,
  type LocalTime,
} from '../time/localTime';
import { getStartDateTime, type ScheduleItem } from '../timetable/schedule';
import { moveOutOfQuietHours } from './quietHours';
import type { DerivedReminder, ReminderItem } from './reminders';
import type { ReminderSettings } from './reminderSettings';

const DUE_DATE_TRIGGER_TIME: LocalTime = '07:30';
const MIN_DEADLINE_LEAD_MINUTES = 60;
const EXPIRY_MINUTES_AFTER_START = 5;

/** Check-ins stop after this many days without a launch. */
const CHECK_IN_DAY_COUNT = 7;

export type ReminderSources = {
  today: LocalDate;
  /** In time order, without cancelled classes. */
  schedule: ScheduleItem[];
  deadlines: Deadline[];
  studyBlocks: StudyBlockWithDeadline[];
  hasMoodToday: boolean;
};

function createReminder(
  item: ReminderItem,
  triggerAt: LocalDateTime,
  expiresAt: LocalDateTime,
): DerivedReminder {
  return { id: `${item.type}_${item.id}_${triggerAt}`, item, triggerAt, expiresAt };
}

function createTimedReminder(item: ReminderItem, leadMinutes: number): DerivedReminder {
  return createReminder(
    item,
    moveOutOfQuietHours(addMinutesToDateTime(item.startsAt, -leadMinutes), item.startsAt),
    addMinutesToDateTime(item.startsAt, EXPIRY_MINUTES_AFTER_START),
  );
}

/** True for the second half of a double lesson. */
function isContinuation(item: ScheduleItem, previousItem: ScheduleItem | undefined): boolean {
  return (
    item.date === previousItem?.date &&
    item.startTime === previousItem.endTime &&
    item.subjectId === previousItem.subjectId &&
    item.title === previousItem.title &&
    item.location === previousItem.location
  );
}

function deriveScheduleReminders(
  { schedule }: ReminderSources,
  settings: ReminderSettings,
): DerivedReminder[] {
  return schedule.flatMap((item, index) => {
    const { key, title, subjectId, location } = item;
    const type = subjectId === null ? 'event' : 'class';
    const { isEnabled, leadMinutes } = settings[type];
    // An all-day event and each later day of a multi-day event start at START_OF_DAY.
    const hasTime = item.startTime !== START_OF_DAY;
    if (!isEnabled || !hasTime || isContinuation(item, schedule[index - 1])) return [];

    return createTimedReminder(
      { type, id: key, startsAt: getStartDateTime(item), hasTime, title, subjectId, location },
      leadMinutes,
    );
  });
}

function calculateDueDateTrigger(dueAt: LocalDateTime): LocalDateTime {
  const morningAt = combineDateTime(getDatePart(dueAt), DUE_DATE_TRIGGER_TIME);
  const latestAt = addMinutesToDateTime(dueAt, -MIN_DEADLINE_LEAD_MINUTES);
  return moveOutOfQuietHours(morningAt < latestAt ? morningAt : latestAt, dueAt);
}

function deriveDeadlineReminders(
  { id, kind, status, title, subjectId, room, dueAt, hasDueTime }: Deadline,
  { isEnabled, leadDays, time, repeatsOnDueDate }: ReminderSettings['deadline'],
): DerivedReminder[] {
  if (!isEnabled || status === 'done') return [];

  const item: ReminderItem = {
    type: kind,
    id,
    startsAt: dueAt,
    hasTime: hasDueTime,
    title,
    subjectId,
    location: room,
  };
  const firstTriggerAt = combineDateTime(addDaysToDate(getDatePart(dueAt), -leadDays), time);
  const secondTriggerAt = calculateDueDateTrigger(dueAt);
  if (!repeatsOnDueDate || secondTriggerAt <= firstTriggerAt) {
    return [createReminder(item, firstTriggerAt, dueAt)];
  }
  return [
    createReminder(item, firstTriggerAt, secondTriggerAt),
    createReminder(item, secondTriggerAt, dueAt),
  ];
}

function deriveStudyBlockReminders(
  { id, start, done, deadline: { status, title, subjectId } }: StudyBlockWithDeadline,
  { isEnabled, leadMinutes }: ReminderSettings['studyBlock'],
): DerivedReminder[] {
  if (!isEnabled || done || status === 'done') return [];
  return [
    createTimedReminder(
      { type: 'studyBlock', id, startsAt: start, hasTime: true, title, subjectId },
      leadMinutes,
    ),
  ];
}

function deriveCheckInReminders(
  { today, hasMoodToday }: ReminderSources,
  { isEnabled, time }: ReminderSettings['checkIn'],
): DerivedReminder[] {
  if (!isEnabled) return [];

  const dates = listDates({
    start: hasMoodToday ? addDaysToDate(today, 1) : today,
    end: addDaysToDate(today, CHECK_IN_DAY_COUNT - 1),
  });
  return dates.map((date) => {
    const startsAt = combineDateTime(date, time);
    const item: ReminderItem = { type: 'checkIn', id: date, startsAt, hasTime: false };
    return createReminder(item, startsAt, combineDateTime(date, END_OF_DAY));
  });
}

/** Returns every reminder of `sources`, past ones included, in order of `triggerAt`. */
export function deriveReminders(
  sources: ReminderSources,
  settings: ReminderSettings,
): DerivedReminder[] {
  const { deadlines, studyBlocks } = sources;
  return sortBy(
    [
      ...deadlines.flatMap((deadline) => deriveDeadlineReminders(deadline, settings.deadline)),
      ...deriveScheduleReminders(sources, settings),
      ...studyBlocks.flatMap((block) => deriveStudyBlockReminders(block, settings.studyBlock)),
      ...deriveCheckInReminders(sources, settings.checkIn),
    ],
    'triggerAt',
  );
}
