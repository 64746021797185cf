import { parseLocalDateTime, type LocalDateTime } from '../../mobile/src/domain/time/localTime';
import type { Clock } from '../../mobile/src/services/clock';
import { createDeviceClock } from '../../mobile/src/services/device/clock';
import { createEmitter } from './createEmitter';
import type { DevSettingsStore } from './devSettings';

/** Returns the `clockOffsetMs` with which the clock reads `now` at this instant. */
export function calculateClockOffset(now: LocalDateTime): number {
  const offsetMs = parseLocalDateTime(now).getTime() - Date.now();
  if (Number.isNaN(offsetMs)) {
    throw new RangeError(`now must have the format 2027-03-10T10:20, received ${now}`);
  }
  return offsetMs;
}

/** A running clock, shifted by the `clockOffsetMs` setting. */
export function createOffsetClock(store: DevSettingsStore): Clock {
  const { emit, subscribe } = createEmitter();
  const clock = createDeviceClock(() => new Date(Date.now() + store.getSettings().clockOffsetMs));
  let unsubscribe = clock.subscribe(emit);

  store.subscribe(() => {
    // Resubscribing aligns the timer with the minute boundary of the new offset.
    unsubscribe();
    unsubscribe = clock.subscribe(emit);
    emit();
  });

  return { getNow: clock.getNow, subscribe };
}
