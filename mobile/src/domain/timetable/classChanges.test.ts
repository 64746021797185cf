import { buildEntity } from '../../../../dev/fixtures/testRecords';
import {
  applyTimetableChanges,
  buildTestException,
  buildTestTimetable,
  generateId,
  listMarchStarts,
} from '../../../test/testTimetable';
import {
  editClass,
  listClassEditScopes,
  propagateClassEdit,
  restoreOccurrence,
} from './classChanges';

const timetableClass = buildEntity('class', { startDate: '2027-03-10', endDate: '2027-03-24' });
const earlierClass = { ...timetableClass, startTime: '09:00' };
const originalDate = '2027-03-17';

function applyToSelection(exceptions, buildChanges) {
  const timetable = buildTestTimetable({ classes: [timetableClass], exceptions });
  return applyTimetableChanges(
    timetable,
    buildChanges({ timetableClass, exceptions, originalDate }),
  );
}

describe('editClass', () => {
  it.each([
    ['one', ['10 10:00', '17 09:00', '24 10:00']],
    ['following', ['10 10:00', '17 09:00', '24 09:00']],
    ['all', ['10 09:00', '17 09:00', '24 09:00']],
  ])('applies an edit to scope %s', (scope, expectedStarts) => {
    const timetable = applyToSelection([], (selection) =>
      editClass(selection, earlierClass, scope, generateId),
    );

    expect(listMarchStarts(timetable)).toEqual(expectedStarts);
  });

  it('does not split a class on its start date', () => {
    const { classes } = applyToSelection([], (selection) =>
      editClass(
        { ...selection, originalDate: '2027-03-10' },
        earlierClass,
        'following',
        generateId,
      ),
    );

    expect(classes).toEqual([earlierClass]);
  });

  it('keeps the cancellations on both sides of a split', () => {
    const exceptions = [buildTestException('2027-03-10'), buildTestException('2027-03-24')];

    const timetable = applyToSelection(exceptions, (selection) =>
      editClass(selection, earlierClass, 'following', generateId),
    );

    expect(listMarchStarts(timetable)).toEqual(['17 09:00']);
  });

  it('keeps the move of an occurrence when its room changes', () => {
    const move = buildTestException(originalDate, {
      kind: 'moved',
      newStart: '14:00',
      newEndTime: '15:00',
    });

    const { exceptions } = applyToSelection([move], (selection) =>
      editClass(selection, { ...timetableClass, room: 'C12' }, 'one', generateId),
    );

    expect(exceptions).toEqual([{ ...move, newRoom: 'C12' }]);
  });
});

describe('restoreOccurrence', () => {
  it.each([
    ['cancelled', '18 10:00'],
    ['moved', '17 10:00'],
  ])('returns a %s occurrence with a newDate to %s', (kind, expectedStart) => {
    const exceptions = [buildTestException(originalDate, { kind, newDate: '2027-03-18' })];

    const timetable = applyToSelection(exceptions, (selection) => [restoreOccurrence(selection)]);

    expect(listMarchStarts(timetable)).toEqual(['10 10:00', expectedStart, '24 10:00']);
  });
});

describe('listClassEditScopes', () => {
  it.each([
    [{ room: 'C12' }, ['one', 'following', 'all']],
    [{ weekdays: [4] }, ['following', 'all']],
    [{ endDate: '2027-03-31' }, ['all']],
    [{}, ['all']],
  ])('for an edit of %j returns %j', (fields, expectedScopes) => {
    const selection = { timetableClass, exceptions: [], originalDate };

    const scopes = listClassEditScopes(
      selection,
      { ...timetableClass, ...fields },
      buildEntity('semester'),
    );

    expect(scopes).toEqual(expectedScopes);
  });

  it('includes "following" on the start date of a later part', () => {
    const part = { ...timetableClass, seriesId: 'earlier' };
    const selection = { timetableClass: part, exceptions: [], originalDate: '2027-03-10' };

    const scopes = listClassEditScopes(
      selection,
      { ...part, weekdays: [4] },
      buildEntity('semester'),
    );

    expect(scopes).toEqual(['following', 'all']);
  });

  it('omits "following" on the start date of the class', () => {
    const selection = { timetableClass, exceptions: [], originalDate: '2027-03-10' };

    expect(listClassEditScopes(selection, earlierClass, buildEntity('semester'))).toEqual([
      'one',
      'all',
    ]);
  });
});

describe('propagateClassEdit', () => {
  it.each([
    ['one', []],
    ['following', ['later']],
    ['all', ['earlier', 'later']],
  ])('with scope %s updates the parts %j', (scope, expectedIds) => {
    const part = { ...timetableClass, seriesId: 'earlier' };
    const classes = [
      buildEntity('class', { id: 'earlier', endDate: '2027-03-09' }),
      part,
      buildEntity('class', { id: 'later', seriesId: 'earlier', startDate: '2027-03-25' }),
      buildEntity('class', { id: 'unrelated' }),
    ];
    const selection = { timetableClass: part, exceptions: [], originalDate };

    const changes = propagateClassEdit(selection, { ...part, room: 'C12' }, scope, classes);

    expect(changes).toMatchObject(expectedIds.map((id) => ({ id, fields: { room: 'C12' } })));
  });
});
