import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onBackground` each time the app leaves the foreground. */
export function useOnBackground(onBackground: () => void): void {
  const handleBackground = useEffectEvent(onBackground);
  useEffect(
    () =>
      focusManager.subscribe((isForeground) => {
        if (!isForeground) handleBackground();
      }),
    [],
  );
}
