import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns milliseconds since the epoch, updated every `intervalMs` and on resume. */
export function useCurrentTime(intervalMs: number): number {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const updateTime = () => setCurrentTime(Date.now());
    const interval = setInterval(updateTime, intervalMs);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [intervalMs]);

  return currentTime;
}
