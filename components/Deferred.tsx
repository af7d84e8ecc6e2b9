import { useDeferredValue, type ReactNode } from 'react';

/**
 * Mounts `children` in a background render, so that the rest of a screen or row paints first. Wrap only content
 * whose arrival moves nothing: the end of a screen, or a picture in a frame of fixed size.
 */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
