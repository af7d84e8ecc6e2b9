import pluralize from 'pluralize';
import { MINUTE_MS } from '../../domain';
import type { Household } from '../../services/api/types';

export function formatInviteTimeLeft(remainingMs: number): string {
  const minuteCount = Math.ceil(remainingMs / MINUTE_MS);
  const duration =
    minuteCount < 60
      ? pluralize('minute', minuteCount, true)
      : pluralize('hour', Math.round(minuteCount / 60), true);
  return `${duration} left`;
}

/** The code comes last, where `findInviteCode` looks for it in a pasted invitation. */
export function formatInvitation({ name, inviteCode }: Household): string {
  return `Join “${name}” on Sorrel. Choose “Join a household” and enter this code: ${inviteCode}`;
}
