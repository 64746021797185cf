import { buildEntity } from '../../../../dev/fixtures/testRecords';
import { getMonthRange, listDates } from '../time/localDate';
import { buildMiniMonth } from './buildMiniMonth';
import type { CalendarDay } from './calendarDays';
import { convertDeadline, convertStudyBlock } from './calendarItems';

const options = { firstWeekday: 1, today: '2027-03-10', cellWidth: 10, cellHeight: 20 };
const deadline = buildEntity('deadline');
const studyBlockItem = convertStudyBlock({ ...buildEntity('studyBlock'), deadline });

/** April 2027 starts on a Thursday. */
function buildApril(contentByDay: Record<number, Partial<CalendarDay>> = {}) {
  const firstDate = '2027-04-01';
  const days = listDates(getMonthRange(firstDate)).map((date, index) => ({
    date,
    items: [],
    ...contentByDay[index + 1],
  }));
  return { firstDate, days };
}

it.each([
  [1, '\n5\n12\n19\n26'],
  [7, '\n4\n11\n18\n25'],
])('starts the columns on weekday %i', (firstWeekday, expected) => {
  expect(buildMiniMonth(buildApril(), { ...options, firstWeekday }).columnTexts[0]).toBe(expected);
});

it('is one cell high for each week', () => {
  expect(buildMiniMonth(buildApril(), options).height).toBe(100);
});

it('puts a dot below a day with an item', () => {
  const { markerPaths } = buildMiniMonth(buildApril({ 1: { items: [studyBlockItem] } }), options);

  expect(markerPaths.planned).toBe('M35 18h0.01');
});

it('replaces the dot on a day with a deadline', () => {
  const month = buildApril({ 5: { items: [studyBlockItem, convertDeadline(deadline)] } });

  expect(buildMiniMonth(month, options).markerPaths).toMatchObject({
    deadline: 'M5 30h0.01',
    planned: '',
  });
});

it('starts a new holiday band in each week', () => {
  const holiday = buildEntity('holiday');
  const month = buildApril({ 3: { holiday }, 4: { holiday }, 5: { holiday } });

  expect(buildMiniMonth(month, options).markerPaths.holiday).toBe('M55 10h0.01H65M5 30h0.01');
});

it('returns the center of today', () => {
  const { todayCenter } = buildMiniMonth(buildApril(), { ...options, today: '2027-04-06' });

  expect(todayCenter).toEqual({ x: 15, y: 30 });
});
