import { formatWallTime } from './wallTime';
import { createIanaZone } from './zoneOffsets';

describe('createIanaZone', () => {
  it.each([
    ['before a transition', 'Europe/London', '2027-03-28T00:59Z', '2027-03-28T00:59'],
    ['at a transition', 'Europe/London', '2027-03-28T01:00Z', '2027-03-28T02:00'],
    ['in the hour that Berlin skips', 'Europe/London', '2027-03-28T01:30Z', '2027-03-28T02:30'],
    ['in a repeated hour', 'America/New_York', '2026-11-01T06:30Z', '2026-11-01T01:30'],
    ['at midnight', 'Europe/Berlin', '2027-03-27T23:00Z', '2027-03-28T00:00'],
    ['in a zone with a half-hour offset', 'Asia/Kolkata', '2027-03-10T04:00Z', '2027-03-10T09:30'],
  ])('converts an instant %s', (_, zoneName, instant, expectedWallTime) => {
    const wallTime = createIanaZone(zoneName).toWallTime(Date.parse(instant));

    expect(formatWallTime(wallTime)).toBe(expectedWallTime);
  });
});
