import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getCalendarDate, type CalendarDate } from '../domain';
import { useKitchenStore } from './useKitchenStore';

const CHECK_INTERVAL_MS = 30_000;

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Returns the device's date, which decides expiry. It changes at midnight and on resume. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, () => getCalendarDate(Date.now()));
}

/** Returns the date in the household's time zone, which decides the current week of the plan. */
export function useHouseholdToday(): CalendarDate {
  const timeZone = useKitchenStore((state) => state.snapshot?.household.timeZone);
  return useSyncExternalStore(subscribeToClock, () => getCalendarDate(Date.now(), timeZone));
}
