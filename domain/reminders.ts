import { addDays, type CalendarDate } from './dates';
import type { PantryItem } from './kitchen';
import { capitalizeName } from './names';

/** iOS keeps only 64 scheduled notifications per app, and cooking timers need some of them. */
export const REMINDER_HORIZON_DAYS = 42;

const NOTICE_DAYS = 2;
const DAY_PHRASES = ['today', 'tomorrow', `in ${NOTICE_DAYS} days`];
const MAX_NAMED_ITEM_COUNT = 3;

type RemindedItem = Pick<PantryItem, 'name' | 'quantity' | 'expiresOn'>;

export interface ReminderMessage {
  title: string;
  body: string;
}

export interface Reminder extends ReminderMessage {
  date: CalendarDate;
}

export interface ReminderTiming {
  today: CalendarDate;
  /** The local time now, as `HH:mm`. */
  currentTime: string;
  /** The local time of each reminder, as `HH:mm`. */
  reminderTime: string;
  /** The date of the latest reminder that has already fired. */
  lastReminderDate: CalendarDate | null;
}

/**
 * Returns at most one reminder per day, in order: two days before an item expires, and on its last day.
 * A reminder names everything that expires from its date to two days later.
 */
export function planReminders(items: readonly RemindedItem[], timing: ReminderTiming): Reminder[] {
  const { today, currentTime, reminderTime, lastReminderDate } = timing;
  const namesByDate = groupNamesByExpiryDate(items);
  const reminders: Reminder[] = [];

  for (let dayOffset = reminderTime > currentTime ? 0 : 1; dayOffset < REMINDER_HORIZON_DAYS; dayOffset++) {
    const date = addDays(today, dayOffset);
    const isDue = namesByDate.has(date) || namesByDate.has(addDays(date, NOTICE_DAYS));
    if (!isDue || date === lastReminderDate) continue;
    const namesByDaysLeft = DAY_PHRASES.map((_, daysLeft) => [
      ...(namesByDate.get(addDays(date, daysLeft)) ?? []),
    ]);
    reminders.push({ date, ...composeReminderMessage(namesByDaysLeft) });
  }
  return reminders;
}

function groupNamesByExpiryDate(items: readonly RemindedItem[]): Map<CalendarDate, Set<string>> {
  const namesByDate = new Map<CalendarDate, Set<string>>();
  for (const { name, quantity, expiresOn } of items) {
    if (quantity === 0 || expiresOn === null) continue;
    namesByDate.set(expiresOn, (namesByDate.get(expiresOn) ?? new Set<string>()).add(capitalizeName(name)));
  }
  return namesByDate;
}

/** `namesByDaysLeft[0]` expire on the reminder's date, `[1]` a day later and `[2]` two days later. */
export function composeReminderMessage(namesByDaysLeft: readonly (readonly string[])[]): ReminderMessage {
  const names = namesByDaysLeft.flat();
  const sentences = namesByDaysLeft.flatMap((dayNames, daysLeft) =>
    dayNames.length > 0 ? `Expiring ${DAY_PHRASES[daysLeft]}: ${formatNames(dayNames)}.` : [],
  );
  return {
    title: names.length === 1 ? `${names[0]} to use soon` : `${names.length} items to use soon`,
    body: `${sentences.join(' ')} Tap for recipes.`,
  };
}

function formatNames(names: readonly string[]): string {
  const listedNames = [...names].sort().slice(0, MAX_NAMED_ITEM_COUNT).join(', ');
  const otherCount = names.length - MAX_NAMED_ITEM_COUNT;
  return otherCount > 0 ? `${listedNames} and ${otherCount} more` : listedNames;
}
