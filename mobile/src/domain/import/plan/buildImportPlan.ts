import sortBy from 'lodash/sortBy';
import { TINT_NAMES } from '../../../theme/tints';
import { FIELD_LIMITS } from '../../records/fieldRules.generated';
import type { Subject } from '../../records/records';
import { suggestSubjectColor, suggestSubjectIcon } from '../../subjects/suggestSubjectStyle';
import { foldText } from '../../text/foldText';
import { ENTRY_KINDS, type CalendarEntry, type EntryKind } from '../calendar/calendarEntry';
import { groupToMap } from '../groupToMap';
import { truncateText } from '../truncateText';
import { classifyEntries, findCourseCode } from './classifyEntries';
import type { ImportedRecord } from './importedRecords';
import { matchEntries } from './matchEntries';

/** The entries of one course and kind. The user can change the last three fields. */
export type EntryGroup = {
  id: string;
  title: string;
  /** In time order. */
  entries: CalendarEntry[];
  /** The existing or proposed subject that is named after the course. */
  courseSubjectId: string;
  kind: EntryKind;
  subjectId: string | null;
  isSelected: boolean;
};

export type ImportPlan = {
  calendarId: string;
  groups: EntryGroup[];
  /** Each is created only if a selected group uses it. */
  proposedSubjects: Subject[];
  matches: Map<CalendarEntry, ImportedRecord>;
  /** The records of this calendar that the file no longer holds, in time order. */
  missingRecords: ImportedRecord[];
};

type PlanContext = { subjects: Subject[]; records: ImportedRecord[]; generateId: () => string };

/** An event has no subject, and a class always has one. */
export function getGroupSubjectId({ kind, subjectId, courseSubjectId }: EntryGroup): string | null {
  if (kind === 'event') return null;
  return kind === 'class' ? (subjectId ?? courseSubjectId) : subjectId;
}

/** Indexes subject ids by name, and by the course codes in their names and imported titles. */
function indexSubjectIds(subjects: Subject[], records: ImportedRecord[]): Map<string, string> {
  const subjectIds = new Map<string, string>();
  const recordsBySubjectId = groupToMap(records, ({ subjectId }) => subjectId ?? '');
  for (const { id, name } of subjects) {
    const titles = new Set(recordsBySubjectId.get(id)?.map(({ title }) => title));
    for (const code of [name, ...titles].map(findCourseCode)) {
      if (code) subjectIds.set(foldText(code), id);
    }
    subjectIds.set(foldText(name), id);
  }
  return subjectIds;
}

function groupEntries(
  entries: CalendarEntry[],
  matches: ImportPlan['matches'],
  { subjects, records, generateId }: PlanContext,
): Pick<ImportPlan, 'groups' | 'proposedSubjects'> {
  const subjectIds = indexSubjectIds(subjects, records);
  const proposedSubjects: Subject[] = [];

  function proposeSubject(name: string): string {
    const id = generateId();
    proposedSubjects.push({
      id,
      name: truncateText(name.replace(/\s+/g, ' '), FIELD_LIMITS.subject.name),
      icon: suggestSubjectIcon(name),
      color: suggestSubjectColor([...subjects, ...proposedSubjects.slice(1 - TINT_NAMES.length)]),
      targetGrade: null,
    });
    return id;
  }

  // Classes come first, because their titles give a course its most readable name.
  const classifications = sortBy(classifyEntries(entries), ({ kind }) => ENTRY_KINDS.indexOf(kind));
  const membersById = groupToMap(classifications, ({ kind, courseKey }) => `${kind} ${courseKey}`);

  const groups = [...membersById].map(([id, members]): EntryGroup => {
    const [{ entry: firstEntry, kind, courseKey, courseName, hasCourse }] = members;
    const groupedEntries = members.map(({ entry }) => entry);
    const record = groupedEntries.map((entry) => matches.get(entry)).find(Boolean);
    const previousSubjectId = subjects.find((subject) => subject.id === record?.subjectId)?.id;
    const knownSubjectId =
      previousSubjectId ?? subjectIds.get(courseKey) ?? subjectIds.get(foldText(courseName));
    const courseSubjectId = knownSubjectId ?? proposeSubject(courseName);
    if (hasCourse)
      subjectIds.set(courseKey, courseSubjectId).set(foldText(courseName), courseSubjectId);
    const hasSubject = record ? record.subjectId !== null : hasCourse || Boolean(knownSubjectId);
    const hasOneTitle = groupedEntries.every(({ title }) => title === firstEntry.title);
    return {
      id,
      title: hasOneTitle ? firstEntry.title : courseName,
      entries: groupedEntries,
      courseSubjectId,
      kind: record?.kind ?? kind,
      subjectId: hasSubject ? courseSubjectId : null,
      isSelected: true,
    };
  });
  return { groups, proposedSubjects };
}

/** `entries` are in time order. A group that was imported before keeps its kind and subject. */
export function buildImportPlan(entries: CalendarEntry[], context: PlanContext): ImportPlan {
  const matches = matchEntries(entries, context.records);
  const matchedRecords = new Set(matches.values());
  // File names and PRODID do not identify a calendar, so the records that it shares do.
  const [calendarId = context.generateId()] =
    sortBy(
      [...groupToMap([...matchedRecords], (record) => record.calendarId)],
      ([, records]) => -records.length,
    )[0] ?? [];
  const missingRecords = context.records.filter(
    (record) => record.calendarId === calendarId && !matchedRecords.has(record),
  );
  return {
    ...groupEntries(entries, matches, context),
    calendarId,
    matches,
    missingRecords: sortBy(missingRecords, ({ identity }) => identity.startAt),
  };
}
