import { calculateAverageMinutes, calculateAverageTimes } from './sleepAverages';
import { createSleep } from './sleepTimes';

const BERLIN = 'Europe/Berlin';
const sleeps = [
  createSleep('2027-03-08', { bedTime: '22:30', wakeTime: '07:00' }, BERLIN),
  createSleep('2027-03-12', { bedTime: '01:00', wakeTime: '08:00' }, BERLIN),
];

it('averages the duration over the logged nights only', () => {
  expect(calculateAverageMinutes(sleeps)).toBe(7 * 60 + 45);
});

it('has no average duration without records', () => {
  expect(calculateAverageMinutes([])).toBeNull();
});

it('averages bed times on both sides of midnight', () => {
  expect(calculateAverageTimes(sleeps, BERLIN)).toEqual({ bedTime: '23:45', wakeTime: '07:30' });
});
