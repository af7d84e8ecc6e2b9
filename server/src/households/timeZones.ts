import { ApiError } from '../http/errors';

/** Returns the canonical name of the IANA time zone `name`, or refuses the request. */
export function parseTimeZone(name: string): string {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    throw new ApiError(400, 'invalid_time_zone', 'timeZone is not an IANA time zone.');
  }
}
