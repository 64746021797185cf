import { buildEntity } from '../../../../dev/fixtures/testRecords';
import {
  applyTimetableChanges,
  buildTestTimetable,
  generateId,
  listMarchStarts,
} from '../../../test/testTimetable';
import {
  deleteEventOccurrence,
  editEvent,
  listEventEditScopes,
  propagateEventEdit,
  selectEventOccurrence,
} from './eventChanges';

const event = buildEntity('calendarEvent', { recurrenceEndDate: '2027-03-24' });
const timetable = buildTestTimetable({ classes: [], events: [event] });

it('selects an overnight occurrence by its second date', () => {
  const { occurrence } = selectEventOccurrence(
    { ...event, endAt: '2027-03-11T02:00' },
    '2027-03-18',
  );

  expect(occurrence).toMatchObject({ startAt: '2027-03-17T16:00', endAt: '2027-03-18T02:00' });
});

it.each([
  ['2027-03-10', ['17 16:00', '24 16:00']],
  ['2027-03-17', ['10 16:00', '24 16:00']],
  ['2027-03-24', ['10 16:00', '17 16:00']],
])('deletes only the occurrence of %s', (date, expectedStarts) => {
  const changes = deleteEventOccurrence(selectEventOccurrence(event, date), generateId);

  expect(listMarchStarts(applyTimetableChanges(timetable, changes))).toEqual(expectedStarts);
});

it.each([
  ['one', ['10 16:00', '17 17:00', '24 16:00']],
  ['following', ['10 16:00', '17 17:00', '24 17:00']],
  ['all', ['10 17:00', '17 17:00', '24 17:00']],
])('applies an edit to scope %s', (scope, expectedStarts) => {
  const selection = selectEventOccurrence(event, '2027-03-17');
  const editedEvent = { ...selection.occurrence, startAt: '2027-03-17T17:00' };

  const changes = editEvent(selection, editedEvent, scope, generateId);

  expect(listMarchStarts(applyTimetableChanges(timetable, changes))).toEqual(expectedStarts);
});

it.each([
  ['2027-03-10', { title: 'Choir' }, ['one', 'all']],
  ['2027-03-17', { title: 'Choir' }, ['one', 'following', 'all']],
  ['2027-03-17', { recurrenceEndDate: null }, ['following', 'all']],
])('on %s, an edit of %j has the scopes %j', (date, fields, expectedScopes) => {
  const selection = selectEventOccurrence(event, date);

  expect(listEventEditScopes(selection, { ...selection.occurrence, ...fields })).toEqual(
    expectedScopes,
  );
});

it('has the scope "following" on the first date of a later part', () => {
  const selection = selectEventOccurrence({ ...event, seriesId: 'earlier' });

  expect(listEventEditScopes(selection, selection.occurrence)).toContain('following');
});

it('keeps a deleted week empty when all parts move to an earlier weekday', () => {
  const deletion = deleteEventOccurrence(selectEventOccurrence(event, '2027-03-17'), generateId);
  const splitTimetable = applyTimetableChanges(timetable, deletion);
  const [firstPart, ...otherParts] = splitTimetable.events;
  const selection = selectEventOccurrence(firstPart);
  const editedEvent = { ...firstPart, startAt: '2027-03-09T08:00', endAt: '2027-03-09T09:00' };

  const changes = [
    ...editEvent(selection, editedEvent, 'all', generateId),
    ...propagateEventEdit(selection, editedEvent, 'all', otherParts),
  ];

  expect(listMarchStarts(applyTimetableChanges(splitTimetable, changes))).toEqual([
    '09 08:00',
    '23 08:00',
  ]);
});
