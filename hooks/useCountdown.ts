import { useNow } from './useNow';

const SECOND_MS = 1000;

/**
 * Returns the milliseconds until `endsAt`, and re-renders whenever their count of `stepMs`, rounded up, changes.
 * Returns 0 once `endsAt` has passed, or if it is null.
 */
export function useCountdown(endsAt: number | null, stepMs = SECOND_MS): number {
  const getRemainingMs = (time: number) => (endsAt === null ? 0 : Math.max(endsAt - time, 0));
  const now = useNow((time) => {
    const remainingMs = getRemainingMs(time);
    return remainingMs > 0 ? remainingMs % stepMs || stepMs : null;
  });
  return getRemainingMs(now);
}
