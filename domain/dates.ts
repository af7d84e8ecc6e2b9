import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** A calendar date as `YYYY-MM-DD`. Such strings sort and compare chronologically. */
export type CalendarDate = string;

const DATE_FORMAT = 'YYYY-MM-DD';
/** The API accepts no later date. */
export const MAX_CALENDAR_DATE: CalendarDate = '2999-12-31';
export const DAYS_PER_WEEK = 7;
const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the calendar date of `instant` in the IANA `timeZone`, or in the device's zone if omitted. */
export function getCalendarDate(instant: Date | number, timeZone?: string): CalendarDate {
  if (timeZone === undefined) return dayjs(instant).format(DATE_FORMAT);
  const [month, day, year] = getDateFormatter(timeZone).format(instant).split('/');
  return `${year}-${month}-${day}`;
}

// Constructing an Intl.DateTimeFormat costs far more than using one.
const dateFormatters = new Map<string, Intl.DateTimeFormat>();

function getDateFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter = dateFormatters.get(timeZone) ?? createDateFormatter(timeZone);
  dateFormatters.set(timeZone, formatter);
  return formatter;
}

/** Hermes uses the phone's time zone table, which can be older than the server's. An unknown zone becomes the device's. */
function createDateFormatter(timeZone: string): Intl.DateTimeFormat {
  const options = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  try {
    return new Intl.DateTimeFormat('en-US', { ...options, timeZone });
  } catch {
    return new Intl.DateTimeFormat('en-US', options);
  }
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Returns the number of days from `start` to `end`; negative if `end` is earlier. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return (Date.parse(end) - Date.parse(start)) / MILLISECONDS_PER_DAY;
}

/** Returns 0 for a Monday and 6 for a Sunday. */
export function getWeekdayIndex(date: CalendarDate): number {
  return (new Date(date).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return addDays(date, -getWeekdayIndex(date));
}

export function listWeekDates(weekStart: CalendarDate): CalendarDate[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(weekStart, index));
}

/** Formats `date` with a dayjs `template`, such as "ddd D MMM". */
export function formatDate(date: CalendarDate, template: string): string {
  return dayjs.utc(date).format(template);
}
