import { getRemainingMs, type CookingTimer } from '../domain';
import { useNow } from './useNow';

const SECOND_MS = 1000;

/** Returns the time left on `timer`, and re-renders whenever its displayed second changes. */
export function useRemainingMs(timer: CookingTimer): number {
  const now = useNow((time) => {
    const remainingMs = getRemainingMs(timer, time);
    return timer.state === 'running' && remainingMs > 0 ? remainingMs % SECOND_MS || SECOND_MS : null;
  });
  return getRemainingMs(timer, now);
}
