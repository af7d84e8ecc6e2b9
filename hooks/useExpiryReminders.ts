import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '../contexts/AdaptersContext';
import { useHouseholdServices } from '../contexts/HouseholdContext';
import { useServices } from '../contexts/ServicesContext';
import { REMINDER_NOTIFICATION_KIND, replaceReminders } from '../services/reminderSchedule';
import { showToast } from '../stores/toastStore';

const RESCHEDULE_DEBOUNCE_MS = 500;

/** Keeps the system's scheduled reminders in step with the pantry, and opens recipes when one is pressed. */
export function useExpiryReminders(): void {
  const navigation = useNavigation();
  const { notifications } = useAdapters();
  const { sessionStore } = useServices();
  const { kitchenStore, reminderStore } = useHouseholdServices();

  useEffect(() => {
    const householdId = sessionStore.getState().user?.householdId;
    const isMember = () => sessionStore.getState().user?.householdId === householdId;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    async function replaceWithCurrentItems() {
      const isActive =
        reminderStore.getState().isEnabled && (await notifications.getPermission()) === 'granted';
      const items = isActive && isMember() ? [...kitchenStore.getState().kitchen.pantry.values()] : [];
      await replaceReminders(notifications, reminderStore, items);
    }

    function rescheduleNow() {
      clearTimeout(timeoutId);
      timeoutId = undefined;
      replaceWithCurrentItems().catch(() => {
        if (reminderStore.getState().isEnabled) showToast({ message: "Couldn't schedule your reminders" });
      });
    }

    function rescheduleSoon() {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(rescheduleNow, RESCHEDULE_DEBOUNCE_MS);
    }

    rescheduleSoon();
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      // Timers stop in the background, so a pending change is scheduled before the app is suspended.
      if (state === 'active' || timeoutId !== undefined) rescheduleNow();
    });
    const unsubscribeFunctions = [
      kitchenStore.subscribe(({ kitchen }, previous) => {
        if (reminderStore.getState().isEnabled && kitchen.pantry !== previous.kitchen.pantry)
          rescheduleSoon();
      }),
      reminderStore.subscribe(({ isEnabled, reminderTime }, previous) => {
        if (isEnabled !== previous.isEnabled || reminderTime !== previous.reminderTime) rescheduleNow();
      }),
    ];

    return () => {
      clearTimeout(timeoutId);
      appStateSubscription.remove();
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }, [kitchenStore, notifications, reminderStore, sessionStore]);

  useEffect(
    () =>
      notifications.subscribeToPresses(({ kind }) => {
        if (kind !== REMINDER_NOTIFICATION_KIND) return;
        navigation.navigate('Tabs', { screen: 'Recipes', params: { useItUp: true } }, { pop: true });
      }),
    [navigation, notifications],
  );
}
