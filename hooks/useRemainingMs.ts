import type { CookingTimer } from '../domain';
import { useCountdown } from './useCountdown';

/** Returns the time left on `timer`, and re-renders whenever its displayed second changes. */
export function useRemainingMs(timer: CookingTimer): number {
  const countdownMs = useCountdown(timer.state === 'running' ? timer.endsAt : null);
  return timer.state === 'running' ? countdownMs : timer.remainingMs;
}
