import sortBy from 'lodash/sortBy';
import { TINT_NAMES } from '../../../theme/tints';
import { FIELD_LIMITS } from '../../records/fieldRules.generated';
import type { Subject } from '../../records/records';
import { suggestSubjectColor, suggestSubjectIcon } from '../../subjects/suggestSubjectStyle';
import { foldText } from '../../text/foldText';
import { ENTRY_KINDS, type CalendarEntry, type EntryKind } from '../calendar/calendarEntry';
import { groupToMap } from '../groupToMap';
import { truncateText } from '../truncateText';
import { classifyEntries, findCourseCode, type Classification } from './classifyEntries';
import type { ExcludedRecord, ImportedRecord } from './importedRecords';
import { matchEntries } from './matchEntries';

/** The entries of one course and kind. The user can change the last three fields. */
export type EntryGroup = {
  id: string;
  title: string;
  /** In time order. */
  entries: CalendarEntry[];
  /** The existing or proposed subject that is named after the course. */
  courseSubjectId: string;
  /** True for entries whose records the user deleted. */
  isExcluded: boolean;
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
  exclusions: Map<CalendarEntry, ExcludedRecord>;
  /** The records of this calendar that the file no longer holds, in time order. */
  missingRecords: ImportedRecord[];
};

type PlanContext = {
  subjects: Subject[];
  records: ImportedRecord[];
  excludedRecords: ExcludedRecord[];
  generateId: () => string;
};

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
  { matches, exclusions }: Pick<ImportPlan, 'matches' | 'exclusions'>,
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

  /** Excluded entries are grouped by title, so that one can be selected without the others. */
  function getGroupId({ entry, kind, courseKey }: Classification): string {
    return exclusions.has(entry) ? `${kind} ${courseKey}\n${entry.title}` : `${kind} ${courseKey}`;
  }

  // Classes come first, because their titles give a course its most readable name. Excluded entries
  // come last, so that they take the subject of their course's remaining records.
  const classifications = sortBy(classifyEntries(entries), [
    ({ entry }) => exclusions.has(entry),
    ({ kind }) => ENTRY_KINDS.indexOf(kind),
  ]);
  const membersById = groupToMap(classifications, getGroupId);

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
    const isExcluded = exclusions.has(firstEntry);
    return {
      id,
      title: hasOneTitle ? firstEntry.title : courseName,
      entries: groupedEntries,
      courseSubjectId,
      isExcluded,
      kind: record?.kind ?? kind,
      subjectId: hasSubject ? courseSubjectId : null,
      isSelected: !isExcluded,
    };
  });
  return { groups, proposedSubjects };
}

/** `entries` are in time order. A group that was imported before keeps its kind and subject. */
export function buildImportPlan(entries: CalendarEntry[], context: PlanContext): ImportPlan {
  const recordsByEntry = matchEntries(entries, [...context.records, ...context.excludedRecords]);
  const matches: ImportPlan['matches'] = new Map();
  const exclusions: ImportPlan['exclusions'] = new Map();
  for (const [entry, record] of recordsByEntry) {
    if (record.entityType === 'importExclusion') exclusions.set(entry, record);
    else matches.set(entry, record);
  }
  const matchedRecords = new Set(recordsByEntry.values());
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
    ...groupEntries(entries, { matches, exclusions }, context),
    calendarId,
    matches,
    exclusions,
    missingRecords: sortBy(missingRecords, ({ identity }) => identity.startAt),
  };
}
