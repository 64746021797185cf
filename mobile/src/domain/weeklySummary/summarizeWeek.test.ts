import { buildEntity } from '../../../../dev/fixtures/testRecords';
import { parseLocalDateTime } from '../time/localTime';
import { summarizeWeek, type WeekRecords } from './summarizeWeek';

function summarizeRecords(records: Partial<WeekRecords>) {
  return summarizeWeek(
    { start: '2027-03-08', end: '2027-03-14' },
    { focusSessions: [], sleeps: [], moods: [], habits: [], habitLogs: [], ...records },
  );
}

function buildSession(start: string, minutes: number) {
  return buildEntity('focusSession', {
    startedAt: parseLocalDateTime(start).toISOString(),
    minutes,
  });
}

it('adds up focus sessions by the local date of their start', () => {
  const { days } = summarizeRecords({
    focusSessions: [buildSession('2027-03-09T00:10', 25), buildSession('2027-03-09T23:50', 30)],
  });

  expect(days.map((day) => day.focusMinutes)).toEqual([0, 55, 0, 0, 0, 0, 0]);
});

it.each([
  { dailyMinutes: [25, 50], expectedDate: '2027-03-11' },
  { dailyMinutes: [25, 25], expectedDate: null },
  { dailyMinutes: [25], expectedDate: null },
])('finds $expectedDate as the focus peak of $dailyMinutes', ({ dailyMinutes, expectedDate }) => {
  const focusSessions = dailyMinutes.map((minutes, index) =>
    buildSession(`2027-03-${10 + index}T16:00`, minutes),
  );

  expect(summarizeRecords({ focusSessions }).focus.peakDate).toBe(expectedDate);
});

it('omits a habit that has no log in the week', () => {
  const habit = buildEntity('habit');

  const { loggedHabits } = summarizeRecords({
    habits: [habit, buildEntity('habit', { id: 'unlogged' })],
    habitLogs: [buildEntity('habitLog')],
  });

  expect(loggedHabits).toEqual([{ habit, logCount: 1 }]);
});

it('is empty when the only record is a log of a deleted habit', () => {
  expect(summarizeRecords({ habitLogs: [buildEntity('habitLog')] }).isEmpty).toBe(true);
});
