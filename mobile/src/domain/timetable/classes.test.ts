import { buildEntity } from '../../../../dev/fixtures/testRecords';
import {
  findLastRoom,
  isTimetableEstablished,
  listActiveClasses,
  listOverlappingClasses,
} from './classes';

const semester = buildEntity('semester');

it('findLastRoom skips classes without a room', () => {
  const classes = ['Lab 1', 'Lab 2', ''].map((room) => buildEntity('class', { room }));

  expect(findLastRoom(classes, 'subject')).toBe('Lab 2');
});

it.each([
  [{ endDate: '2027-03-09' }, 0],
  [{ endDate: '2027-03-10' }, 1],
  [{ semesterId: 'other' }, 0],
])('listActiveClasses on 10 March for a class with %j has length %i', (fields, expectedCount) => {
  expect(listActiveClasses([buildEntity('class', fields)], semester, '2027-03-10')).toHaveLength(
    expectedCount,
  );
});

it.each([
  [{ startTime: '10:30' }, 1],
  [{ startTime: '11:00', endTime: '12:00' }, 0],
  [{ weekdays: [4] }, 0],
  [{ rotation: 'B' }, 0],
  [{ startDate: '2027-04-01' }, 0],
  [{ id: 'class' }, 0],
])('listOverlappingClasses for another class with %j has length %i', (fields, expectedCount) => {
  const draft = buildEntity('class', { rotation: 'A', endDate: '2027-03-31' });
  const otherClass = buildEntity('class', { id: 'other', ...fields });

  expect(listOverlappingClasses(draft, [otherClass], semester)).toHaveLength(expectedCount);
});

describe('isTimetableEstablished', () => {
  it.each([
    [false, '13 days after the first class was entered', '2027-03-01', '2027-03-14'],
    [true, '14 days after the first class was entered', '2027-03-01', '2027-03-15'],
    [false, 'in the second week of a semester that was entered early', '2027-01-04', '2027-02-14'],
    [true, 'in mid-semester for a class without createdOn', null, '2027-03-10'],
    [false, 'after the semester', '2027-02-01', '2027-06-26'],
  ])('is %s %s', (expected, _title, createdOn, today) => {
    const classes = [buildEntity('class', { createdOn })];

    expect(isTimetableEstablished(classes, semester, today)).toBe(expected);
  });
});
