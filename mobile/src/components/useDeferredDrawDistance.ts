import { startTransition, useState } from 'react';

const DRAW_DISTANCE = 250;

/** Props for a `FlashList`, which then renders its off-screen rows after its first frame. */
export function useDeferredDrawDistance(): { drawDistance: number; onLoad: () => void } {
  const [drawDistance, setDrawDistance] = useState(0);

  function extendDrawDistance(): void {
    requestAnimationFrame(() => startTransition(() => setDrawDistance(DRAW_DISTANCE)));
  }

  return { drawDistance, onLoad: extendDrawDistance };
}
