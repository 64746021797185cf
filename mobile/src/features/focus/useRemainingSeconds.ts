import { useCallback, useSyncExternalStore } from 'react';
import { calculateRemainingSeconds, isTimerPaused, type Timer } from '../../domain/focus/timer';
import { MILLISECONDS_PER_SECOND } from '../../domain/time/seconds';
import type { Clock } from '../../services/clock';
import { useServices } from '../../services/ServicesContext';

/** Ticks are aligned to the timer's end, so no second is skipped and the last one is on time. */
function subscribeToTicks(timer: Timer, clock: Clock, listener: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function handleTick(): void {
    clearTimeout(timeoutId);
    const remainingMs = timer.endsAtMs - clock.getNow().getTime();
    if (!isTimerPaused(timer) && remainingMs > 0) {
      const delayMs = remainingMs % MILLISECONDS_PER_SECOND || MILLISECONDS_PER_SECOND;
      timeoutId = setTimeout(handleTick, delayMs);
    }
    listener();
  }

  handleTick();
  const unsubscribeFromClock = clock.subscribe(handleTick);
  return () => {
    clearTimeout(timeoutId);
    unsubscribeFromClock();
  };
}

/** Re-renders each second while the timer runs. */
export function useRemainingSeconds(timer: Timer): number {
  const { clock } = useServices();
  const subscribeToTimer = useCallback(
    (listener: () => void) => subscribeToTicks(timer, clock, listener),
    [timer, clock],
  );
  return useSyncExternalStore(subscribeToTimer, () =>
    calculateRemainingSeconds(timer, clock.getNow()),
  );
}
