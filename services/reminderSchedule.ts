import dayjs from 'dayjs';
import type { NotificationsAdapter } from '../adapters/notifications';
import { getCalendarDate, planReminders, type PantryItem, type ReminderTiming } from '../domain';
import type { ReminderState, ReminderStore } from '../stores/reminderStore';

export const REMINDER_NOTIFICATION_KIND = 'expiryReminder';

/** Returns the timing at `now`. A scheduled reminder whose time has passed counts as fired. */
export function getReminderTiming(state: ReminderState, now: number): ReminderTiming {
  const lastFired = state.scheduledReminders.filter(({ fireAt }) => fireAt <= now).pop();
  return {
    today: getCalendarDate(now),
    currentTime: dayjs(now).format('HH:mm'),
    reminderTime: state.reminderTime,
    lastReminderDate: lastFired?.date ?? state.previousReminderDate,
  };
}

/** Replaces the scheduled reminders with those for `items`. */
export async function replaceReminders(
  notifications: NotificationsAdapter,
  reminderStore: ReminderStore,
  items: readonly PantryItem[],
): Promise<void> {
  const timing = getReminderTiming(reminderStore.getState(), Date.now());
  const reminders = planReminders(items, timing).map((reminder) => ({
    ...reminder,
    fireAt: dayjs(`${reminder.date}T${timing.reminderTime}`).valueOf(),
  }));
  reminderStore.setState({
    previousReminderDate: timing.lastReminderDate,
    scheduledReminders: reminders.map(({ date, fireAt }) => ({ date, fireAt })),
  });

  // The adapter runs calls in order. Making them all at once keeps two replacements from interleaving.
  await Promise.all([
    notifications.cancelChannel('reminders'),
    ...reminders.map(({ date, ...content }) =>
      notifications.schedule({
        ...content,
        id: `reminder-${date}`,
        channel: 'reminders',
        data: { kind: REMINDER_NOTIFICATION_KIND },
      }),
    ),
  ]);
}
