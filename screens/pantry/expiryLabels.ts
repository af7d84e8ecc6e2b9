import pluralize from 'pluralize';

const DAYS_PER_WEEK = 7;
const DAYS_PER_MONTH = 30;
const DAYS_PER_YEAR = 365;

/** Returns a short label such as "Tomorrow" or "3 weeks". Longer periods round down. */
export function formatDaysLeft(daysLeft: number): string {
  if (daysLeft < 0) return 'Expired';
  if (daysLeft === 0) return 'Today';
  if (daysLeft === 1) return 'Tomorrow';
  if (daysLeft < 2 * DAYS_PER_WEEK) return `${daysLeft} days`;
  if (daysLeft < DAYS_PER_MONTH) return pluralize('week', Math.floor(daysLeft / DAYS_PER_WEEK), true);
  if (daysLeft < DAYS_PER_YEAR) return pluralize('month', Math.floor(daysLeft / DAYS_PER_MONTH), true);
  return pluralize('year', Math.floor(daysLeft / DAYS_PER_YEAR), true);
}

/** Returns a sentence such as "Expires tomorrow" or "Expires in 3 weeks". */
export function describeDaysLeft(daysLeft: number): string {
  const label = formatDaysLeft(daysLeft);
  if (daysLeft < 0) return label;
  return daysLeft <= 1 ? `Expires ${label.toLowerCase()}` : `Expires in ${label}`;
}
