import { LIMITS } from '../../domain';
import { getErrorCode, UNREACHABLE_CODE } from './errors';

const FALLBACK_MESSAGE = 'Something went wrong, try again';

const MESSAGES_BY_CODE = new Map<string, string>([
  [UNREACHABLE_CODE, "Can't reach the server, try again"],
  ['rate_limited', 'Too many tries. Wait a few minutes and try again'],
  ['payload_too_large', "That's too large to send"],

  ['invalid_name', `Names need 1 to ${LIMITS.nameLength} characters`],
  ['invalid_quantity', 'Amounts go from 0.001 to 1,000,000'],
  ['item_limit_reached', "There's no room for more. Remove some first"],
  ['item_not_found', 'Someone else removed it'],
  ['past_week_read_only', "Past weeks can't be changed"],
  ['recipe_not_found', 'That recipe was deleted'],
]);

/** Returns the user's wording of an API or kitchen error code. */
export function getMessageForCode(code: string | null): string {
  return MESSAGES_BY_CODE.get(code ?? '') ?? FALLBACK_MESSAGE;
}

export function getErrorMessage(error: unknown): string {
  return getMessageForCode(getErrorCode(error));
}
