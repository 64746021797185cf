import { getRandomValues } from 'expo-crypto';
import { v7 as generateUuidV7 } from 'uuid';

const UUID_BYTE_COUNT = 16;

/**
 * Hermes has no `crypto`, and uuid keeps no sequence of its own once it is given `random`.
 * `sequence` orders the ids of one millisecond, and those made after the clock moves backwards.
 */
export function createIdGenerator(): () => string {
  const random = new Uint8Array(UUID_BYTE_COUNT);
  let timestampMs = -Infinity;
  let sequence = 0;

  return () => {
    const nowMs = Date.now();
    if (nowMs > timestampMs) {
      timestampMs = nowMs;
      sequence = 0;
      getRandomValues(random);
    } else {
      sequence += 1;
    }
    return generateUuidV7({ msecs: timestampMs, seq: sequence, random });
  };
}
