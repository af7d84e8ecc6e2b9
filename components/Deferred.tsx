import { useDeferredValue, type ReactNode } from 'react';

/**
 * Mounts `children` in a background render, so that the tap that opens a screen paints its upper part first.
 * Wrap only content with nothing below it, which would otherwise move.
 */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
