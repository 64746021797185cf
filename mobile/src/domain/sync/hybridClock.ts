/** A hybrid logical clock value, `2027-03-10T09:00:00.000Z_0000_<deviceId>`, compared as text. */
export type HybridTimestamp = string;

const MAX_COUNTER = 0xffff;

function formatTimestamp(timeMs: number, counter: number, deviceId: string): HybridTimestamp {
  return `${new Date(timeMs).toISOString()}_${counter.toString(16).padStart(4, '0')}_${deviceId}`;
}

export const INITIAL_TIMESTAMP = formatTimestamp(0, 0, '0');

/** Returns a timestamp greater than `previousTimestamp`, even when `nowMs` has moved backwards. */
export function createNextTimestamp(
  previousTimestamp: HybridTimestamp,
  nowMs: number,
  deviceId: string,
): HybridTimestamp {
  const [previousTime = '', previousCounter = ''] = previousTimestamp.split('_');
  const previousTimeMs = Date.parse(previousTime);
  if (nowMs > previousTimeMs) return formatTimestamp(nowMs, 0, deviceId);

  const counter = parseInt(previousCounter, 16) + 1;
  if (counter > MAX_COUNTER) return formatTimestamp(previousTimeMs + 1, 0, deviceId);
  return formatTimestamp(previousTimeMs, counter, deviceId);
}

export function getLaterTimestamp(
  first: HybridTimestamp,
  second: HybridTimestamp,
): HybridTimestamp {
  return first > second ? first : second;
}
