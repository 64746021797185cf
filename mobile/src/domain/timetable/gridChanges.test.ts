import { buildEntity } from '../../../../dev/fixtures/testRecords';
import {
  applyTimetableChanges,
  buildTestException,
  buildTestTimetable,
  generateId,
} from '../../../test/testTimetable';
import { copyWeekAToB, toggleCell } from './gridChanges';
import { buildSchedule } from './schedule';

const period = { startTime: '10:00', endTime: '11:00' };
const artClass = buildEntity('class', { subjectId: 'art', weekdays: [1, 3] });

/** 8 March starts week A, and 15 March week B. */
function listRotationClasses(timetable) {
  return buildSchedule(timetable, { start: '2027-03-08', end: '2027-03-21' }).map(
    ({ date, subjectId }) => `${date.slice(8)} ${subjectId}`,
  );
}

function toggleWednesday(timetable, rotation, subjectId) {
  const grid = { ...timetable, semesterId: 'semester' };
  const { changes } = toggleCell(
    grid,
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

  const changes = copyWeekAToB({ ...timetable, semesterId: 'semester' });

  expect(listRotationClasses(applyTimetableChanges(timetable, changes))).toEqual([
    '08 art',
    '10 art',
    '15 art',
    '17 art',
  ]);
});
