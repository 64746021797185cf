import fc from 'fast-check';
import { fromMinuteOfDay, MINUTES_PER_DAY } from '../time/localTime';
import { calculateSleepMinutes, createSleep, getSleepTimes, shiftTime } from './sleepTimes';

const BERLIN = 'Europe/Berlin';
const overnightTimes = { bedTime: '23:00', wakeTime: '07:00' };

it('files a night under its wake date', () => {
  expect(createSleep('2027-03-28', overnightTimes, BERLIN)).toEqual({
    id: '2027-03-28',
    date: '2027-03-28',
    bedAt: '2027-03-27T22:00:00.000Z',
    wakeAt: '2027-03-28T05:00:00.000Z',
  });
});

it.each([
  { timeZone: BERLIN, wakeDate: '2027-03-28', expectedHours: 7 },
  { timeZone: BERLIN, wakeDate: '2027-10-31', expectedHours: 9 },
  { timeZone: 'America/New_York', wakeDate: '2027-03-28', expectedHours: 8 },
])(
  'measures 23:00 to 07:00 as $expectedHours h on $wakeDate in $timeZone',
  ({ timeZone, wakeDate, expectedHours }) => {
    const sleep = createSleep(wakeDate, overnightTimes, timeZone);

    expect(calculateSleepMinutes(sleep)).toBe(expectedHours * 60);
  },
);

it('puts a bed time after midnight on the wake date', () => {
  const sleep = createSleep('2027-03-10', { bedTime: '01:30', wakeTime: '09:00' }, BERLIN);

  expect(sleep.bedAt).toBe('2027-03-10T00:30:00.000Z');
});

it('reads back the times that a record was created with', () => {
  const time = fc.nat(MINUTES_PER_DAY - 1).map(fromMinuteOfDay);
  const zone = fc.constantFrom(BERLIN, 'America/Los_Angeles', 'Pacific/Auckland', 'Asia/Kathmandu');

  fc.assert(
    fc.property(time, time, zone, (bedTime, wakeTime, timeZone) => {
      const sleep = createSleep('2027-03-10', { bedTime, wakeTime }, timeZone);

      expect(getSleepTimes(sleep, timeZone)).toEqual({ bedTime, wakeTime });
    }),
    { seed: 1 },
  );
});

it.each([
  ['23:50', 15, '00:05'],
  ['00:05', -15, '23:50'],
])('shifts %s by %i minutes across midnight to %s', (time, offsetMinutes, expectedTime) => {
  expect(shiftTime(time, offsetMinutes)).toBe(expectedTime);
});
