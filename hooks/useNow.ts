import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';

/** Re-renders when `getDelayMs(now)` has elapsed and when the app resumes. A null delay sets no timeout. */
export function useNow(getDelayMs: (now: number) => number | null): number {
  'use no memo';
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  // eslint-disable-next-line react-hooks/purity -- The directive above makes every render read the clock.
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
