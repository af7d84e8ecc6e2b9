import dayjs from 'dayjs';

/** Formats an `HH:mm` time as the device's locale writes it: "5:00 PM" or "17:00". */
export function formatTime(time: string): string {
  return dayjs(`2000-01-01T${time}`)
    .toDate()
    .toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}
