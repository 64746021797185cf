import { buildEntity } from '../../../../dev/fixtures/testRecords';
import { parseLocalDateTime } from '../time/localTime';
import { summarizeFocusSessions } from './summarizeFocusSessions';

const range = { start: '2027-03-08', end: '2027-03-10' };
const subjectIds = ['biology', 'maths'];

function buildSession(start: string, subjectId: string | null, minutes: number) {
  return buildEntity('focusSession', {
    startedAt: parseLocalDateTime(start).toISOString(),
    subjectId,
    minutes,
  });
}

it('counts a session for the local date on which it started', () => {
  const sessions = [
    buildSession('2027-03-08T23:50', 'maths', 45),
    buildSession('2027-03-10T00:05', 'maths', 25),
  ];

  const { days } = summarizeFocusSessions(sessions, range, subjectIds);

  expect(days.map(({ minutes }) => minutes)).toEqual([45, 0, 25]);
});

it('orders subjects by their total minutes', () => {
  const sessions = [
    buildSession('2027-03-08T10:00', 'biology', 45),
    buildSession('2027-03-08T12:00', 'maths', 25),
    buildSession('2027-03-09T12:00', 'maths', 25),
  ];

  expect(summarizeFocusSessions(sessions, range, subjectIds).subjects).toEqual([
    { subjectId: 'maths', minutes: 50 },
    { subjectId: 'biology', minutes: 45 },
  ]);
});

it('merges sessions of a deleted subject with those that have no subject', () => {
  const sessions = [
    buildSession('2027-03-08T10:00', 'deleted', 45),
    buildSession('2027-03-08T12:00', null, 25),
  ];

  expect(summarizeFocusSessions(sessions, range, subjectIds).subjects).toEqual([
    { subjectId: null, minutes: 70 },
  ]);
});
