import meanBy from 'lodash/meanBy';
import sumBy from 'lodash/sumBy';
import type { Sleep } from '../records/records';
import { MINUTES_PER_DAY, START_OF_DAY, toMinuteOfDay, type LocalTime } from '../time/localTime';
import { calculateSleepMinutes, getSleepTimes, shiftTime, type SleepTimes } from './sleepTimes';

const RADIANS_PER_MINUTE = (2 * Math.PI) / MINUTES_PER_DAY;
const ROUNDING_STEP_MINUTES = 5;

/** A night without a record is left out, not counted as 0. Returns `null` without records. */
export function calculateAverageMinutes(sleeps: Sleep[]): number | null {
  return sleeps.length === 0 ? null : Math.round(meanBy(sleeps, calculateSleepMinutes));
}

/** Averages times as angles, so that 23:00 and 01:00 give 00:00 and not 12:00. */
function calculateCircularMean(times: LocalTime[]): LocalTime {
  const angles = times.map((time) => toMinuteOfDay(time) * RADIANS_PER_MINUTE);
  const meanAngle = Math.atan2(sumBy(angles, Math.sin), sumBy(angles, Math.cos));
  const stepCount = Math.round(meanAngle / RADIANS_PER_MINUTE / ROUNDING_STEP_MINUTES);
  return shiftTime(START_OF_DAY, stepCount * ROUNDING_STEP_MINUTES);
}

/** Rounds to five minutes. `sleeps` must not be empty. */
export function calculateAverageTimes(sleeps: Sleep[], timeZone: string): SleepTimes {
  const times = sleeps.map((sleep) => getSleepTimes(sleep, timeZone));
  return {
    bedTime: calculateCircularMean(times.map(({ bedTime }) => bedTime)),
    wakeTime: calculateCircularMean(times.map(({ wakeTime }) => wakeTime)),
  };
}
