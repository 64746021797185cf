import type { Clock } from '../../../mobile/src/services/clock';
import { createEmitter } from '../createEmitter';

export type FakeClock = Clock & {
  /** Notifies the subscribers synchronously. */
  setNow(now: Date): void;
};

/** A frozen clock: only `setNow` moves it. */
export function createFakeClock(initialNow: Date): FakeClock {
  const { emit, subscribe } = createEmitter();
  let nowMs = initialNow.getTime();
  return {
    getNow: () => new Date(nowMs),
    subscribe,
    setNow: (now) => {
      nowMs = now.getTime();
      emit();
    },
  };
}
