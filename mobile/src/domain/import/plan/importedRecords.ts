import type { CalendarEvent, Deadline, ImportExclusion } from '../../records/records';
import { foldText } from '../../text/foldText';
import type { LocalDateTime } from '../../time/localTime';
import type { CalendarEntry, EntryKind } from '../calendar/calendarEntry';
import { truncateText } from '../truncateText';

/** Two parts of this length, an id and a date-time fit the 500 characters of `importSource`. */
const PART_LIMIT = { maxLength: 200 };

/** An entry as its file stated it. Editing the record in the app does not change this. */
export type EntryIdentity = { startAt: LocalDateTime; uid: string; label: string };

/** The parsed `importSource` of a record. */
export type ImportSource = {
  /** Shared by the records that came from versions of one calendar. */
  calendarId: string;
  identity: EntryIdentity;
};

/** A record that an earlier import created. */
export type ImportedRecord = ImportSource & {
  entityType: 'calendarEvent' | 'deadline';
  id: string;
  kind: EntryKind;
  subjectId: string | null;
  title: string;
};

/** What remains of an imported record that the user deleted. */
export type ExcludedRecord = ImportSource & { entityType: 'importExclusion'; id: string };

export function getEntryIdentity({
  startAt,
  uid,
  title,
  categories,
}: CalendarEntry): EntryIdentity {
  const normalizePart = (text: string): string =>
    truncateText(text.replace(/\s+/g, ' '), PART_LIMIT);
  // Moodle gives the deadlines of different courses one title, and names the course as a category.
  const label = foldText([title, ...categories].join(' '));
  return { startAt, uid: normalizePart(uid), label: normalizePart(label) };
}

export function formatImportSource(calendarId: string, entry: CalendarEntry): string {
  const { startAt, uid, label } = getEntryIdentity(entry);
  return [calendarId, startAt, uid, label].join('\n');
}

function parseImportSource(importSource: string | null): ImportSource {
  const [calendarId = '', startAt = '', uid = '', label = ''] = importSource?.split('\n') ?? [];
  return { calendarId, identity: { startAt, uid, label } };
}

export function getEntryKind(record: Pick<CalendarEvent, 'subjectId'> | Deadline): EntryKind {
  if ('kind' in record) return record.kind;
  return record.subjectId ? 'class' : 'event';
}

export function toImportedRecord(record: CalendarEvent | Deadline): ImportedRecord {
  const { id, subjectId, title, importSource } = record;
  return {
    entityType: 'kind' in record ? 'deadline' : 'calendarEvent',
    id,
    kind: getEntryKind(record),
    subjectId,
    title,
    ...parseImportSource(importSource),
  };
}

export function toExcludedRecord({ id, importSource }: ImportExclusion): ExcludedRecord {
  return { entityType: 'importExclusion', id, ...parseImportSource(importSource) };
}
