import { createDeadline } from '../../deadlines/createDeadline';
import { createDue } from '../../deadlines/dueDates';
import { deleteRecord, putRecord, updateRecord, type Change } from '../../records/changes';
import { FIELD_LIMITS } from '../../records/fieldRules.generated';
import type { Deadline } from '../../records/records';
import {
  addMinutesToDateTime,
  countMinutesBetween,
  getDatePart,
  getTimePart,
  MINUTES_PER_HOUR,
} from '../../time/localTime';
import { isValidSpan } from '../../timetable/eventSpan';
import type { CalendarEntry } from '../calendar/calendarEntry';
import { truncateText } from '../truncateText';
import { getGroupSubjectId, type EntryGroup, type ImportPlan } from './buildImportPlan';
import { formatImportSource, type ImportedRecord } from './importedRecords';

type Target = { id: string; isNew: boolean; subjectId: string | null; importSource: string };

export type ImportChanges = {
  changes: Change[];
  /** Records to delete, because their entries turned from events into deadlines or back. */
  replacedRecords: ImportedRecord[];
};

export function hasOverlongText({ title, location }: CalendarEntry): boolean {
  const limits = FIELD_LIMITS.calendarEvent;
  return title.length > limits.title.maxLength || location.length > limits.location.maxLength;
}

function buildEventChange(entry: CalendarEntry, { id, isNew, ...references }: Target): Change {
  const { startAt, endAt, isAllDay } = entry;
  const fields = {
    ...references,
    title: truncateText(entry.title, FIELD_LIMITS.calendarEvent.title),
    location: truncateText(entry.location, FIELD_LIMITS.calendarEvent.location),
    startAt,
    endAt: isValidSpan(entry) ? endAt : addMinutesToDateTime(startAt, MINUTES_PER_HOUR),
    isAllDay,
  };
  return isNew
    ? putRecord('calendarEvent', { ...fields, id, recurrenceEndDate: null, seriesId: null })
    : updateRecord('calendarEvent', id, fields);
}

function buildDeadlineChange(
  entry: CalendarEntry,
  kind: Deadline['kind'],
  { id, isNew, ...references }: Target,
): Change {
  const { startAt, endAt, isAllDay, location } = entry;
  const limits = FIELD_LIMITS.deadline;
  // An exam is due when it starts, and an assignment when its period ends.
  const lastAt = isAllDay ? addMinutesToDateTime(endAt, -1) : endAt;
  const dueAt = kind === 'exam' ? startAt : lastAt;
  const minutes = kind === 'exam' && !isAllDay ? countMinutesBetween(startAt, endAt) : 0;
  const fields = {
    ...references,
    ...createDue(getDatePart(dueAt), isAllDay ? null : getTimePart(dueAt)),
    // What the file leaves empty does not overwrite what the user has entered.
    ...(minutes > 0 && { durationMinutes: Math.min(minutes, limits.durationMinutes.maximum) }),
    ...(location !== '' && { room: truncateText(location, limits.room) }),
    title: truncateText(entry.title, limits.title),
    kind,
  };
  return isNew
    ? putRecord('deadline', createDeadline({ ...fields, id }))
    : updateRecord('deadline', id, fields);
}

/** Selecting a group deletes its exclusions. Otherwise they follow the file, as a record does. */
function buildExclusionChanges(plan: ImportPlan, { entries, isSelected }: EntryGroup): Change[] {
  return entries.flatMap((entry) => {
    const exclusion = plan.exclusions.get(entry);
    if (!exclusion) return [];
    return isSelected
      ? deleteRecord('importExclusion', exclusion.id)
      : updateRecord('importExclusion', exclusion.id, {
          importSource: formatImportSource(plan.calendarId, entry),
        });
  });
}

/** `groups` are those of `plan`, in the same order, as the user has edited them. */
export function buildImportChanges(
  plan: ImportPlan,
  groups: EntryGroup[],
  generateId: () => string,
): ImportChanges {
  const usedSubjectIds = new Set(groups.filter((group) => group.isSelected).map(getGroupSubjectId));
  const newSubjects = plan.proposedSubjects.filter(({ id }) => usedSubjectIds.has(id));
  const changes = newSubjects.map((subject) => putRecord('subject', subject));
  const replacedRecords: ImportedRecord[] = [];

  for (const [index, group] of groups.entries()) {
    if (group.isExcluded) changes.push(...buildExclusionChanges(plan, group));
    if (!group.isSelected) continue;
    const proposal = plan.groups[index];
    const groupValues = { kind: group.kind, subjectId: getGroupSubjectId(group) };
    const overridesRecords =
      group.kind !== proposal?.kind ||
      group.subjectId !== proposal.subjectId ||
      newSubjects.some(({ id }) => id === groupValues.subjectId);

    for (const entry of group.entries) {
      const record = plan.matches.get(entry);
      const { kind, subjectId } = record && !overridesRecords ? record : groupValues;
      const isDeadline = kind === 'exam' || kind === 'assignment';
      const isUpdate = record?.entityType === (isDeadline ? 'deadline' : 'calendarEvent');
      if (record && !isUpdate) replacedRecords.push(record);
      const target = {
        id: record && isUpdate ? record.id : generateId(),
        isNew: !isUpdate,
        subjectId,
        importSource: formatImportSource(plan.calendarId, entry),
      };
      changes.push(
        isDeadline ? buildDeadlineChange(entry, kind, target) : buildEventChange(entry, target),
      );
    }
  }
  return { changes, replacedRecords };
}
