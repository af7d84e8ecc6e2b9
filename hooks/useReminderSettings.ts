import { useStore } from 'zustand';
import { useHouseholdServices } from '../contexts/HouseholdContext';
import { useNotificationPermission } from './useNotificationPermission';

/** Returns this device's reminder settings and the functions that change them. */
export function useReminderSettings() {
  const { requestPermission } = useNotificationPermission();
  const { reminderStore } = useHouseholdServices();

  /** The choice is kept after a refusal, so reminders start once the system settings allow them. */
  async function enableReminders() {
    const permission = await requestPermission();
    reminderStore.setState({ isEnabled: true });
    return permission;
  }

  return {
    settings: useStore(reminderStore),
    enableReminders,
    disableReminders: () => reminderStore.setState({ isEnabled: false }),
    setReminderTime: (reminderTime: string) => reminderStore.setState({ reminderTime }),
  };
}
