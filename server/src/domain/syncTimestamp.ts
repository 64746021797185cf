const INSTANT_LENGTH = '2027-03-10T09:00:00.000Z'.length;

/** Returns the epoch milliseconds of a sync timestamp, or NaN if its instant is invalid. */
export function parseTimestampMs(timestamp: string): number {
  return Date.parse(timestamp.slice(0, INSTANT_LENGTH));
}

/** Creates the timestamp of a change made by the server, which sorts after `previousTimestamp`. */
export function createServerTimestamp(now: Date, previousTimestamp: string): string {
  const instantMs = Math.max(now.getTime(), parseTimestampMs(previousTimestamp) + 1);
  return `${new Date(instantMs).toISOString()}_0000_server`;
}
