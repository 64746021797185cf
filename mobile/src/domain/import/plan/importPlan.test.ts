import uniqueId from 'lodash/uniqueId';
import { readImportFile } from '../../../../../dev/fixtures/readImportFile';
import { buildEntity } from '../../../../../dev/fixtures/testRecords';
import type { CalendarEvent, Deadline, ImportExclusion, Subject } from '../../records/records';
import { addMinutesToDateTime } from '../../time/localTime';
import { applyChanges } from '../../timetable/applyChanges';
import type { CalendarEntry } from '../calendar/calendarEntry';
import { parseCalendarFile } from '../parseCalendarFile';
import { buildImportChanges } from './buildImportChanges';
import { buildImportPlan, getGroupSubjectId } from './buildImportPlan';
import { toExcludedRecord, toImportedRecord } from './importedRecords';

type Store = {
  subjects: Subject[];
  events: CalendarEvent[];
  deadlines: Deadline[];
  exclusions: ImportExclusion[];
};

const EMPTY_STORE: Store = { subjects: [], events: [], deadlines: [], exclusions: [] };

function buildEntry(overrides: Partial<CalendarEntry> = {}): CalendarEntry {
  const { startAt = '2027-03-10T10:00' } = overrides;
  const span = { startAt, endAt: addMinutesToDateTime(startAt, 90), isAllDay: false };
  return { ...span, uid: '1', title: 'MA101 Exam', location: '', categories: [], ...overrides };
}

function buildPlan(
  entries: CalendarEntry[],
  { subjects, events, deadlines, exclusions } = EMPTY_STORE,
) {
  const records = [...events, ...deadlines].map(toImportedRecord);
  const excludedRecords = exclusions.map(toExcludedRecord);
  return buildImportPlan(entries, { subjects, records, excludedRecords, generateId: uniqueId });
}

function importEntries(entries: CalendarEntry[], store = EMPTY_STORE): Store {
  const plan = buildPlan(entries, store);
  const { changes } = buildImportChanges(plan, plan.groups, uniqueId);
  return {
    subjects: applyChanges('subject', store.subjects, changes),
    events: applyChanges('calendarEvent', store.events, changes),
    deadlines: applyChanges('deadline', store.deadlines, changes),
    exclusions: applyChanges('importExclusion', store.exclusions, changes),
  };
}

function describeGroups(entries: CalendarEntry[]) {
  const { groups, proposedSubjects } = buildPlan(entries);
  return groups.map((group) => {
    const subject = proposedSubjects.find(({ id }) => id === getGroupSubjectId(group));
    return `${group.entries.length} ${group.kind}: ${subject?.name ?? 'none'}`;
  });
}

describe('proposals', () => {
  it.each([
    ['per-occurrence-utc.ics', ['3 class: Linear Algebra', '1 event: none']],
    ['weekly-rule-no-vtimezone.ics', ['5 class: BIO120', '1 exam: BIO120']],
    ['windows-zone-overrides.ics', ['3 class: Law', '1 event: none']],
    ['deadlines.ics', ['1 assignment: PHY131', '1 assignment: History']],
  ])('for %s are %j', (fileName, expected) => {
    const { entries } = parseCalendarFile(readImportFile(fileName), { timeZone: 'Europe/Berlin' });

    expect(describeGroups(entries)).toEqual(expected);
  });

  it.each([
    ['Übung Analysis 2', '1 class: Analysis 2'],
    ['Lecture 4: Thermodynamics', '1 class: Thermodynamics'],
    ['Droit civil - TD', '1 class: Droit civil'],
    ['Freshers’ fair', '1 event: none'],
  ])('for the title %j is %j', (title, expected) => {
    expect(describeGroups([buildEntry({ title })])).toEqual([expected]);
  });

  it('use an existing subject in any letter case', () => {
    const store = { ...EMPTY_STORE, subjects: [buildEntity('subject')] };

    const { deadlines } = importEntries([buildEntry({ title: 'BIOLOGY exam' })], store);

    expect(deadlines).toMatchObject([{ subjectId: 'subject' }]);
  });

  it('recognize a course code from another calendar', () => {
    const store = importEntries([buildEntry({ uid: 'class', title: 'MA101: Linear Algebra' })]);

    const { subjects } = importEntries([buildEntry({ title: 'Midterm [MA 101]' })], store);

    expect(subjects).toMatchObject([{ name: 'Linear Algebra' }]);
  });
});

describe('records', () => {
  it('give an exam its start, duration and room', () => {
    expect(importEntries([buildEntry({ location: 'Gym' })]).deadlines).toMatchObject([
      { dueAt: '2027-03-10T10:00', hasDueTime: true, durationMinutes: 90, room: 'Gym' },
    ]);
  });

  it('make an all-day assignment due at the end of its last day', () => {
    const span = { startAt: '2027-03-10T00:00', endAt: '2027-03-12T00:00', isAllDay: true };

    const { deadlines } = importEntries([buildEntry({ ...span, title: 'Essay due' })]);

    expect(deadlines).toMatchObject([{ dueAt: '2027-03-11T23:59', hasDueTime: false }]);
  });

  it('keep long text within the field limits', () => {
    const longText = '📚'.repeat(600);
    const entry = buildEntry({ uid: longText, title: `${longText} lecture`, location: longText });

    const { subjects, events } = importEntries([entry]);

    expect(subjects[0]?.name).toBe(`${'📚'.repeat(39)}…`);
    expect(events).toMatchObject([
      { title: `${'📚'.repeat(99)}…`, location: `${'📚'.repeat(99)}…` },
    ]);
    expect(events[0]?.importSource?.length).toBeLessThanOrEqual(500);
  });
});

describe('importing again', () => {
  it.each([
    ['nothing', {}],
    ['the UID', { uid: '2' }],
    ['the title', { title: 'MA101 Final exam' }],
    ['the date', { startAt: '2027-03-24T10:00' }],
  ])('updates a completed deadline when %s changed', (_name, overrides) => {
    const store = importEntries([buildEntry()]);
    const completed = store.deadlines.map((deadline): Deadline => ({
      ...deadline,
      status: 'done',
    }));
    const entry = buildEntry(overrides);

    const { deadlines } = importEntries([entry], { ...store, deadlines: completed });

    expect(deadlines).toMatchObject([{ status: 'done', title: entry.title, dueAt: entry.startAt }]);
  });

  it.each([
    ['in the next term', { startAt: '2027-10-10T10:00' }],
    ['by another entry', { title: 'Law Exam', startAt: '2027-03-11T10:00' }],
  ])('ignores a record whose UID is reused %s', (_name, overrides) => {
    const plan = buildPlan([buildEntry(overrides)], importEntries([buildEntry()]));

    expect(plan.matches.size).toBe(0);
    expect(plan.missingRecords).toEqual([]);
  });

  it('matches a moved entry in a file that regenerates every UID', () => {
    const store = importEntries([buildEntry(), buildEntry({ uid: '2', title: 'Law Exam' })]);
    const movedEntry = buildEntry({ uid: '4', title: 'Law Exam', startAt: '2027-03-17T10:00' });

    const { deadlines } = importEntries([buildEntry({ uid: '3' }), movedEntry], store);

    expect(deadlines).toHaveLength(2);
  });

  it('distinguishes the weeks of a series when its period shifts', () => {
    const buildWeeks = (...days: number[]) =>
      days.map((day) => buildEntry({ startAt: `2027-03-${day}T10:00` }));

    const plan = buildPlan(buildWeeks(17, 24), importEntries(buildWeeks(10, 17)));

    expect(plan.missingRecords).toMatchObject([{ identity: { startAt: '2027-03-10T10:00' } }]);
  });

  it('keeps a kind that the user changed', () => {
    const store = importEntries([buildEntry()]);
    const edited = store.deadlines.map((deadline): Deadline => ({
      ...deadline,
      kind: 'assignment',
    }));

    const { deadlines } = importEntries([buildEntry()], { ...store, deadlines: edited });

    expect(deadlines).toMatchObject([{ kind: 'assignment' }]);
  });

  it('replaces a deadline whose group becomes a class', () => {
    const plan = buildPlan([buildEntry()], importEntries([buildEntry()]));
    const groups = plan.groups.map((group) => ({ ...group, kind: 'class' as const }));

    expect(buildImportChanges(plan, groups, uniqueId)).toMatchObject({
      changes: [{ operation: 'put', entityType: 'calendarEvent' }],
      replacedRecords: [{ entityType: 'deadline' }],
    });
  });
});

describe('importing a deleted record again', () => {
  function importAndDelete(entry: CalendarEntry): Store {
    const store = importEntries([entry]);
    const exclusions = store.deadlines.map(({ id, importSource }) => ({ id, importSource }));
    return { ...store, deadlines: [], exclusions };
  }

  it.each([
    ['nothing', {}],
    ['the UID', { uid: '2' }],
    ['the title', { title: 'MA101 Final exam' }],
    ['the date', { startAt: '2027-03-24T10:00' }],
  ])('skips it when %s changed', (_name, overrides) => {
    const store = importAndDelete(buildEntry());

    expect(importEntries([buildEntry(overrides)], store).deadlines).toEqual([]);
  });

  it('skips it after two successive changes', () => {
    const renamedEntry = buildEntry({ title: 'MA101 Final exam' });
    const store = importEntries([renamedEntry], importAndDelete(buildEntry()));

    expect(importEntries([{ ...renamedEntry, uid: '2' }], store).deadlines).toEqual([]);
  });

  it('imports the other weeks of its series', () => {
    const entries = [buildEntry(), buildEntry({ startAt: '2027-03-17T10:00' })];

    const { deadlines } = importEntries(entries, importAndDelete(buildEntry()));

    expect(deadlines).toMatchObject([{ dueAt: '2027-03-17T10:00' }]);
  });
});
