import fc from 'fast-check';
import { buildEntity } from '../../../../dev/fixtures/testRecords';
import { listDates } from '../time/localDate';
import { calculateWeeklyProgress, listRecentWeeks } from './habitProgress';

const MONDAY = 1;
const SUNDAY = 7;
const habit = buildEntity('habit', { targetPerWeek: 3 });

function buildLogs(dates: string[]) {
  return dates.map((date) => buildEntity('habitLog', { date }));
}

describe('calculateWeeklyProgress', () => {
  it.each([
    { firstWeekday: MONDAY, expectedCount: 1 },
    { firstWeekday: SUNDAY, expectedCount: 2 },
  ])(
    'counts $expectedCount of Saturday, Sunday and Monday when the week starts on day $firstWeekday',
    ({ firstWeekday, expectedCount }) => {
      const logs = buildLogs(['2027-03-06', '2027-03-07', '2027-03-08']);

      const [progress] = calculateWeeklyProgress([habit], logs, '2027-03-08', firstWeekday);

      expect(progress.logCount).toBe(expectedCount);
    },
  );

  it('ignores the logs of another habit', () => {
    const logs = [buildEntity('habitLog', { habitId: 'other', date: '2027-03-10' })];

    const [progress] = calculateWeeklyProgress([habit], logs, '2027-03-10', MONDAY);

    expect(progress).toEqual({ habit, logCount: 0, isLoggedToday: false });
  });

  it('gives scattered days the same progress as consecutive days', () => {
    const earlierDates = listDates({ start: '2027-03-08', end: '2027-03-13' });
    const calculateProgress = (dates: string[]) =>
      calculateWeeklyProgress([habit], buildLogs(dates), '2027-03-14', MONDAY);

    fc.assert(
      fc.property(fc.subarray(earlierDates), (dates) => {
        expect(calculateProgress(dates)).toEqual(
          calculateProgress(earlierDates.slice(0, dates.length)),
        );
      }),
      { seed: 1 },
    );
  });
});

it('lists recent weeks in ascending order across a new year', () => {
  expect(listRecentWeeks('2027-01-06', MONDAY, 2)).toEqual([
    { start: '2026-12-28', end: '2027-01-03' },
    { start: '2027-01-04', end: '2027-01-10' },
  ]);
});
