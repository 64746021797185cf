import { buildEntity } from '../../../../dev/fixtures/testRecords';
import { findLastRoom, listActiveClasses, listOverlappingClasses } from './classes';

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
