import { useDeferredValue, type ReactNode } from 'react';

/** Renders content that starts below the fold after the first frame of its screen. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
