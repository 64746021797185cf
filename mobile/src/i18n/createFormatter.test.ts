import { createDue, splitDue } from '../domain/deadlines/dueDates';
import { createFormatter } from './createFormatter';
import { i18n } from './index';

function createTestFormatter(language, settings = {}) {
  const defaults = {
    languageTags: ['en-GB'],
    firstWeekday: 1,
    uses24HourClock: true,
    timeZone: 'Europe/Berlin',
    currency: 'EUR',
  };
  return createFormatter(language, { ...defaults, ...settings }, i18n.getFixedT(language));
}

it('reads a deadline due 2026-11-12 as 12 November in the device zone', () => {
  const { date } = splitDue(createDue('2026-11-12'));

  expect(createTestFormatter('en').formatDate(date, 'dayMonth')).toBe('12 November');
});

it("uses the device's regional form of the language", () => {
  const { formatDate } = createTestFormatter('en', { languageTags: ['en-US'] });

  expect(formatDate('2027-03-10', 'dayMonth')).toBe('March 10');
});

it.each([
  ['00:05', /^12:05\sam$/],
  ['13:15', /^1:15\spm$/],
])('shows %s on a 12-hour device', (time, expectedPattern) => {
  expect(createTestFormatter('en', { uses24HourClock: false }).formatTime(time)).toMatch(
    expectedPattern,
  );
});

it.each([
  ['2027-03-08', '2027-03-14', '8–14 March'],
  ['2027-03-29', '2027-04-04', '29 Mar – 4 Apr'],
])('formats the range %s to %s', (start, end, expectedText) => {
  expect(createTestFormatter('en').formatDateRange({ start, end })).toBe(expectedText);
});

it.each([
  [45, '45 min'],
  [120, '2 h'],
  [175, '2 h 55 min'],
])('formats %i minutes as %s', (minutes, expectedText) => {
  expect(createTestFormatter('en').formatDuration(minutes)).toBe(expectedText);
});

it.each([
  ['09:00', '10:30', /^9:00–10:30\sam$/],
  ['11:30', '12:15', /^11:30\sam–12:15\spm$/],
])('shows the range %s to %s on a 12-hour device', (startTime, endTime, expectedPattern) => {
  const { formatTimeRange } = createTestFormatter('en', { uses24HourClock: false });

  expect(formatTimeRange(startTime, endTime)).toMatch(expectedPattern);
});
