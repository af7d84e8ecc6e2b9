import type { StorageAdapter } from '../adapters/storage';
import type { CalendarDate } from '../domain';
import { createPersistedStore } from './createPersistedStore';

export interface ReminderState {
  /** null until the user has answered the pantry's offer or used the switch. */
  isEnabled: boolean | null;
  /** The local time of each reminder, as `HH:mm`. */
  reminderTime: string;
  /** The reminders last handed to the system, in order. `fireAt` is in milliseconds since the epoch. */
  scheduledReminders: { date: CalendarDate; fireAt: number }[];
  /** The date of the latest reminder that fired before `scheduledReminders` were scheduled. */
  previousReminderDate: CalendarDate | null;
}

export type ReminderStore = ReturnType<typeof createReminderStore>;

export function createReminderStore(storage: StorageAdapter) {
  return createPersistedStore<ReminderState>(storage, 'reminders', () => ({
    isEnabled: null,
    reminderTime: '17:00',
    scheduledReminders: [],
    previousReminderDate: null,
  }));
}
