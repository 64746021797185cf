import fc from 'fast-check';
import { buildEntity } from '../../../../dev/fixtures/testRecords';
import { buildTestException, buildTestTimetable } from '../../../test/testTimetable';
import { parseCalendarFile } from '../import/parseCalendarFile';
import { formatCalendarFile } from './formatCalendarFile';
import { listPlannerEntries } from './listPlannerEntries';

const NOW = new Date('2027-03-10T09:00:00Z');
const OPTIONS = { timeZone: 'America/Chicago' };

const entries = listPlannerEntries(
  {
    subjects: [buildEntity('subject', { name: 'Biology, advanced' })],
    timetable: buildTestTimetable({
      semesters: [buildEntity('semester', { start: '2027-03-08', end: '2027-03-21' })],
      exceptions: [buildTestException('2027-03-17')],
      events: [
        buildEntity('calendarEvent', {
          endAt: '2027-03-11T01:00',
          recurrenceEndDate: '2027-03-17',
        }),
      ],
    }),
    deadlines: [
      buildEntity('deadline', { durationMinutes: 90, room: 'Gym' }),
      buildEntity('deadline', {
        id: 'essay',
        kind: 'assignment',
        dueAt: '2027-03-20T23:59',
        hasDueTime: false,
      }),
    ],
  },
  'Class',
);

it('lists every occurrence that is not cancelled', () => {
  expect(entries.map(({ startAt, endAt, categories }) => [categories[0], startAt, endAt])).toEqual([
    ['class', '2027-03-10T10:00', '2027-03-10T11:00'],
    ['event', '2027-03-10T16:00', '2027-03-11T01:00'],
    ['exam', '2027-03-13T09:00', '2027-03-13T10:30'],
    ['event', '2027-03-17T16:00', '2027-03-18T01:00'],
    ['assignment', '2027-03-20T00:00', '2027-03-21T00:00'],
  ]);
});

it('gives the same occurrences when the file is imported again', () => {
  const text = formatCalendarFile(entries, NOW);

  expect(parseCalendarFile(text, OPTIONS)).toEqual({ entries, skippedCount: 0 });
});

it('keeps punctuation and line breaks in titles of any length', () => {
  const unit = fc.constantFrom(',', ';', ':', '\n', '\\', '"', ' ', 'n', 'é', '📚');

  fc.assert(
    fc.property(fc.string({ unit, maxLength: 98, size: 'max' }), (text) => {
      const titledEntries = entries.map((entry) => ({ ...entry, title: `A${text}Z` }));
      const result = parseCalendarFile(formatCalendarFile(titledEntries, NOW), OPTIONS);
      expect(result.entries).toEqual(titledEntries);
    }),
    { seed: 1 },
  );
});
