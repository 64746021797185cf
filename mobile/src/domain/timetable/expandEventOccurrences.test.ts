import { buildEntity } from '../../../../dev/fixtures/testRecords';
import { MARCH } from '../../../test/testTimetable';
import { expandEventOccurrences } from './expandEventOccurrences';

it.each([
  ['returns a single event once', {}, ['03-10 16:00-18:00']],
  [
    'splits an event at midnight',
    { endAt: '2027-03-11T02:00' },
    ['03-10 16:00-23:59', '03-11 00:00-02:00'],
  ],
  ['treats endAt at midnight as exclusive', { endAt: '2027-03-11T00:00' }, ['03-10 16:00-23:59']],
  [
    'returns each date of an all-day event',
    { isAllDay: true, startAt: '2027-03-10T00:00', endAt: '2027-03-12T00:00' },
    ['03-10 00:00-23:59', '03-11 00:00-23:59'],
  ],
  [
    'treats recurrenceEndDate as inclusive',
    { recurrenceEndDate: '2027-03-17' },
    ['03-10 16:00-18:00', '03-17 16:00-18:00'],
  ],
  [
    'returns the end of a weekly occurrence that starts before the range',
    { startAt: '2026-09-06T22:00', endAt: '2026-09-07T02:00', recurrenceEndDate: '2027-02-28' },
    ['03-01 00:00-02:00'],
  ],
  [
    'omits a single event before the range',
    { startAt: '2027-02-24T16:00', endAt: '2027-02-24T18:00' },
    [],
  ],
])('%s', (_title, fields, expectedOccurrences) => {
  const occurrences = expandEventOccurrences([buildEntity('calendarEvent', fields)], MARCH);

  expect(
    occurrences.map(({ date, startTime, endTime }) => `${date.slice(5)} ${startTime}-${endTime}`),
  ).toEqual(expectedOccurrences);
});
