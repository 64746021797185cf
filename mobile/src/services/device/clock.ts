import { AppState } from 'react-native';
import { MILLISECONDS_PER_MINUTE } from '../../domain/time/localTime';
import type { Clock } from '../clock';

/** Returns the function that stops the ticker. */
function startTicker(getNow: () => Date, onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    const elapsedMs = getNow().getTime() % MILLISECONDS_PER_MINUTE;
    timer = setTimeout(handleTick, MILLISECONDS_PER_MINUTE - elapsedMs);
  }

  function handleTick(): void {
    clearTimeout(timer);
    scheduleTick();
    onTick();
  }

  scheduleTick();
  // Timers are suspended in the background, so the pending one is misaligned on return.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') handleTick();
  });

  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** All subscribers share one timer, so they re-render in one batch. */
export function createDeviceClock(getNow: () => Date = () => new Date()): Clock {
  const listeners = new Set<() => void>();
  let stopTicker: (() => void) | undefined;

  function notifyListeners(): void {
    for (const listener of [...listeners]) listener();
  }

  return {
    getNow,
    subscribe: (listener) => {
      if (listeners.size === 0) stopTicker = startTicker(getNow, notifyListeners);
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) stopTicker?.();
      };
    },
  };
}
