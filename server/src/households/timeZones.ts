import { ApiError } from '../http/errors';

function resolveTimeZone(name: string): string | null {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

/** Returns the canonical name of the IANA time zone `name`, or refuses the request. */
export function parseTimeZone(name: string): string {
  const timeZone = resolveTimeZone(name);
  // Node 22 also accepts an offset such as "+05:00", which older Intl implementations reject.
  if (timeZone === null || /^[+-]/.test(timeZone)) {
    throw new ApiError(400, 'invalid_time_zone', 'timeZone is not an IANA time zone.');
  }
  return timeZone;
}
