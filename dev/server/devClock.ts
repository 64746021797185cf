import type { Clock } from '../../server/src/services/context.js';

/** Creates a running clock that starts at `startTime`, or follows the system time without one. */
export function createDevClock(startTime: string | undefined): Clock {
  const offsetMs = startTime ? Date.parse(startTime) - Date.now() : 0;
  if (Number.isNaN(offsetMs)) {
    throw new RangeError(`DEV_START_TIME must be an ISO 8601 instant, received ${startTime}`);
  }
  return { now: () => new Date(Date.now() + offsetMs) };
}
