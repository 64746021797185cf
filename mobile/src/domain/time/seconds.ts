import { padTwoDigits } from './localDate';

export const MILLISECONDS_PER_SECOND = 1000;
export const SECONDS_PER_MINUTE = 60;

/** The two-digit minutes and seconds of a countdown: `['18', '06']`. */
export function formatCountdownParts(totalSeconds: number): [string, string] {
  return [
    padTwoDigits(Math.floor(totalSeconds / SECONDS_PER_MINUTE)),
    padTwoDigits(totalSeconds % SECONDS_PER_MINUTE),
  ];
}
