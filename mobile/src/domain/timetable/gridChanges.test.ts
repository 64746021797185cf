import { buildEntity } from '../../../../dev/fixtures/testRecords';
import {
  applyTimetableChanges,
  buildTestException,
  buildTestTimetable,
  generateId,
  listMarchStarts,
} from '../../../test/testTimetable';
import { copyClasses, copyWeekAToB, movePeriod, toggleCell } from './gridChanges';
import { buildSchedule } from './schedule';

const period = { startTime: '10:00', endTime: '11:00' };
const artClass = buildEntity('class', { subjectId: 'art', weekdays: [1, 3] });

/** 8 March starts week A, and 15 March week B. */
function listRotationClasses(timetable) {
  return buildSchedule(timetable, { start: '2027-03-08', end: '2027-03-21' }).map(
    ({ date, subjectId }) => `${date.slice(8)} ${subjectId}`,
  );
}

function buildGrid(timetable, options = { keepsPastDates: false }) {
  return { ...timetable, semester: timetable.semesters[0], today: '2027-03-15', ...options };
}

function toggleWednesday(timetable, rotation, subjectId, options?) {
  const { changes } = toggleCell(
    buildGrid(timetable, options),
    { weekday: 3, period, rotation },
    { subjectId, room: '' },
    generateId,
  );
  return applyTimetableChanges(timetable, changes);
}

describe('toggleCell', () => {
  it('adds a class to an empty cell', () => {
    const timetable = toggleWednesday(buildTestTimetable({ classes: [] }), 'B', 'art');

    expect(listRotationClasses(timetable)).toEqual(['17 art']);
  });

  it.each([
    ['removes the same subject from one weekday', 'all', 'art', ['08 art', '15 art']],
    ['removes the same subject from one week', 'A', 'art', ['08 art', '15 art', '17 art']],
    [
      'replaces another subject in both weeks',
      'all',
      'law',
      ['08 art', '10 law', '15 art', '17 law'],
    ],
    ['replaces another subject in one week', 'B', 'law', ['08 art', '10 art', '15 art', '17 law']],
  ])('%s', (_title, rotation, subjectId, expectedClasses) => {
    const timetable = toggleWednesday(
      buildTestTimetable({ classes: [artClass] }),
      rotation,
      subjectId,
    );

    expect(listRotationClasses(timetable)).toEqual(expectedClasses);
  });

  it('keeps a cancellation in the other week', () => {
    const exceptions = [buildTestException('2027-03-10')];

    const timetable = toggleWednesday(
      buildTestTimetable({ classes: [artClass], exceptions }),
      'B',
      'law',
    );

    expect(listRotationClasses(timetable)).toEqual(['08 art', '15 art', '17 law']);
  });

  it('deletes a class and its exceptions with its last cell', () => {
    const timetable = buildTestTimetable({ exceptions: [buildTestException('2027-03-10')] });

    expect(toggleWednesday(timetable, 'all', 'subject')).toMatchObject({
      classes: [],
      exceptions: [],
    });
  });
});

it('copyWeekAToB replaces week B with week A', () => {
  const timetable = buildTestTimetable({
    classes: [
      { ...artClass, rotation: 'A' },
      buildEntity('class', { id: 'other', weekdays: [5], rotation: 'B' }),
    ],
  });

  const changes = copyWeekAToB(buildGrid(timetable), generateId);

  expect(listRotationClasses(applyTimetableChanges(timetable, changes))).toEqual([
    '08 art',
    '10 art',
    '15 art',
    '17 art',
  ]);
});

describe('with keepsPastDates on 15 March', () => {
  const options = { keepsPastDates: true };

  it.each([
    ['adds', [], 'art', ['17 art']],
    ['removes', [artClass], 'art', ['08 art', '10 art', '15 art']],
    ['replaces', [artClass], 'law', ['08 art', '10 art', '15 art', '17 law']],
  ])('toggleCell %s a class from that date', (_title, classes, subjectId, expectedClasses) => {
    const timetable = toggleWednesday(buildTestTimetable({ classes }), 'all', subjectId, options);

    expect(listRotationClasses(timetable)).toEqual(expectedClasses);
  });

  it('toggleCell keeps the cancellations on both sides of that date', () => {
    const exceptions = [buildTestException('2027-03-10'), buildTestException('2027-03-15')];

    const timetable = toggleWednesday(
      buildTestTimetable({ classes: [artClass], exceptions }),
      'all',
      'law',
      options,
    );

    expect(listRotationClasses(timetable)).toEqual(['08 art', '17 law']);
  });

  it('toggleCell deletes a class that starts on that date', () => {
    const classes = [buildEntity('class', { startDate: '2027-03-15' })];

    const timetable = toggleWednesday(buildTestTimetable({ classes }), 'all', 'subject', options);

    expect(timetable.classes).toEqual([]);
  });

  it('movePeriod keeps the earlier times', () => {
    const timetable = buildTestTimetable();
    const nextPeriod = { startTime: '09:00', endTime: '10:00' };

    const changes = movePeriod(buildGrid(timetable, options), period, nextPeriod, generateId);

    expect(listMarchStarts(applyTimetableChanges(timetable, changes))).toEqual([
      '03 10:00',
      '10 10:00',
      '17 09:00',
      '24 09:00',
      '31 09:00',
    ]);
  });

  it('copyWeekAToB keeps the earlier B weeks', () => {
    const timetable = buildTestTimetable({ classes: [buildEntity('class', { rotation: 'B' })] });

    const changes = copyWeekAToB(buildGrid(timetable, options), generateId);

    expect(listMarchStarts(applyTimetableChanges(timetable, changes))).toEqual(['03 10:00']);
  });
});

it('copyClasses repeats a class of another semester without its own dates', () => {
  const timetable = buildTestTimetable({ classes: [] });
  const previousClass = { ...artClass, semesterId: 'autumn', rotation: 'B', endDate: '2027-01-31' };

  const changes = copyClasses(buildGrid(timetable), [previousClass], generateId);

  expect(listRotationClasses(applyTimetableChanges(timetable, changes))).toEqual([
    '15 art',
    '17 art',
  ]);
});
