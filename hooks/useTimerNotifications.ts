import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAdapters } from '../contexts/AdaptersContext';
import { useHouseholdServices } from '../contexts/HouseholdContext';
import { readTimerPress, syncTimerNotifications } from '../services/timerNotifications';
import { findSession } from '../stores/cookingStore';
import { showToast } from '../stores/toastStore';
import { useNotificationPermission } from './useNotificationPermission';

function showSchedulingError() {
  showToast({ message: "Couldn't set the timer's alert. Keep Sorrel open to see it end." });
}

/** Schedules a notification for each running timer, and opens the timer's step when one is pressed. */
export function useTimerNotifications(): void {
  const navigation = useNavigation();
  const { notifications } = useAdapters();
  const { cookingStore } = useHouseholdServices();
  // iOS rejects a notification that is scheduled before the permission is granted.
  const isPermitted = useNotificationPermission().permission === 'granted';

  useEffect(() => {
    if (isPermitted) return syncTimerNotifications(cookingStore, notifications, showSchedulingError);
  }, [cookingStore, isPermitted, notifications]);

  useEffect(
    () =>
      notifications.subscribeToPresses((data) => {
        const press = readTimerPress(data);
        const session = press && findSession(cookingStore.getState(), press.recipeId);
        if (!session) return;
        cookingStore.getState().saveSession({ ...session, stepIndex: press.stepIndex });
        navigation.navigate(
          'Cooking',
          { recipeId: session.recipeId, servings: session.servings },
          { pop: true },
        );
      }),
    [cookingStore, navigation, notifications],
  );
}
