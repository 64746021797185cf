import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { Sleep } from '../records/records';
import { addDaysToDate, type LocalDate } from '../time/localDate';
import {
  combineDateTime,
  fromMinuteOfDay,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  toLocalTime,
  toMinuteOfDay,
  type LocalTime,
} from '../time/localTime';

export type SleepTimes = { bedTime: LocalTime; wakeTime: LocalTime };

export const DEFAULT_SLEEP_TIMES: SleepTimes = { bedTime: '23:00', wakeTime: '07:00' };

/** A longer duration is valid, but usually results from swapping AM and PM. */
export const MAX_PLAUSIBLE_SLEEP_MINUTES = 14 * MINUTES_PER_HOUR;

export function getBedDate(wakeDate: LocalDate, { bedTime, wakeTime }: SleepTimes): LocalDate {
  return bedTime > wakeTime ? addDaysToDate(wakeDate, -1) : wakeDate;
}

/** Converts wall-clock `times` in `timeZone` to a record that is filed under `wakeDate`. */
export function createSleep(wakeDate: LocalDate, times: SleepTimes, timeZone: string): Sleep {
  function toInstant(date: LocalDate, time: LocalTime): string {
    return fromZonedTime(combineDateTime(date, time), timeZone).toISOString();
  }

  return {
    id: wakeDate,
    date: wakeDate,
    bedAt: toInstant(getBedDate(wakeDate, times), times.bedTime),
    wakeAt: toInstant(wakeDate, times.wakeTime),
  };
}

export function getSleepTimes({ bedAt, wakeAt }: Sleep, timeZone: string): SleepTimes {
  return {
    bedTime: toLocalTime(toZonedTime(bedAt, timeZone)),
    wakeTime: toLocalTime(toZonedTime(wakeAt, timeZone)),
  };
}

/** Elapsed time, which differs from the wall-clock difference across a daylight-saving change. */
export function calculateSleepMinutes({ bedAt, wakeAt }: Sleep): number {
  return differenceInMinutes(wakeAt, bedAt);
}

/** Wraps at midnight. `offsetMinutes` must be above -1440. */
export function shiftTime(time: LocalTime, offsetMinutes: number): LocalTime {
  return fromMinuteOfDay((toMinuteOfDay(time) + offsetMinutes + MINUTES_PER_DAY) % MINUTES_PER_DAY);
}
