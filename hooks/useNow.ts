import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';

/** Re-renders when `getDelayMs(now)` has elapsed and when the app resumes. A null delay sets no timeout. */
export function useNow(getDelayMs: (now: number) => number | null): number {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const now = Date.now();
  const delayMs = getDelayMs(now);

  // No dependency list: every render reads the clock again, which changes the delay.
  useEffect(() => {
    if (delayMs === null) return;
    const timeoutId = setTimeout(rerender, delayMs);
    const subscription = AppState.addEventListener('change', rerender);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  });

  return now;
}
